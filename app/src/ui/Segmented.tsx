import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  nameOf(option: T): string;
  onChange(option: T): void;
  /** Set when the options switch between views, rather than change a setting. */
  tabs?: boolean;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
  tabs,
}: Props<T>): ReactElement {
  const theme = useTheme();
  // With large text, each option starts from the width of its own name.
  const flexBasis = useRoom().narrow ? 'auto' : 0;

  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.surface, borderColor: theme.line }]}
    >
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option)}
            style={[styles.option, { flexBasis }, chosen && { backgroundColor: theme.accent }]}
          >
            <AppText
              variant="smallLabel"
              tone={chosen ? 'onAccent' : 'muted'}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {nameOf(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: radius.pill },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
