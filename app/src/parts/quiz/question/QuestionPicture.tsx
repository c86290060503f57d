import type { Card } from '@learning-feed/core/model/card';
import { framing, type Size } from '@learning-feed/core/picture/framing';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import type { Question, QuestionKind } from '@learning-feed/core/quiz/question';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { PLATE, radius, space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';
import { WikiImage } from '../../../ui/WikiImage';
import { Emblem } from '../../card/Emblem';

const HEIGHTS = { lowest: 72, afterAnswer: 120 };
/** A picture of the subject would answer these. */
const TOLD_BY_PICTURE: readonly QuestionKind[] = ['title', 'description'];

function Picture({ card, room }: { card: Card; room: Size }): ReactElement {
  const { line } = useTheme();
  const emblem = <Emblem category={card.category} room={room} />;
  if (!card.imageUrl) return emblem;

  const { frame, picture } = framing(card.imageUrl, card.imageSize ?? room, room);
  const left = picture.left + (room.width - frame.width) / 2;
  const top = picture.top + (room.height - frame.height) / 2;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: line }]}>
      <WikiImage
        url={pictureAt(card, PICTURE_WIDTHS.card)}
        fallback={emblem}
        style={[styles.picture, picture, { left, top }]}
      />
    </View>
  );
}

function Cover({ card, room }: { card: Card; room: Size }): ReactElement {
  const t = useMessages();
  const { accent, accentSoft } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: `${accentSoft}80` }]}>
      <CircleQuestionMark size={room.height / 3} strokeWidth={0.9} color={accent} />
      {card.imageUrl !== null && (
        <AppText variant="caption" tone="accent" centred maxFontSizeMultiplier={1.2}>
          {t.quiz.covered}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  question: Question;
  answered: boolean;
}

/** The article's picture, in whatever height the question leaves. */
export function QuestionPicture({ question: { card, kind }, answered }: Props): ReactElement {
  const [room, onLayout] = useSize();
  const shown = room && room.height >= HEIGHTS.lowest;
  const covered = !answered && TOLD_BY_PICTURE.includes(kind);

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.room, answered ? styles.answered : styles.alone]}
    >
      {shown && (covered ? <Cover card={card} room={room} /> : <Picture card={card} room={room} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, overflow: 'hidden' },
  alone: { borderRadius: radius.lg },
  answered: { minHeight: HEIGHTS.afterAnswer },
  picture: { position: 'absolute', backgroundColor: PLATE },
  cover: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
