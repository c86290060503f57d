import { framing, type Size } from '@learning-feed/core/picture/framing';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVER_PICTURE, PLATE } from '../../../ui/theme';
import { WikiImage } from '../../../ui/WikiImage';
import { PX } from './pixels';
import type { CreditedPicture } from './smallPrint';

const MARGIN = 48;

interface Props {
  picture: CreditedPicture;
  /** In pixels. */
  room: Size;
  onLoad(): void;
  onFail(): void;
}

const inPoints = ({ width, height }: Size): Size => ({ width: width * PX, height: height * PX });

function Missing({ onFail }: Pick<Props, 'onFail'>): null {
  useEffect(onFail, [onFail]);
  return null;
}

/** A photograph of the right shape fills the room. Any other picture is framed over its own blur. */
export function Illustration({
  picture: { url, size },
  room,
  onLoad,
  onFail,
}: Props): ReactElement {
  const loaded = useRef({ blurred: false, sharp: false });

  function noteLoad(copy: 'blurred' | 'sharp'): void {
    loaded.current[copy] = true;
    if (loaded.current.blurred && loaded.current.sharp) onLoad();
  }

  const widest = framing(url, size, room);
  const fills = widest.frame.width > room.width - 1 && widest.frame.height > room.height - 1;
  const inset = { width: room.width - 2 * MARGIN, height: room.height - 2 * MARGIN };
  const { frame, picture } = fills ? widest : framing(url, size, inset);
  const place = { ...inPoints(picture), left: picture.left * PX, top: picture.top * PX };

  // Android fades a picture in after it has loaded, and a capture would catch it half-way.
  const image = { url, fadeDuration: 0, fallback: <Missing onFail={onFail} /> };

  return (
    <>
      <WikiImage
        {...image}
        blurRadius={60 * PX}
        onLoad={() => noteLoad('blurred')}
        style={styles.blurred}
      />
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <View style={[styles.plate, inPoints(frame), !fills && styles.framed]}>
        <WikiImage {...image} onLoad={() => noteLoad('sharp')} style={[styles.sharp, place]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // A blur fades out at its edges, so they lie outside the card.
  blurred: { position: 'absolute', top: '-25%', left: '-15%', width: '130%', height: '150%' },
  shade: { backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  plate: { backgroundColor: PLATE, overflow: 'hidden' },
  framed: { borderRadius: 28 * PX, boxShadow: `0 0 0 ${2 * PX}px ${OVER_PICTURE.line}` },
  sharp: { position: 'absolute' },
});
