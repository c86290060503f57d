import type { Card } from '@learning-feed/core/model/card';
import { TEXT_LICENCE } from '@learning-feed/core/model/licence';
import { isFit } from '@learning-feed/core/text/fit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { NextStep } from '../../../parts/path/NextStep';
import { AppText } from '../../../ui/AppText';
import { ArticleRow } from '../../../ui/ArticleRow';
import { TextLink } from '../../../ui/TextLink';
import { space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useOpenUrl } from '../../../ui/useOpenUrl';
import { LoadingLines } from '../loading/LoadingLines';
import { useRelated } from '../loading/useRelated';
import { OriginalButton } from '../tools/OriginalButton';

const MOST_RELATED = 5;
/** The reward for a read appears about here, and must not cover the licence. */
const REWARD_ROOM = 88;

function Related({ card }: { card: Card }): ReactElement | null {
  const t = useMessages();
  const openArticle = useOpenArticle();
  const { data, isPending, isError, refetch } = useRelated(card);
  const cards = data?.filter(isFit).slice(0, MOST_RELATED);
  if (cards?.length === 0) return null;

  return (
    <View>
      <AppText role="heading" variant="title" style={styles.heading}>
        {t.reader.related}
      </AppText>
      {isPending && <LoadingLines />}
      {isError && (
        <AppText variant="small" tone="muted">
          {t.reader.relatedFailed}{' '}
          <TextLink onPress={() => void refetch()}>{t.common.retry}</TextLink>
        </AppText>
      )}
      {cards?.map(({ card: related }) => (
        <ArticleRow
          key={related.id}
          title={related.title}
          detail={related.description ?? related.hook}
          imageUrl={related.imageUrl}
          imageSize={related.imageSize}
          category={card.category}
          onPress={() => openArticle(related)}
        />
      ))}
    </View>
  );
}

export function ArticleFoot({
  card,
  withRelated,
}: {
  card: Card;
  withRelated: boolean;
}): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.foot}>
      <View style={[styles.rule, { backgroundColor: theme.line }]} />
      <NextStep articleId={card.id} />
      {withRelated && <Related card={card} />}
      <OriginalButton card={card} />
      <AppText variant="small" tone="muted">
        {t.reader.licence}{' '}
        <TextLink onPress={() => openUrl(TEXT_LICENCE.url)}>{TEXT_LICENCE.name}</TextLink>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingTop: space.xxl,
    paddingBottom: REWARD_ROOM,
  },
  rule: { height: 1 },
  heading: { paddingBottom: space.sm },
});
