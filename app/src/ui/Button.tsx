import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  danger: { fill: 'wrongSoft', tone: 'wrong' },
  plain: { fill: null, tone: 'accent' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores further presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const { fill, tone } = KINDS[kind];

  return (
    <Touchable
      onPress={() => {
        if (!busy) onPress();
      }}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, fill && { backgroundColor: theme[fill] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {!busy && Icon && <Icon size={20} color={theme[tone]} />}
      <AppText variant="label" tone={tone} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
