import { BLANK, type Question } from '@learning-feed/core/quiz/question';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useTheme } from '../../../ui/theme';
import type { Fit } from './fit';

const LINE_HEIGHT = 1.32;

function WithBlanks({ prompt }: Pick<Question, 'prompt'>): ReactElement[] {
  const { accentSoft } = useTheme();
  const blank = [styles.blank, { color: accentSoft, backgroundColor: accentSoft }];

  return prompt.split(BLANK).map((words, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={blank}>{BLANK}</Text>}
      {words}
    </Fragment>
  ));
}

function WithAnswer({ question }: { question: Question }): ReactElement {
  const { right } = useTheme();
  const { sentence, answerSpans } = question;

  return (
    <>
      {answerSpans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {sentence.slice(answerSpans[index - 1]?.end ?? 0, start)}
          <Text style={[styles.answer, { color: right }]}>{sentence.slice(start, end)}</Text>
        </Fragment>
      ))}
      {sentence.slice(answerSpans.at(-1)?.end ?? 0)}
    </>
  );
}

interface Props {
  question: Question;
  /** Stands over it, in smaller type. */
  label: string | null;
  answered: boolean;
  fit: Fit;
}

/** What is asked, and once it is answered, the article's own words in its place. */
export function Prompt({ question, label, answered, fit }: Props): ReactElement {
  return (
    <View style={styles.prompt}>
      {label !== null && (
        <AppText serif variant={fit.compact ? 'smallLabel' : 'rowTitle'} tone="muted">
          {label}
        </AppText>
      )}
      <AppText serif style={{ fontSize: fit.points, lineHeight: fit.points * LINE_HEIGHT }}>
        {answered ? <WithAnswer question={question} /> : <WithBlanks prompt={question.prompt} />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2 },
  blank: { borderRadius: 6, letterSpacing: 4 },
  answer: { fontWeight: '700' },
});
