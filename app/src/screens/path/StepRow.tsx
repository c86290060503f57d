import { lineOf } from '@learning-feed/core/fact/fact';
import type { Card } from '@learning-feed/core/model/card';
import type { Category } from '@learning-feed/core/model/category';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { useStores } from '../../ui/storesContext';
import { MOST_FONT_SCALE, space } from '../../ui/theme';
import { Thumbnail, THUMBNAIL_SIZE } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { StepMark, type StepState } from './StepMark';

interface Props extends StepState {
  card: Card;
  category: Category | null;
  /** Shows the card's line, as what was learned, in place of its description and picture. */
  showsLine: boolean;
  onRemove?(): void;
}

export function StepRow({ card, category, showsLine, onRemove, ...state }: Props): ReactElement {
  const t = useMessages();
  const openArticle = useOpenArticle();
  const minutes = useStore(useStores().lengths, ({ minutesOf }) => minutesOf(card.id));
  const isRemembered = useStore(useStores().review, (review) => review.isRemembered(card.id));

  const about = card.description ?? card.hook;
  const detail = state.isNext
    ? `${t.path.next} · ${minutes ? t.reader.minutes(minutes) : about}`
    : about;

  return (
    <View role="listitem" style={styles.row}>
      <Touchable onPress={() => openArticle(card)} style={[styles.step, showsLine && styles.tall]}>
        <StepMark {...state} />
        <View style={styles.words}>
          <AppText variant="rowTitle" maxFontSizeMultiplier={MOST_FONT_SCALE.title}>
            {card.title}
          </AppText>
          {showsLine ? (
            <AppText serif>{lineOf(card)}</AppText>
          ) : (
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </AppText>
          )}
          {state.isRead && isRemembered && (
            <AppText variant="smallLabel" tone="right">
              {t.path.stepRemembered}
            </AppText>
          )}
        </View>
        {!showsLine && !onRemove && (
          <Thumbnail
            articleId={card.id}
            url={card.imageUrl}
            size={card.imageSize}
            category={category}
          />
        )}
      </Touchable>
      {onRemove && (
        <IconButton icon={CircleMinus} label={t.path.removeStep(card.title)} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  step: {
    flex: 1,
    minHeight: THUMBNAIL_SIZE + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  tall: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});
