import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { scoreOf, verdictsOf, type Round } from '../../../stores/quiz/round';
import { AppText } from '../../../ui/AppText';
import { ArticleRow } from '../../../ui/ArticleRow';
import { Panel } from '../../../ui/Panel';
import { ScoreRing } from '../../../ui/ScoreRing';
import { column, space, useTheme } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useMessages } from '../../../ui/useMessages';
import { VERDICT_LOOKS } from '../question/verdictLook';

function gradeOf(share: number): 'all' | 'most' | 'few' {
  if (share === 1) return 'all';
  return share > 0.5 ? 'most' : 'few';
}

function ResultRow({ card, verdict }: { card: Card; verdict: 'right' | 'wrong' }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const openArticle = useOpenArticle();
  const { Icon } = VERDICT_LOOKS[verdict];

  return (
    <ArticleRow
      title={card.title}
      detail={null}
      imageUrl={card.imageUrl}
      imageSize={card.imageSize}
      category={card.category}
      onPress={() => openArticle(card)}
    >
      <View style={styles.verdict}>
        <Icon size={16} color={theme[verdict]} />
        <AppText variant="small" tone={verdict} style={styles.words}>
          {t.quiz.result[verdict]}
        </AppText>
      </View>
    </ArticleRow>
  );
}

interface Props {
  round: Round;
  /** What the round earned, shown under the score. */
  children: ReactNode;
}

/** The score, and a way back to each article. */
export function Results({ round, children }: Props): ReactElement {
  const t = useMessages();
  const verdicts = verdictsOf(round);
  const { right, answered } = scoreOf(round);
  const score = t.quiz.score(right, answered);
  useAnnouncement(score);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Panel style={styles.summary}>
        {answered > 0 && <ScoreRing count={right} outOf={answered} label={score} />}
        <AppText role="heading" aria-live="polite" variant="title" centred>
          {answered > 0 ? t.quiz.praise[gradeOf(right / answered)] : t.quiz.allDropped}
        </AppText>
        {children}
      </Panel>
      {round.questions.map(({ reviewId, card }, index) => {
        const verdict = verdicts[index] ?? 'dropped';
        return verdict !== 'dropped' && <ResultRow key={reviewId} card={card} verdict={verdict} />;
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: space.xl, paddingVertical: space.sm },
  summary: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    marginBottom: space.md,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
