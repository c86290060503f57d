import Brain from 'lucide-react-native/icons/brain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { verdictOf, type Choice } from '../../../stores/quiz/round';
import type { Asked } from '../../../stores/review/answers';
import { AppText } from '../../../ui/AppText';
import { MostFontScaleContext } from '../../../ui/Pinned';
import { column, MOST_FONT_SCALE, space, useTheme } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';
import { ArticlePanel } from './ArticlePanel';
import { fitAt, LAST_STEP } from './fit';
import { Options } from './Options';
import { Prompt } from './Prompt';

interface Props {
  question: Asked;
  choice: Choice | undefined;
  /** Says where the question comes from. The verdict is added to it. */
  heading: string;
  /** The room to fill, once it has been measured. */
  height: number | undefined;
  /** Whether it may outgrow that room. */
  scrolls?: boolean;
  onChoose(option: number): void;
  onDrop(): void;
}

/** One question, in a round or in the feed. It is set tighter, step by step, until it fits. */
export function QuestionView(props: Props): ReactElement {
  const { question, choice, heading, height, scrolls, onChoose, onDrop } = props;
  const t = useMessages();
  const theme = useTheme();
  const [step, setStep] = useState(useRoom().short ? 1 : 0);

  const fit = fitAt(step, question.prompt);
  const answered = choice !== undefined;
  const verdict = answered ? verdictOf(question, choice) : null;
  const tone = verdict === null || verdict === 'dropped' ? 'accent' : verdict;
  // A round's heading says what is asked. In the feed, a bare blank would not.
  const titleWanted = scrolls ? null : t.quiz.ask.title;
  const label = question.kind === 'title' ? titleWanted : question.card.title;
  useAnnouncement(verdict && t.quiz.verdict[verdict]);

  function makeRoom({ nativeEvent }: LayoutChangeEvent): void {
    const overflows = height !== undefined && nativeEvent.layout.height > height + 1;
    if (overflows && step < LAST_STEP[scrolls ? 'scrolling' : 'fixed']) setStep(step + 1);
  }

  return (
    <MostFontScaleContext value={scrolls ? MOST_FONT_SCALE.label : fit.mostFontScale}>
      <View style={[styles.question, fit.compact && styles.compact, { minHeight: height }]}>
        {/* A new view reports the height even when a step has not changed it. */}
        <View key={`${step} ${height}`} onLayout={makeRoom} style={styles.gauge} />
        <View style={styles.kicker}>
          <Brain size={18} color={theme[tone]} />
          <AppText
            role="heading"
            aria-live="polite"
            variant="smallLabel"
            tone={tone}
            style={styles.heading}
          >
            {verdict ? `${heading} · ${t.quiz.verdict[verdict]}` : heading}
          </AppText>
        </View>
        <Prompt question={question} label={label} answered={answered} fit={fit} />
        <Options question={question} choice={choice} fit={fit} onChoose={onChoose} />
        {(answered || !fit.smallPicture) && (
          <ArticlePanel question={question} answered={answered} fit={fit} onDrop={onDrop} />
        )}
      </View>
    </MostFontScaleContext>
  );
}

const styles = StyleSheet.create({
  question: { ...column, gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  compact: { gap: space.sm, paddingTop: space.xs },
  gauge: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  kicker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flexShrink: 1 },
});
