import { daysBetween } from '@learning-feed/core/model/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { backdrop } from '../../../parts/card/backdrop';
import { QuestionView } from '../../../parts/quiz/question/QuestionView';
import type { QuestionPage } from '../../../stores/feed/pages';
import { useStores } from '../../../ui/storesContext';
import { DARK, ThemeContext } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';

const INDIGO = '#1E1B4B';
/** A blank has to show against the indigo. */
const THEME = { ...DARK, accentSoft: '#48458F' };

/** The feed's page for a review that is due. */
export function QuestionCard({ page }: { page: QuestionPage }): ReactElement {
  const t = useMessages();
  const { feedQuestions, device } = useStores();
  const { questions, choose, drop } = useStore(feedQuestions);
  const today = useStore(device, (state) => state.today);
  const [size, onLayout] = useSize();

  const { key, subject, readOn } = page;
  const { question, choice } = questions[key] ?? {};
  const daysAgo = readOn === null ? 0 : daysBetween(readOn, today);

  return (
    <ThemeContext value={THEME}>
      <View style={[StyleSheet.absoluteFill, backdrop(INDIGO)]} />
      <View onLayout={onLayout} style={styles.page}>
        {question && (
          <QuestionView
            key={key}
            question={question}
            choice={choice}
            heading={daysAgo > 0 ? t.quiz.origin[subject](daysAgo) : t.quiz.review}
            height={size?.height}
            onChoose={(option) => choose(key, option)}
            onDrop={() => drop(key)}
          />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
