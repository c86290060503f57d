import type { Question } from '@learning-feed/core/quiz/question';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { space } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { useSize } from '../../../ui/useSize';
import { Option } from './Option';
import { Prompt } from './Prompt';
import { verdictsOf, type Round, type Verdict } from './round';

const ROOMY_HEIGHT = 560;

interface Props {
  round: Round;
  question: Question;
  onChoose(option: number): void;
}

export function QuestionView({ round, question, onChoose }: Props): ReactElement {
  const t = useMessages();
  const [size, onLayout] = useSize();
  const scroller = useRef<ScrollViewInstance>(null);
  const animated = !useReducedMotion();

  const { index, choices, questions } = round;
  const verdict = verdictsOf(round)[index];
  const answered = verdict !== undefined;
  const place = t.quiz.place(index + 1, questions.length);
  const status = `${place} · ${verdict ? t.quiz.verdict[verdict] : t.quiz.ask[question.kind]}`;
  useAnnouncement(status);

  // Where it does not all fit, a question starts at its first word and ends with its options in view.
  useEffect(() => {
    if (answered) scroller.current?.scrollToEnd({ animated });
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [answered, animated]);

  function verdictOn(option: number): Verdict | null {
    if (answered && option === question.rightIndex) return 'right';
    return option === choices[index] ? 'wrong' : null;
  }

  return (
    <ScrollView ref={scroller} onLayout={onLayout} contentContainerStyle={styles.content}>
      <AppText role="heading" aria-live="polite" variant="smallLabel" tone={verdict ?? 'muted'}>
        {status}
      </AppText>
      {size && (
        <Prompt question={question} answered={answered} compact={size.height < ROOMY_HEIGHT} />
      )}
      <View role="group" aria-label={t.quiz.options} style={styles.options}>
        {question.options.map((text, option) => (
          <Option
            key={option}
            text={text}
            verdict={verdictOn(option)}
            answered={answered}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.sm },
  options: { gap: space.sm, marginTop: 'auto', paddingTop: space.xs },
});
