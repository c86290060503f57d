import { covering, isPhotograph, type Size } from '@learning-feed/core/picture/framing';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVER_PICTURE, PLATE } from '../../../ui/theme';
import { WikiImage } from '../../../ui/WikiImage';
import { PX } from './pixels';
import type { CreditedPicture } from './smallPrint';

const DRAWING_MARGIN = 36 * PX;
/** A photograph begins to darken this far above the caption, and is gone this far into it. */
const FADE = { above: 200 * PX, below: 200 * PX };
const BLACK = OVER_PICTURE.background;

interface Props {
  picture: CreditedPicture;
  /** Above the caption. */
  room: Size;
  onLoad(): void;
  onFail(): void;
}

function Missing({ onFail }: Pick<Props, 'onFail'>): null {
  useEffect(onFail, [onFail]);
  return null;
}

/** A photograph runs to the image's edges and on under the caption. A drawing is shown whole, on a plate that does. */
export function Illustration({
  picture: { url, size },
  room,
  onLoad,
  onFail,
}: Props): ReactElement {
  // Android fades a picture in after it has loaded, and a capture would catch it half-way.
  const image = { url, onLoad, fadeDuration: 0, fallback: <Missing onFail={onFail} /> };

  if (!isPhotograph(url)) {
    return (
      <View style={[styles.frame, styles.plate, room]}>
        <WikiImage {...image} resizeMode="contain" style={styles.drawing} />
      </View>
    );
  }

  const frame = { width: room.width, height: room.height + FADE.below };
  return (
    <>
      <View style={[styles.frame, frame]}>
        <WikiImage {...image} style={[styles.photograph, covering(size, frame)]} />
      </View>
      <View style={[styles.fade, { top: room.height - FADE.above }]} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  plate: { padding: DRAWING_MARGIN, backgroundColor: PLATE },
  drawing: { flex: 1 },
  photograph: { position: 'absolute' },
  // It ends just past the photograph, whose last row of pixels would otherwise show.
  fade: {
    position: 'absolute',
    width: '100%',
    height: FADE.above + FADE.below + 2 * PX,
    backgroundImage: `linear-gradient(${BLACK}00, ${BLACK}33 18%, ${BLACK}C4 52%, ${BLACK} 96%)`,
  },
});
