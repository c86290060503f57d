import type { Language } from '../../model/language';
import { PICTURE_WIDTHS, resized } from '../../picture/thumbnail';
import type { Picture } from '../model';
import { webAddress } from './address';
import { decoded, positiveInteger, type Attributes } from './element';

const PIXELS_A_POINT = 2;
/** Anything smaller is a spacer, or a pin that belongs on top of a map. */
const SMALLEST_SIDE = 9;

/** Reads an `img`, the still of a `video`, or a placeholder, which puts "data-" before each name. */
export function pictureOf(attributes: Attributes, lang: Language): Picture | null {
  const read = (name: string): string | undefined => attributes[name] ?? attributes[`data-${name}`];

  const source = webAddress(decoded(attributes.poster ?? read('src')), lang);
  const width = positiveInteger(read('width'));
  const height = positiveInteger(read('height'));
  if (!source || !width || !height || Math.max(width, height) < SMALLEST_SIDE) return null;

  const fileWidth = positiveInteger(read('data-file-width'));
  return {
    url: resized(source, Math.min(width * PIXELS_A_POINT, PICTURE_WIDTHS.card), fileWidth),
    largeUrl: resized(source, PICTURE_WIDTHS.fullScreen, fileWidth),
    width,
    height,
    alt: decoded(read('alt')),
  };
}
