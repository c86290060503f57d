import { clamp } from '@learning-feed/core/model/numbers';
import type { Size } from '@learning-feed/core/picture/framing';

const MOST_SCALE = 5;

/** How a picture is enlarged, and how far its centre lies from that of the screen. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

/** Enlarges by `factor` about a point, measured from the centre, which stays under the finger. */
export function enlarged(
  { scale, x, y }: Zoom,
  factor: number,
  about: { x: number; y: number },
): Zoom {
  const next = clamp(scale * factor, 1, MOST_SCALE);

  return {
    scale: next,
    x: about.x + ((x - about.x) * next) / scale,
    y: about.y + ((y - about.y) * next) / scale,
  };
}

/** Keeps the picture's edges from being dragged into the room. */
export function confined({ scale, x, y }: Zoom, picture: Size, room: Size): Zoom {
  const within = (offset: number, side: keyof Size): number => {
    const reach = Math.max(0, picture[side] * scale - room[side]) / 2;
    return clamp(offset, -reach, reach);
  };

  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}
