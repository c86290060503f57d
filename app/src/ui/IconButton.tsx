import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Draws the button as a disc, as tall as a `Button`. */
  disc?: boolean;
  /** Fills the icon, as for an article that is saved. */
  filled?: boolean;
  /** Mutes the icon, for a button that repeats down a list. */
  quiet?: boolean;
  repeats?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  disc,
  filled,
  quiet,
  ...pressing
}: Props): ReactElement {
  const theme = useTheme();
  const colour = filled ? theme.accent : theme[quiet ? 'muted' : 'text'];

  return (
    <Touchable
      aria-label={label}
      {...pressing}
      style={[styles.button, disc && [styles.disc, { backgroundColor: theme.accentSoft }]]}
    >
      <Icon size={22} color={colour} fill={filled ? colour : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { width: 52, height: 52 },
});
