import type { Sharp } from 'sharp';
import { md5 } from '../seeded';

export const THUMBNAIL_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280, 1920, 3840];

export interface Credit {
  artist: string | null;
  licence: string;
  licenceUrl: string | null;
}

/** Pixels and their credit. Many files may show one artwork, and share its resized copies. */
export interface Artwork {
  key: string;
  width: number;
  height: number;
  format: 'jpeg' | 'png';
  credit: Credit;
  open(): Promise<Sharp>;
}

export interface MediaFile {
  /** With underscores, without `File:`. */
  name: string;
  /** Free files live on Commons, and the others on the English Wikipedia. */
  free: boolean;
  artwork: Artwork;
  categories?: readonly string[];
  /** On the list of pictures to keep out of articles. */
  listed?: boolean;
}

interface Rendition {
  source: string;
  width: number;
  height: number;
}

/** A name that every wiki leaves as it is, whatever the title holds. */
export function fileNameFor(title: string, format: Artwork['format']): string {
  return `Picture ${title}`.replace(/[^\p{L}\p{N}]+/gu, '_') + (format === 'png' ? '.png' : '.jpg');
}

export function standardWidth(width: number): number {
  return THUMBNAIL_WIDTHS.find((standard) => standard >= width) ?? Math.max(...THUMBNAIL_WIDTHS);
}

function pathOf({ name, free }: MediaFile, folder: '' | 'thumb/'): string {
  const hash = md5(name);
  const shard = `${hash.slice(0, 1)}/${hash.slice(0, 2)}`;
  return `/wikipedia/${free ? 'commons' : 'en'}/${folder}${shard}/${encodeURIComponent(name)}`;
}

export function originalOf(file: MediaFile): Rendition {
  const { width, height } = file.artwork;
  return { source: `https://upload.wikimedia.org${pathOf(file, '')}`, width, height };
}

/** The address has the next standard width, the size is as asked, and a small file comes whole. */
export function thumbnailOf(file: MediaFile, width: number): Rendition {
  const { artwork, name } = file;
  if (standardWidth(width) >= artwork.width) return originalOf(file);

  const leaf = `${standardWidth(width)}px-${encodeURIComponent(name)}`;
  return {
    source: `https://thumb.wikimedia.org${pathOf(file, 'thumb/')}/${leaf}`,
    width,
    height: Math.ceil((width * artwork.height) / artwork.width),
  };
}
