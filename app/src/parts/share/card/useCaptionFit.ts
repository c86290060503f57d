import type { Size } from '@learning-feed/core/picture/framing';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { IMAGE_PIXELS } from '../../../stores/share/shareStore';
import { PX } from './pixels';

const TALLEST_CAPTION = 0.68 * IMAGE_PIXELS.height;
const SHRINK = 0.9;
const LEAST_SCALE = 0.5;

interface Fit {
  scale: number;
  /** The pixels that are left for the picture. Null until the caption fits. */
  room: Size | null;
}

/** Shrinks the caption until all of it fits. It is measured, since every phone has other fonts. */
export function useCaptionFit(): Fit & { onLayout(event: LayoutChangeEvent): void } {
  const [fit, setFit] = useState<Fit>({ scale: 1, room: null });

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const height = nativeEvent.layout.height / PX;
    const room = { width: IMAGE_PIXELS.width, height: IMAGE_PIXELS.height - height };

    setFit(({ scale }) =>
      height > TALLEST_CAPTION && scale > LEAST_SCALE
        ? { scale: scale * SHRINK, room: null }
        : { scale, room },
    );
  }

  return { ...fit, onLayout };
}
