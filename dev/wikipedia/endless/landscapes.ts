import type { Artwork, MediaFile } from '../pictures/mediaFile';
import { itemAt, numberFor } from '../seeded';

const SHAPES = [
  { width: 1200, height: 800 },
  { width: 1200, height: 900 },
  { width: 1200, height: 675 },
  { width: 1000, height: 1250 },
];

/** This grain makes a copy weigh what a photograph does: about 45 kB at 500 pixels, and 140 at 960. */
const GRAIN = { type: 'gaussian', mean: 128, sigma: 24 } as const;
/** In pixels. Finer grain would vanish from a small copy, and leave it too light. */
const GRAIN_SIZE = 3;

function hills(hue: number, width: number, height: number): string {
  const ridges = [0, 1, 2].map(
    (row) =>
      `<path fill="hsl(${hue + 20 * row},40%,${48 - 10 * row}%)" ` +
      `d="M0 ${55 + 14 * row}q${15 + 9 * row} ${row === 1 ? 16 : -22} 50 0t50 0V100H0z"/>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `<rect width="100%" height="100%" fill="hsl(${hue},55%,68%)"/>` +
    '<circle cx="72%" cy="30%" r="90" fill="#fff6d8"/>' +
    `<svg viewBox="0 0 100 100" preserveAspectRatio="none">${ridges.join('')}</svg></svg>`
  );
}

function landscape(index: number): Artwork {
  const { width, height } = itemAt(SHAPES, index);
  return {
    key: `landscape ${index}`,
    width,
    height,
    format: 'jpeg',
    credit: {
      artist: 'Learning Feed stand-in',
      licence: 'CC0',
      licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    },
    async open() {
      // Loaded here, so that a test that asks for no picture does not wait for it.
      const { default: sharp } = await import('sharp');
      const tile = {
        width: 128,
        height: 128,
        channels: 3,
        background: 'grey',
        noise: GRAIN,
      } as const;
      const grain = await sharp({ create: tile })
        .resize(tile.width * GRAIN_SIZE)
        .png()
        .toBuffer();
      const { data, info } = await sharp(Buffer.from(hills(45 * index, width, height)))
        .composite([{ input: grain, tile: true, blend: 'overlay' }])
        .raw()
        .toBuffer({ resolveWithObject: true });
      return sharp(data, { raw: info });
    },
  };
}

const LANDSCAPES = Array.from({ length: 8 }, (_, index) => landscape(index));

/** Any name is a file, and shows one of a few landscapes. Posters are not free. */
export function landscapeFile(name: string): MediaFile {
  return {
    name,
    free: !name.endsWith('_poster.jpg'),
    artwork: itemAt(LANDSCAPES, numberFor(name)),
  };
}
