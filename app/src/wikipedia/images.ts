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

/** The same thumbnail, no wider than this. An original stays as it is. */
export function narrowed(url: string, width: Width): string {
  return url.replace(THUMBNAIL_WIDTH, (whole, before: string, present: string, after: string) =>
    Number(present) > width ? `${before}${width}${after}` : whole,
  );
}

/** The same thumbnail at the best width for a card that its original is known to exceed. */
export function sharpest(url: string, originalWidth: number): string {
  const width = WIDTHS.find((listed) => listed < originalWidth);
  if (width === undefined) return url;

  return url.replace(
    THUMBNAIL_WIDTH,
    (_whole, before: string, _present, after: string) => `${before}${width}${after}`,
  );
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
