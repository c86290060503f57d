import type { Figure, Picture } from '@learning-feed/core/article/model';
import type { Size } from '@learning-feed/core/picture/framing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../ui/theme';
import { useRoom } from '../../../ui/useRoom';
import { Prose } from '../text/Prose';
import { ArticlePicture } from './ArticlePicture';

/** The page's sizes are meant for a margin on a desktop. Its files have twice the pixels. */
const MOST_ENLARGEMENT = 2;
const TALLEST = 400;

function fitted({ width, height }: Picture, room: Size): Size {
  const scale = Math.min(MOST_ENLARGEMENT, room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

function Captioned({ figure, room }: { figure: Figure; room: Size }): ReactElement {
  const { picture, caption } = figure;
  const size = fitted(picture, room);

  return (
    <View style={[styles.figure, { width: room.width }]}>
      <ArticlePicture figure={figure} size={size} />
      {caption.length > 0 && (
        <Prose
          runs={caption}
          voice="aside"
          room={room.width}
          style={{ minWidth: size.width, maxWidth: room.width }}
        />
      )}
    </View>
  );
}

export function SingleFigure({ figure, room }: { figure: Figure; room: number }): ReactElement {
  return <Captioned figure={figure} room={{ width: room, height: TALLEST }} />;
}

/** Two abreast where their captions fit, so that every picture shows without a sideways gesture. */
export function Gallery({
  figures,
  room,
}: {
  figures: readonly Figure[];
  room: number;
}): ReactElement {
  const width = useRoom().narrow ? room : Math.floor((room - space.md) / 2);

  return (
    <View style={styles.gallery}>
      {figures.map((figure, index) => (
        <Captioned key={index} figure={figure} room={{ width, height: width * 1.25 }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
