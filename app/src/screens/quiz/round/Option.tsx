import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../../stores/quiz/round';
import { AppText } from '../../../ui/AppText';
import { MOST_FONT_SCALE, radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { VERDICT_LOOKS } from './verdictLook';

const MARK_SIZE = 20;

interface Props {
  text: string;
  /** Once answered, the right option and a wrongly chosen one have a verdict. The rest fade. */
  verdict: Verdict | null;
  answered: boolean;
  onPress(): void;
}

export function Option({ text, verdict, answered, onPress }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const look = verdict && VERDICT_LOOKS[verdict];
  const colours = {
    backgroundColor: theme[look?.fill ?? 'surface'],
    borderColor: theme[verdict ?? 'line'],
  };

  return (
    <Touchable
      aria-label={verdict ? t.quiz.option[verdict](text) : text}
      disabled={answered && !verdict}
      onPress={onPress}
      style={[styles.option, colours]}
    >
      <AppText maxFontSizeMultiplier={MOST_FONT_SCALE.label} style={styles.text}>
        {text}
      </AppText>
      <View style={styles.mark}>
        {look && <look.Icon size={MARK_SIZE} color={colours.borderColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
  // Its room is kept from the start, so that an answer rewraps no text.
  mark: { width: MARK_SIZE },
});
