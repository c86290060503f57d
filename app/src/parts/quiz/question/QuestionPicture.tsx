import type { Card } from '@learning-feed/core/model/card';
import { framing, type Size } from '@learning-feed/core/picture/framing';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryLook } from '../../../ui/categoryLook';
import { PLATE } from '../../../ui/theme';
import { useSize } from '../../../ui/useSize';
import { WikiImage } from '../../../ui/WikiImage';
import { Emblem } from '../../card/Emblem';

const LOWEST = 56;

function Picture({ card, room }: { card: Card; room: Size }): ReactElement {
  const emblem = <Emblem category={card.category} room={room} />;
  if (!card.imageUrl) return emblem;

  const { frame, picture } = framing(card.imageUrl, card.imageSize ?? room, room);
  const left = picture.left + (room.width - frame.width) / 2;
  const top = picture.top + (room.height - frame.height) / 2;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: categoryLook(card.category).deep }]}>
      <WikiImage
        url={pictureAt(card, PICTURE_WIDTHS.card)}
        fallback={emblem}
        style={[styles.picture, picture, { left, top }]}
      />
    </View>
  );
}

interface Props {
  card: Card;
  /** An emblem of no category takes its place. */
  covered: boolean;
  minHeight: number;
}

/** The article's picture, in whatever height the question leaves. */
export function QuestionPicture({ card, covered, minHeight }: Props): ReactElement {
  const [room, onLayout] = useSize();
  const shown = room && room.height >= LOWEST;

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.room, { minHeight }]}>
      {shown && covered && <Emblem category={null} room={room} />}
      {shown && !covered && <Picture card={card} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, overflow: 'hidden' },
  picture: { position: 'absolute', backgroundColor: PLATE },
});
