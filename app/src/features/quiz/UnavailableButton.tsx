import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { radius, space, useTheme } from '../../ui/theme';

interface Props {
  icon: LucideIcon;
  label: string;
  reason: string;
}

/** Says why it cannot be pressed. A disabled `Button` is too faint for words that have to be read. */
export function UnavailableButton({ icon: Icon, label, reason }: Props): ReactElement {
  const theme = useTheme();

  return (
    <View
      accessible
      role="button"
      aria-disabled
      style={[styles.button, { borderColor: theme.line }]}
    >
      <Icon size={20} color={theme.muted} />
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="small" tone="muted" style={styles.reason}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  reason: { flex: 1, textAlign: 'right' },
});
