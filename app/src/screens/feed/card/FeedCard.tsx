import type { FeedItem } from '@learning-feed/core/feed/reason';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { AppText } from '../../../ui/AppText';
import { categoryLook } from '../../../ui/categoryLook';
import { CategoryTag } from '../../../ui/CategoryTag';
import { Headline } from '../../../ui/Headline';
import { Pinned } from '../../../ui/Pinned';
import { useStores } from '../../../ui/storesContext';
import { column, OVER_PICTURE, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';
import { useSingleTap } from '../../../ui/useSingleTap';
import { useSize } from '../../../ui/useSize';
import { Backdrop } from './Backdrop';
import { CardActions } from './CardActions';
import { CardPicture } from './CardPicture';
import { reasonText } from './reasonText';
import { SwipeHint } from './SwipeHint';

const LARGEST_EMBLEM = 220;
/** Where large text leaves less height than this, the card does without its picture. */
const LOWEST_PICTURE = 72;

export function FeedCard({ card, reason }: FeedItem): ReactElement {
  const t = useMessages();
  const { feed } = useStores();
  const openArticle = useOpenArticle();
  const [stage, onLayout] = useSize();
  // Cards are recycled, so what has loaded is remembered by its address.
  const [loadedUrl, setLoadedUrl] = useState<string | null>();

  const { short } = useRoom();
  const room = stage && stage.height >= LOWEST_PICTURE ? stage : null;
  const loaded = loadedUrl === card.imageUrl;
  const { Icon } = categoryLook(card.category);
  const open = (): void => openArticle(card);
  // The picture and the text open it too. The keyboard and screen readers have the Open button.
  const opensOnTap = { onPress: useSingleTap(open), accessible: false, tabIndex: -1 } as const;

  return (
    <Pinned>
      <Backdrop card={card} withPicture={loaded} />

      <View style={[styles.stage, column]}>
        <View onLayout={onLayout} style={styles.room}>
          {room && !loaded && (
            <Icon
              size={Math.min(LARGEST_EMBLEM, room.height * 0.6)}
              strokeWidth={0.9}
              color={OVER_PICTURE.text}
              style={styles.emblem}
            />
          )}
          <Pressable {...opensOnTap} style={StyleSheet.absoluteFill} />
          {room && (
            <CardPicture
              key={card.id}
              card={card}
              room={room}
              loaded={loaded}
              onLoad={() => setLoadedUrl(card.imageUrl)}
            />
          )}
        </View>
      </View>

      <View style={styles.shade}>
        <View style={styles.fade} />
        <View style={[styles.text, column]}>
          <View style={styles.labels}>
            {card.category && <CategoryTag category={card.category} />}
            <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.reason}>
              {reasonText(reason, t)}
            </AppText>
          </View>
          <Pressable {...opensOnTap} style={styles.words}>
            <Headline
              title={card.title}
              place={short ? 'shortCard' : 'card'}
              numberOfLines={5}
              accessibilityActions={[
                { name: 'next', label: t.feed.next },
                { name: 'previous', label: t.feed.previous },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                feed.getState().turnBy(nativeEvent.actionName === 'next' ? 1 : -1)
              }
            />
            <AppText variant={short ? 'small' : 'body'} numberOfLines={short ? 5 : 6}>
              {reason.kind === 'onThisDay' ? reason.text : card.hook}
            </AppText>
          </Pressable>
          <CardActions card={card} onOpen={open} />
          <SwipeHint cardId={card.id} />
        </View>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, zIndex: 1, paddingHorizontal: space.lg },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  emblem: { position: 'absolute', opacity: 0.22 },
  // Dark enough for white text even when the picture behind it is pure white.
  shade: { backgroundImage: 'linear-gradient(rgba(8, 9, 12, 0.5), rgba(8, 9, 12, 0.9))' },
  fade: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 160,
    backgroundImage: 'linear-gradient(rgba(8, 9, 12, 0), rgba(8, 9, 12, 0.5))',
  },
  text: { gap: space.sm, padding: space.xl, paddingTop: space.lg },
  words: { gap: space.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1, fontSize: 13 },
});
