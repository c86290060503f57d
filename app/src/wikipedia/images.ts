import type { Size } from '@learning-feed/core/picture/framing';
import type { WikipediaAddress } from '../services';

/** Wikimedia refuses any other thumbnail width, up to the 960 pixels that a card needs. */
const WIDTHS = [960, 500, 330, 250, 120] as const;
const THUMBNAIL_WIDTH = /(\/thumb\/.+\/[^/]*?)(\d+)(px-[^/]*)$/;
const FILE_PATH = /\/wikipedia\/([\w-]+)\/(?:thumb\/)?[\da-f]\/[\da-f]{2}\/([^/?#]+)/;

type Width = (typeof WIDTHS)[number];

/** A card from a backup or another device may name any host, and loading from it would track the reader. */
export function isWikipediaImage(url: string, { imageOrigins }: WikipediaAddress): boolean {
  return imageOrigins.some((origin) => url.startsWith(`${origin}/`)) && !/["\\\s]/.test(url);
}

/** The API adds campaign parameters, which the image servers discard. */
export function withoutQuery(url: string): string {
  return url.replace(/\?.*/, '');
}

function atWidth(url: string, width: number): string {
  return url.replace(
    THUMBNAIL_WIDTH,
    (_whole, before: string, _width, after: string) => `${before}${width}${after}`,
  );
}

/** The same thumbnail, no wider than this. An original stays as it is. */
export function narrowed(url: string, width: Width): string {
  const [, , present] = THUMBNAIL_WIDTH.exec(url) ?? [];
  return Number(present) > width ? atWidth(url, width) : url;
}

interface Thumbnail extends Size {
  source: string;
}

/** The same thumbnail at the greatest width that its original exceeds. An original stays as it is. */
export function sharpest(thumbnail: Thumbnail, originalWidth: number): Thumbnail {
  const width = WIDTHS.find((listed) => listed < originalWidth) ?? 0;
  if (width <= thumbnail.width || !THUMBNAIL_WIDTH.test(thumbnail.source)) return thumbnail;

  return {
    source: atWidth(thumbnail.source, width),
    width,
    height: Math.round((thumbnail.height * width) / thumbnail.width),
  };
}

/** Which file an address shows, whichever host serves it. */
export function fileOf(url: string): { name: string; onCommons: boolean } | null {
  const [, wiki, name] = FILE_PATH.exec(url) ?? [];
  try {
    return name === undefined
      ? null
      : { name: decodeURIComponent(name), onCommons: wiki === 'commons' };
  } catch {
    return null;
  }
}
