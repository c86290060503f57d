import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../ui/storesContext';
import { radius, space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useSize } from '../../ui/useSize';
import { isSpecial } from '../card/specialLook';
import { useCredit } from '../picture/useCredit';
import { CARD_SIZE } from './card/pixels';
import { ShareCard } from './card/ShareCard';

const ASPECT = CARD_SIZE.width / CARD_SIZE.height;
/** Leaves both buttons in view on the smallest phone. */
const MOST_OF_WINDOW = 0.55;

/** The very view that is captured, shrunk from outside so that it keeps all its pixels. */
export function SharePreview({ card }: { card: Card }): ReactElement {
  const t = useMessages();
  const [size, onLayout] = useSize();
  const maxWidth = useWindowDimensions().height * MOST_OF_WINDOW * ASPECT;

  const { pictureDropped, reason, quote } = useStore(useStores().share);
  const special = reason && isSpecial(reason) ? reason : null;
  const url = pictureDropped || !card.imageSize ? null : card.imageUrl;
  const { data: credit, isLoading } = useCredit(card.lang, url);
  const picture =
    url && card.imageSize && credit?.shareable ? { url, size: card.imageSize, credit } : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t.share.preview(card.title)}
      onLayout={onLayout}
      style={[styles.preview, { maxWidth }]}
    >
      <View aria-hidden style={styles.window}>
        {size && (
          <View style={[styles.lens, { transform: [{ scale: size.width / CARD_SIZE.width }] }]}>
            <ShareCard
              key={picture?.url}
              card={card}
              special={special}
              quote={quote}
              picture={picture}
              provisional={isLoading}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: ASPECT,
    alignSelf: 'center',
    marginBottom: space.sm,
    borderRadius: radius.md,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.18)',
  },
  window: { flex: 1, borderRadius: radius.md, overflow: 'hidden', pointerEvents: 'none' },
  lens: { ...CARD_SIZE, position: 'absolute', transformOrigin: 'top left' },
});
