import type { Card } from '@learning-feed/core/model/card';
import { framing, isPhotograph, type Size } from '@learning-feed/core/picture/framing';
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Emblem } from '../../../parts/card/Emblem';
import { CardImage } from '../../../parts/picture/CardImage';
import { OVER_PICTURE, PLATE, radius, space } from '../../../ui/theme';
import { useSize } from '../../../ui/useSize';
import { CreditButton } from './CreditButton';

/** Where the text leaves less height than this, the card does without its picture. */
const LOWEST_PICTURE = 72;

function Framed({ card, room }: { card: Card; room: Size }): ReactElement {
  const { imageUrl: url, imageSize: size } = card;
  const { frame, picture } = url && size ? framing(url, size, room) : { frame: room };
  const emblem = <Emblem category={card.category} room={frame} />;

  return (
    <View style={[styles.frame, frame, url !== null && !isPhotograph(url) && styles.plate]}>
      <CardImage card={card} fallback={emblem} style={[styles.picture, picture]} />
      {url !== null && size && <CreditButton key={card.id} card={card} url={url} size={size} />}
    </View>
  );
}

interface Props {
  card: Card;
  /** The text has taken all the height, and may need more. */
  onNoRoom(): void;
}

/** The card's picture, or else its category's emblem, in whatever height the text leaves. */
export function CardPicture({ card, onNoRoom }: Props): ReactElement {
  const [room, noteRoom] = useSize();

  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height < 1) onNoRoom();
    noteRoom(event);
  }

  return (
    <View onLayout={onLayout} style={styles.room}>
      {room && room.height >= LOWEST_PICTURE && <Framed card={card} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: -space.xs },
  // The faint edge sets a night sky apart from the backdrop.
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: OVER_PICTURE.line,
  },
  // Under a photograph, which is opaque, a plate would only show as a pale rim.
  plate: { backgroundColor: PLATE },
  picture: { position: 'absolute' },
});
