import type { Question } from '@learning-feed/core/quiz/question';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { verdictsOf, type Round, type Verdict } from '../../../stores/quiz/round';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Pinned } from '../../../ui/Pinned';
import { column, space } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useMessages } from '../../../ui/useMessages';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { useSize } from '../../../ui/useSize';
import { Option } from './Option';
import { Prompt } from './Prompt';

const ROOMY_HEIGHT = 640;

interface Props {
  round: Round;
  question: Question;
  onChoose(option: number): void;
  onNext(): void;
}

export function QuestionView({ round, question, onChoose, onNext }: Props): ReactElement {
  const t = useMessages();
  const openArticle = useOpenArticle();
  const [size, onLayout] = useSize();
  const scroller = useRef<ScrollViewInstance>(null);
  const animated = !useReducedMotion();

  const { index, choices, questions } = round;
  const verdict = verdictsOf(round)[index];
  const answered = verdict !== undefined;
  const place = t.quiz.place(index + 1, questions.length);
  const status = `${place} · ${verdict ? t.quiz.verdict[verdict] : t.quiz.ask[question.kind]}`;
  useAnnouncement(status);

  // Where it does not all fit, a question starts at its first word and ends with Continue in view.
  const keepInView = useCallback(() => {
    if (answered) scroller.current?.scrollToEnd({ animated });
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, [answered, animated]);
  useEffect(keepInView, [keepInView]);

  function verdictOn(option: number): Verdict | null {
    if (answered && option === question.rightIndex) return 'right';
    return option === choices[index] ? 'wrong' : null;
  }

  return (
    <View onLayout={onLayout} style={styles.question}>
      <Pinned>
        <AppText
          role="heading"
          aria-live="polite"
          variant="smallLabel"
          tone={verdict ?? 'muted'}
          style={styles.status}
        >
          {status}
        </AppText>
      </Pinned>
      <ScrollView
        ref={scroller}
        onContentSizeChange={keepInView}
        contentContainerStyle={styles.content}
      >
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
        <View style={styles.buttons}>
          {verdict === 'wrong' && (
            <Button
              kind="secondary"
              icon={BookOpen}
              label={t.quiz.reread}
              onPress={() => openArticle(question.card)}
              style={styles.button}
            />
          )}
          <Button
            label={t.common.continue}
            disabled={!answered}
            onPress={onNext}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a tablet the answers stay within sight of the question.
  question: { flex: 1, maxHeight: 800, marginVertical: 'auto' },
  status: { ...column, paddingHorizontal: space.xl, paddingTop: space.sm },
  content: {
    ...column,
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  options: { gap: space.sm, marginTop: 'auto', paddingVertical: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
