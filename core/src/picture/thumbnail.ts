import type { Size } from './framing';

/** Wikimedia answers 400 to a thumbnail of any other width. */
const SERVED_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280];
const THUMBNAIL = /^([^?]*\/thumb\/[^?]*\/(?:[a-z\d-]*?-)??)(\d+)(px-[^/?]*)(?:\?.*)?$/;
/** Of the formats whose thumbnails keep the file's extension. */
const ORIGINAL = /^(.*\/wikipedia\/[\w-]+)\/([\da-f]\/[\da-f]{2})\/([^/]+\.(jpe?g|png|gif))$/i;
/** In bytes. A thumbnail's address does not repeat a longer name. */
const LONGEST_NAME = 160;

/** In pixels: a picture in a list's row, on a card and on the full screen, and those kept with a saved article. */
export const PICTURE_WIDTHS = {
  row: 250,
  card: 960,
  fullScreen: 1280,
  offlineLead: 500,
  offlineBody: 250,
} as const;

/** Null for the address of an original. */
export function thumbnailWidth(url: string): number | null {
  return Number(THUMBNAIL.exec(url)?.[2]) || null;
}

/**
 * A thumbnail's address at the first served width from `wanted` up. It is enlarged only as far as
 * its file is known to allow, and an original stays as it is.
 */
export function resized(url: string, wanted: number, fileWidth: number | null = null): string {
  const [, before, width, after] = THUMBNAIL.exec(url) ?? [];
  if (after === undefined) return url;

  const isVector = after.endsWith('.svg.png');
  const widest = isVector ? Infinity : Math.max(Number(width), (fileWidth ?? 0) - 1);
  const widths = SERVED_WIDTHS.filter((served) => served <= widest);
  const chosen = widths.find((served) => served >= wanted) ?? widths.at(-1) ?? SERVED_WIDTHS[0];
  return `${before}${chosen}${after}`;
}

/** A file narrower than the thumbnail asked for comes as its original, whose host has the strictest limit. */
function thumbnailOfOriginal(url: string, fileWidth: number): string {
  const [, wiki, folder, name, extension] = ORIGINAL.exec(url) ?? [];
  const width = SERVED_WIDTHS.filter((served) => served < fileWidth).at(-1);
  if (!wiki || !name || !extension || !width) return url;

  const bytes = name.replace(/%../g, '_').length;
  const leaf = bytes > LONGEST_NAME ? `thumbnail.${extension.toLowerCase()}` : name;
  return `${wiki.replace('//upload.', '//thumb.')}/thumb/${folder}/${name}/${width}px-${leaf}`;
}

/** The address of a card's picture at the `wanted` width, or at the widest step that its file allows. */
export function pictureAt(
  { imageUrl, imageSize }: { imageUrl: string | null; imageSize?: Size | null },
  wanted: number,
): string | null {
  return imageUrl && resized(thumbnailOfOriginal(imageUrl, imageSize?.width ?? 0), wanted);
}
