import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { PINNED_FONT_SCALE, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** For a screen reader, where the label leans on its surroundings. */
  fullLabel?: string;
  icon?: LucideIcon;
  onPress(): void;
}

export function SmallButton({ label, fullLabel, icon: Icon, onPress }: Props): ReactElement {
  const theme = useTheme();

  return (
    <Touchable aria-label={fullLabel} onPress={onPress} style={styles.button}>
      {Icon && <Icon size={16} color={theme.accent} />}
      <AppText variant="smallLabel" tone="accent" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
});
