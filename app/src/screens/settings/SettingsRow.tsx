import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoom } from '../../ui/useRoom';

interface Props {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: 'accent' | 'wrong';
  onPress(): void;
}

/** Leads to a screen or a sheet. */
export function SettingsRow({
  icon: Icon,
  title,
  hint,
  tone = 'accent',
  onPress,
}: Props): ReactElement {
  const theme = useTheme();
  const { narrow } = useRoom();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!narrow && (
        <View style={[styles.badge, { backgroundColor: theme[`${tone}Soft`] }]}>
          <Icon size={20} color={theme[tone]} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      </View>
      <ChevronRight size={20} color={theme.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 2 },
  badge: { padding: 10, borderRadius: radius.sm },
  text: { flex: 1 },
});
