import type { Size } from '@learning-feed/core/picture/framing';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { CARD_SIZE } from './pixels';

const TALLEST_CAPTION = 0.62 * CARD_SIZE.height;
const SHRINK = 0.9;
const LEAST_SCALE = 0.5;

interface Fit {
  scale: number;
  /** What is left for the picture. Null until the caption fits. */
  room: Size | null;
}

/** Shrinks the caption until all of it fits. It is measured, since every phone has other fonts. */
export function useCaptionFit(): Fit & { onLayout(event: LayoutChangeEvent): void } {
  const [fit, setFit] = useState<Fit>({ scale: 1, room: null });

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout;
    const room = { width: CARD_SIZE.width, height: CARD_SIZE.height - height };

    setFit(({ scale }) =>
      height > TALLEST_CAPTION && scale > LEAST_SCALE
        ? { scale: scale * SHRINK, room: null }
        : { scale, room },
    );
  }

  return { ...fit, onLayout };
}
