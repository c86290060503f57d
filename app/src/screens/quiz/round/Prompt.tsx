import { BLANK, type Question } from '@learning-feed/core/quiz/question';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { MOST_FONT_SCALE, useTheme } from '../../../ui/theme';

interface Props {
  question: Question;
  answered: boolean;
  /** Smaller type, which keeps the options in view on a short screen. */
  compact: boolean;
}

/** What is asked, and once it is answered, the article's own words in its place. */
export function Prompt({ question, answered, compact }: Props): ReactElement {
  const theme = useTheme();
  const { kind, card, prompt, sentence } = question;
  const blank = [styles.blank, { color: theme.accentSoft, backgroundColor: theme.accentSoft }];

  const riddle = prompt.split(BLANK).map((words, index) => (
    <Fragment key={index}>
      {index > 0 && <Text style={blank}>{BLANK}</Text>}
      {words}
    </Fragment>
  ));

  return (
    <>
      {kind !== 'title' && <AppText variant={compact ? 'rowTitle' : 'title'}>{card.title}</AppText>}
      {(answered || kind !== 'description') && (
        <AppText
          serif
          maxFontSizeMultiplier={MOST_FONT_SCALE[compact ? 'label' : 'title']}
          style={compact ? styles.compact : styles.roomy}
        >
          {answered ? sentence : riddle}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roomy: { fontSize: 21, lineHeight: 32 },
  compact: { fontSize: 16, lineHeight: 23 },
  blank: { borderRadius: 6, letterSpacing: 4 },
});
