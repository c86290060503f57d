import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  tone?: 'text' | 'accent' | 'wrong';
  /** Makes the row one of a radio group. */
  checked?: boolean;
}

export function MenuRow({
  icon: Icon,
  label,
  onPress,
  tone = 'text',
  checked,
}: Props): ReactElement {
  const theme = useTheme();

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon size={22} color={theme[tone]} />
      <AppText tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
