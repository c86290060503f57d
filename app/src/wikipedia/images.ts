import type { WikipediaAddress } from '../platform/services';

const FILE_PATH = /\/wikipedia\/([\w-]+)\/(?:thumb\/)?[\da-f]\/[\da-f]{2}\/([^/?#]+)/;

/** A card from a backup or another device may name any host, and loading from it would track the reader. */
export function isWikipediaImage(url: string, { imageOrigins }: WikipediaAddress): boolean {
  return imageOrigins.some((origin) => url.startsWith(`${origin}/`)) && !/["\\\s]/.test(url);
}

/** The API adds campaign parameters, which the image servers discard. */
export function withoutQuery(url: string): string {
  return url.replace(/\?.*/, '');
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
