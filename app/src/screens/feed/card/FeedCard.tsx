import type { FeedItem } from '@learning-feed/core/feed/reason';
import { wordingOf } from '@learning-feed/core/feed/wording';
import type { Card } from '@learning-feed/core/model/card';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { backdrop } from '../../../parts/card/backdrop';
import { isSpecial, SPECIAL_LOOKS } from '../../../parts/card/specialLook';
import { categoryLook } from '../../../ui/categoryLook';
import { lazyView } from '../../../ui/lazyView';
import { NotLoadedSheet } from '../../../ui/NotLoaded';
import { Pinned } from '../../../ui/Pinned';
import { column, space } from '../../../ui/theme';
import { useRoom } from '../../../ui/useRoom';
import { useSingleTap } from '../../../ui/useSingleTap';
import { ArticleFace } from './ArticleFace';
import { CardActions } from './CardActions';
import { CardPicture } from './CardPicture';
import { DidYouKnowFace } from './DidYouKnowFace';
import type { FaceProps } from './face';
import { FeaturedFace } from './FeaturedFace';
import { OnThisDayFace } from './OnThisDayFace';
import { SwipeHint } from './SwipeHint';
import { typeSizes } from './typeSizes';

const CardViewer = lazyView(async () => (await import('./CardViewer')).CardViewer, NotLoadedSheet);

const SQUEEZE = { step: 0.94, least: 0.4 };

function Face({ reason, ...props }: FaceProps): ReactElement {
  switch (reason.kind) {
    case 'didYouKnow':
      return <DidYouKnowFace reason={reason} {...props} />;
    case 'onThisDay':
      return <OnThisDayFace reason={reason} {...props} />;
    case 'featured':
      return <FeaturedFace reason={reason} {...props} />;
    default:
      return <ArticleFace reason={reason} {...props} />;
  }
}

/** Text is never cut. The picture gives way to it, and after that it is set smaller until it fits. */
export function FeedCard({ card, reason, wording: own }: FeedItem): ReactElement {
  const openArticle = useOpenArticle();
  const { short } = useRoom();
  const { fontScale } = useWindowDimensions();
  const [viewed, setViewed] = useState<Card | null>(null);

  // Cards are recycled, so a squeeze is remembered with what it was for.
  const [fit, setFit] = useState({ card, fontScale, squeeze: 1 });
  const squeeze = fit.card === card && fit.fontScale === fontScale ? fit.squeeze : 1;

  function squeezeText(): void {
    if (squeeze > SQUEEZE.least) setFit({ card, fontScale, squeeze: squeeze * SQUEEZE.step });
  }

  const open = (): void => openArticle(card);
  const wording = wordingOf(card, reason, own);
  const sizes = typeSizes({ title: card.title, ...wording }, { short, fontScale, squeeze });
  const { deep } = isSpecial(reason) ? SPECIAL_LOOKS[reason.kind] : categoryLook(card.category);
  // A new view reports its height even when that is nothing again.
  const picture = (
    <CardPicture key={squeeze} card={card} onView={() => setViewed(card)} onNoRoom={squeezeText} />
  );

  return (
    <Pinned>
      <View style={[StyleSheet.absoluteFill, backdrop(deep)]} />
      {/* The keyboard and screen readers have the Open button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={useSingleTap(open)}
        style={[styles.face, column, short && styles.tight]}
      >
        <Face card={card} reason={reason} sizes={sizes} picture={picture} {...wording} />
      </Pressable>
      <CardActions card={card} reason={reason} onOpen={open} />
      <SwipeHint cardId={card.id} />
      {viewed && <CardViewer card={viewed} onClose={() => setViewed(null)} />}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, gap: space.sm, paddingHorizontal: space.xl },
  tight: { gap: space.xs },
});
