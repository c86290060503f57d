import type { Question } from '@learning-feed/core/quiz/question';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Choice } from '../../../stores/quiz/round';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import type { Fit } from './fit';
import { Option } from './Option';

/** The window's width for each letter that fits a line of half of it. */
const POINTS_PER_LETTER = 30;

interface Props {
  question: Question;
  choice: Choice | undefined;
  fit: Fit;
  onChoose(option: number): void;
}

/** Two abreast where each takes two lines at most and breaks no word, or else one below another. */
export function Options({ question, choice, fit, onChoose }: Props): ReactElement {
  const t = useMessages();
  const { width, fontScale } = useWindowDimensions();
  const answered = choice !== undefined;

  const letters = width / POINTS_PER_LETTER / fontScale;
  const abreast = question.options.every(
    (text) => text.length < 2 * letters && text.split(' ').every(({ length }) => length <= letters),
  );

  function verdictOn(option: number): 'right' | 'wrong' | null {
    if (answered && option === question.rightIndex) return 'right';
    return option === choice ? 'wrong' : null;
  }

  return (
    <View role="group" aria-label={t.quiz.options} style={styles.options}>
      {question.options.map((text, option) =>
        answered && fit.fewOptions && !verdictOn(option) ? null : (
          <Option
            key={option}
            text={text}
            verdict={verdictOn(option)}
            answered={answered}
            fit={fit}
            onPress={() => onChoose(option)}
            style={abreast ? styles.half : styles.whole}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { width: '40%', flexGrow: 1 },
  whole: { width: '100%', minHeight: 46 },
});
