import type { Card } from '@learning-feed/core/model/card';
import { framing, isPhotograph, matted, type Size } from '@learning-feed/core/picture/framing';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Emblem } from '../../../parts/card/Emblem';
import { CardImage } from '../../../parts/picture/CardImage';
import { OVER_PICTURE, PLATE, radius, space, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';

/** Where the text leaves less height than this, the card does without its picture. */
const LOWEST_PICTURE = 72;

interface Props {
  card: Card;
  onView(): void;
  /** The text has taken all the height, and may need more. */
  onNoRoom(): void;
}

function Framed({ card, room, onView }: Omit<Props, 'onNoRoom'> & { room: Size }): ReactElement {
  const t = useMessages();
  const { imageUrl: url, imageSize: size } = card;
  const { frame, picture } = url && size ? matted(framing(url, size, room), room) : { frame: room };
  const emblem = <Emblem category={card.category} room={frame} />;

  return (
    <View style={[styles.frame, frame, url !== null && !isPhotograph(url) && styles.plate]}>
      <CardImage card={card} fallback={emblem} style={[styles.picture, picture]} />
      {picture && (
        <Touchable aria-label={t.feed.pictureCredit} onPress={onView} style={styles.credit}>
          <Info size={22} strokeWidth={1.6} color={OVER_PICTURE.text} style={styles.creditIcon} />
        </Touchable>
      )}
    </View>
  );
}

/** The card's picture, or else its category's emblem, in whatever height the text leaves. */
export function CardPicture({ card, onView, onNoRoom }: Props): ReactElement {
  const [room, noteRoom] = useSize();

  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height < 1) onNoRoom();
    noteRoom(event);
  }

  return (
    <View onLayout={onLayout} style={styles.room}>
      {room && room.height >= LOWEST_PICTURE && <Framed card={card} room={room} onView={onView} />}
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
    backgroundColor: OVER_PICTURE.surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: OVER_PICTURE.line,
  },
  // Under a photograph, which is opaque, a plate would only show as a pale rim.
  plate: { backgroundColor: PLATE },
  picture: { position: 'absolute' },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  creditIcon: { borderRadius: radius.pill, backgroundColor: OVER_PICTURE.surface },
});
