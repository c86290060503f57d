import type { Language } from '../../model/language';
import type { Picture } from '../model';
import { webAddress } from './address';
import { decoded, positiveInteger, type Attributes } from './element';

/** Wikimedia answers 400 to a thumbnail of any other width. */
const SERVED_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280];
const THUMBNAIL = /^([^?]*\/thumb\/[^?]*\/(?:[a-z\d-]*?-)??)(\d+)(px-[^/?]*)(?:\?.*)?$/;

const PIXELS_A_POINT = 2;
const WIDEST_IN_TEXT = 960;
export const FULL_SCREEN_WIDTH = 1280;
/** Anything smaller is a spacer, or a pin that belongs on top of a map. */
const SMALLEST_SIDE = 9;

/** Gives a picture's address at the served width nearest to a wish, and never above its file's. */
export function resizer(url: string, fileWidth: number | null): (wanted: number) => string {
  const [, before, width, after] = THUMBNAIL.exec(url) ?? [];
  if (after === undefined) return () => url;

  const isDrawing = after.endsWith('.svg.png');
  const widest = isDrawing ? Infinity : Math.max(Number(width), (fileWidth ?? 0) - 1);
  const widths = SERVED_WIDTHS.filter((served) => served <= widest);

  return (wanted) => {
    const chosen = widths.find((served) => served >= wanted) ?? widths.at(-1) ?? SERVED_WIDTHS[0];
    return `${before}${chosen}${after}`;
  };
}

/** Reads an `img`, the still of a `video`, or a placeholder, which puts "data-" before each name. */
export function pictureOf(attributes: Attributes, lang: Language): Picture | null {
  const read = (name: string): string | undefined => attributes[name] ?? attributes[`data-${name}`];

  const source = webAddress(decoded(attributes.poster ?? read('src')), lang);
  const width = positiveInteger(read('width'));
  const height = positiveInteger(read('height'));
  if (!source || !width || !height || Math.max(width, height) < SMALLEST_SIDE) return null;

  const atWidth = resizer(source, positiveInteger(read('data-file-width')));
  return {
    url: atWidth(Math.min(width * PIXELS_A_POINT, WIDEST_IN_TEXT)),
    largeUrl: atWidth(FULL_SCREEN_WIDTH),
    width,
    height,
    alt: decoded(read('alt')),
  };
}
