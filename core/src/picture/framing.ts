import { clamp } from '../model/numbers';

export interface Size {
  width: number;
  height: number;
}

interface Framing {
  frame: Size;
  /** Where the picture lies, from the frame's corner. What sticks out is cropped. */
  picture: Size & { left: number; top: number };
}

/** How much wider, or taller, than its frame a photograph may be. */
const MOST_CROP = { sideways: 1.55, upright: 1.6 };
const EXTREME_ASPECT = 2;
/** A picture is never drawn larger than this many points to a pixel. */
const MOST_ENLARGEMENT = 1.5;
/** Heads are near the top of a portrait, so only this share of a crop comes from there. */
const CROP_FROM_TOP = 0.15;
const DRAWING_MARGIN = 0.04;
/** A picture that takes no more of a mat's height than this is put on one. */
const LOW_SHARE = 0.62;

/** Maps, diagrams and logos are nearly always drawings, and photographs JPEGs. */
export const isPhotograph = (url: string): boolean => /\.(jpe?g|webp)$/i.test(url);

function isCroppable(url: string, { width, height }: Size): boolean {
  return isPhotograph(url) && Math.max(width / height, height / width) < EXTREME_ASPECT;
}

/** Places a picture in the room that there is: a photograph is cropped, within limits, to fill more of it, anything else is fitted. */
export function framing(url: string, image: Size, room: Size): Framing {
  const aspect = image.width / image.height;
  const frameAspect = isCroppable(url, image)
    ? clamp(room.width / room.height, aspect / MOST_CROP.sideways, aspect * MOST_CROP.upright)
    : aspect;

  const frameWidth = Math.min(
    room.width,
    room.height * frameAspect,
    image.width * MOST_ENLARGEMENT,
  );
  const frame = { width: frameWidth, height: frameWidth / frameAspect };

  // A vector drawing has no margin of its own, and would touch the frame's rounded corners.
  const scale = /\.svg\.png$/i.test(url) ? 1 - 2 * DRAWING_MARGIN : 1;
  return { frame, picture: covering(image, frame, scale) };
}

/** Places a picture so that it fills a frame, however much that crops. */
export function covering(image: Size, frame: Size, scale = 1): Framing['picture'] {
  const aspect = image.width / image.height;
  const width = Math.max(frame.width, frame.height * aspect) * scale;
  const height = width / aspect;
  const spare = frame.height - height;

  return {
    width,
    height,
    left: (frame.width - width) / 2,
    top: spare * (spare < 0 ? CROP_FROM_TOP : 0.5),
  };
}

/** Centres a picture that would leave most of its room bare on a larger mat. */
export function matted({ frame, picture }: Framing, room: Size): Framing {
  const mat = { width: room.width, height: Math.min(room.width, room.height) };
  if (frame.height > mat.height * LOW_SHARE) return { frame, picture };

  const [left, top] = [(mat.width - picture.width) / 2, (mat.height - picture.height) / 2];
  return { frame: mat, picture: { ...picture, left, top } };
}
