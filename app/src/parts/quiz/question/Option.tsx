import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import type { Fit } from './fit';
import { VERDICT_LOOKS } from './verdictLook';

const MARK_SIZE = 18;

function variantAt({ compact, tiny }: Fit): 'label' | 'smallLabel' | 'caption' {
  if (tiny) return 'caption';
  return compact ? 'smallLabel' : 'label';
}

interface Props {
  text: string;
  /** Once answered, the right option and a wrongly chosen one have a verdict. The rest fade. */
  verdict: keyof typeof VERDICT_LOOKS | null;
  answered: boolean;
  fit: Fit;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function Option({ text, verdict, answered, fit, onPress, style }: Props): ReactElement {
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
      style={[styles.option, fit.compact && styles.compact, colours, style]}
    >
      <AppText variant={variantAt(fit)} centred>
        {text}
      </AppText>
      {look && <look.Icon size={MARK_SIZE} color={colours.borderColor} style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 60,
    justifyContent: 'center',
    paddingVertical: space.sm,
    // The mark's room is kept from the start, so that an answer rewraps no text.
    paddingHorizontal: MARK_SIZE + space.sm,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH_TARGET, paddingVertical: 2 },
  mark: { position: 'absolute', right: 6 },
});
