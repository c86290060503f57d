import type { Card } from '@learning-feed/core/model/card';
import { framing, isPhotograph, type Size } from '@learning-feed/core/picture/framing';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureViewer } from '../../../parts/picture/PictureViewer';
import { OVER_PICTURE, PLATE, radius, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { WikiImage } from '../../../ui/WikiImage';

interface Props {
  card: Card;
  room: Size;
  loaded: boolean;
  onLoad(): void;
}

/** The card's picture, sharp and framed, with the way to its credit. Unseen until it has loaded. */
export function CardPicture({ card, room, loaded, onLoad }: Props): ReactElement | null {
  const t = useMessages();
  const [viewing, setViewing] = useState(false);
  if (!card.imageUrl || !card.imageSize) return null;

  const { frame, picture } = framing(card.imageUrl, card.imageSize, room);

  return (
    <View style={[styles.frame, frame, !loaded && styles.unseen]}>
      <View aria-hidden style={[styles.window, !isPhotograph(card.imageUrl) && styles.plate]}>
        <WikiImage url={card.imageUrl} onLoad={onLoad} style={[styles.picture, picture]} />
      </View>
      {loaded && (
        <Touchable
          aria-label={t.feed.pictureCredit}
          onPress={() => setViewing(true)}
          style={styles.credit}
        >
          <View style={styles.creditDisc}>
            <Info size={18} color={OVER_PICTURE.text} />
          </View>
        </Touchable>
      )}
      {viewing && (
        <PictureViewer
          lang={card.lang}
          url={card.imageUrl}
          caption={card.title}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The faint edge sets a night sky apart from its own blur.
  frame: {
    position: 'absolute',
    borderRadius: radius.lg,
    boxShadow: `0 0 0 1px ${OVER_PICTURE.line}`,
    pointerEvents: 'box-none',
  },
  unseen: { opacity: 0 },
  // Under a photograph, which is opaque, a plate would only show as a pale rim.
  plate: { backgroundColor: PLATE },
  window: {
    flex: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  picture: { position: 'absolute' },
  credit: { position: 'absolute', right: 0, bottom: 0, padding: space.sm },
  creditDisc: { padding: 5, borderRadius: radius.pill, backgroundColor: OVER_PICTURE.surface },
});
