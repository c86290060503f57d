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
      <View style={styles.name}>
        <Icon size={16} color={theme.muted} />
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      </View>
      <AppText variant="small" tone="muted" centred>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.button,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
