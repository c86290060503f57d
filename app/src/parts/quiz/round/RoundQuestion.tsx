import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import type { Round } from '../../../stores/quiz/round';
import type { Asked } from '../../../stores/review/answers';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';
import { QuestionView } from '../question/QuestionView';

interface Props {
  round: Round;
  question: Asked;
  onChoose(option: number): void;
  onDrop(): void;
}

export function RoundQuestion({ round, question, ...moves }: Props): ReactElement {
  const t = useMessages();
  const [size, onLayout] = useSize();
  const scroller = useRef<ScrollViewInstance>(null);

  const { index, choices, length } = round;
  const choice = choices[index];
  const place = t.quiz.place(index + 1, length);
  const task = `${place} · ${t.quiz.ask[question.kind]}`;
  useAnnouncement(task);

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [index]);

  return (
    <ScrollView ref={scroller} onLayout={onLayout} style={styles.scroller}>
      <QuestionView
        key={index}
        scrolls
        question={question}
        choice={choice}
        heading={choice === undefined ? task : place}
        height={size?.height}
        {...moves}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
});
