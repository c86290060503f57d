import type { FeedItem } from '@learning-feed/core/feed/reason';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type TextStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useMessages } from '../../../i18n/useMessages';
import { useStores } from '../../../shell/storesContext';
import { AppText } from '../../../ui/AppText';
import { categoryLook } from '../../../ui/categoryLook';
import { CategoryTag } from '../../../ui/CategoryTag';
import { column, OVER_PICTURE, space } from '../../../ui/theme';
import { useSingleTap } from '../../../ui/useSingleTap';
import { useSize } from '../../../ui/useSize';
import { useOpenArticle } from '../../reader/useOpenArticle';
import { Backdrop } from './Backdrop';
import { CardActions } from './CardActions';
import { CardPicture } from './CardPicture';
import { reasonText } from './reasonText';
import { SwipeHint } from './SwipeHint';

const LARGEST_EMBLEM = 220;
/** On a lower screen the text is set smaller, to leave room for the picture. */
const ROOMY_HEIGHT = 640;
/** A card cannot scroll, so its text follows the system's font scale only this far. */
const MOST_FONT_SCALE = 1.4;

function titleSize({ length }: string, compact: boolean): TextStyle | undefined {
  if (length > (compact ? 26 : 60)) return { fontSize: 20, lineHeight: 26 };
  if (compact || length > 26) return { fontSize: 25, lineHeight: 33 };
  return undefined;
}

export function FeedCard({ card, reason }: FeedItem): ReactElement {
  const t = useMessages();
  const { pager } = useStores();
  const openArticle = useOpenArticle();
  const [room, onLayout] = useSize();
  // Cards are recycled, so what has loaded is remembered by its address.
  const [loadedUrl, setLoadedUrl] = useState<string | null>();

  const compact = useSafeAreaFrame().height < ROOMY_HEIGHT;
  const loaded = loadedUrl === card.imageUrl;
  const { Icon } = categoryLook(card.category);
  const open = (): void => openArticle(card);
  const onTapPicture = useSingleTap(open);

  return (
    <>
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
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onTapPicture}
            style={StyleSheet.absoluteFill}
          />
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
            <AppText
              variant="caption"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MOST_FONT_SCALE}
              style={styles.reason}
            >
              {reasonText(reason, t)}
            </AppText>
          </View>
          <AppText
            role="heading"
            variant="display"
            numberOfLines={5}
            maxFontSizeMultiplier={MOST_FONT_SCALE}
            accessibilityActions={[
              { name: 'next', label: t.feed.next },
              { name: 'previous', label: t.feed.previous },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              pager.getState().turnBy(nativeEvent.actionName === 'next' ? 1 : -1)
            }
            style={titleSize(card.title, compact)}
          >
            {card.title}
          </AppText>
          <AppText
            variant={compact ? 'small' : 'body'}
            numberOfLines={6}
            maxFontSizeMultiplier={MOST_FONT_SCALE}
          >
            {reason.kind === 'onThisDay' ? reason.text : card.hook}
          </AppText>
          <CardActions card={card} onOpen={open} />
          <SwipeHint cardId={card.id} />
        </View>
      </View>
    </>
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
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flex: 1, fontSize: 13 },
});
