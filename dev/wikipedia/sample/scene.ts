import type { Random } from '@learning-feed/core/model/random';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import sharp from 'sharp';
import type { Picture } from '../../sample/subject';
import type { Artwork } from '../pictures/mediaFile';
import { pick, randomFor } from '../seeded';

const WIDTH = 1200;
const HEIGHTS = [800, 800, 800, 900, 900, 1100];
const NOTO_SIZE = 128;

const NOTO_CREDIT = {
  artist: 'Google (Noto Emoji)',
  licence: 'Apache License 2.0',
  licenceUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
};

/** Where one, two or three icons stand, in shares of the picture: centre, foot and size. */
const PLACES = [
  [{ x: 0.5, foot: 0.82, size: 0.44 }],
  [
    { x: 0.41, foot: 0.83, size: 0.42 },
    { x: 0.73, foot: 0.8, size: 0.21 },
  ],
  [
    { x: 0.5, foot: 0.83, size: 0.39 },
    { x: 0.79, foot: 0.8, size: 0.18 },
    { x: 0.21, foot: 0.79, size: 0.16 },
  ],
];

export type Setting = 'land' | 'space';
type Icons = Record<string, { body: string } | undefined>;

let icons: Promise<Icons> | undefined;

/** The set is 25 MB of JSON, so it is read on first use, and as a file that no compiler sees. */
export function notoIcons(): Promise<Icons> {
  icons ??= readFile(
    createRequire(resolve('package.json')).resolve('@iconify-json/noto/icons.json'),
    'utf8',
  ).then((json) => (JSON.parse(json) as { icons: Icons }).icons);
  return icons;
}

function specks(count: number, largest: number, opacity: number, random: Random): string {
  const speck = (): string =>
    `<circle cx="${100 * random()}%" cy="${100 * random()}%" r="${largest * (0.3 + 0.7 * random())}" ` +
    `fill="#fff" fill-opacity="${opacity * (0.4 + 0.6 * random())}"/>`;
  return Array.from({ length: count }, speck).join('');
}

function hill(top: number, paint: string, random: Random): string {
  const y = (): number => top + 90 * (random() - 0.5);
  return `<path ${paint} d="M0 ${y()}C300 ${y() - 50} 420 ${y()} 640 ${top}S1000 ${y() - 40} ${WIDTH} ${y()}v${WIDTH}H0z"/>`;
}

function backdrop(setting: Setting, height: number, random: Random): string {
  if (setting === 'space') return specks(150, 2.6, 0.9, random);
  return (
    specks(12, 64, 0.1, random) +
    hill(0.62 * height, 'fill="#fff" fill-opacity=".12"', random) +
    hill(0.71 * height, 'fill="url(#ground)"', random)
  );
}

function cast(names: string[], set: Icons, setting: Setting, height: number): string {
  const figures = (PLACES[names.length - 1] ?? []).map((place, index) => {
    const size = place.size * WIDTH;
    const x = place.x * WIDTH;
    // In space nothing stands: the subject is in the middle, with one neighbour above and one below.
    const afloat = height * ([0.5, 0.29, 0.72][index] ?? 0) + size / 2;
    const foot = setting === 'space' ? afloat : place.foot * height;
    const shadow = `<ellipse cx="${x}" cy="${foot - 0.03 * size}" rx="${0.52 * size}" ry="${0.08 * size}" fill="url(#shadow)"/>`;
    const transform = `translate(${x - size / 2} ${foot - size}) scale(${size / NOTO_SIZE})`;
    return `${setting === 'land' ? shadow : ''}<g transform="${transform}">${set[names[index] ?? '']?.body ?? ''}</g>`;
  });
  return figures.reverse().join('');
}

function sceneSvg(
  picture: Picture,
  set: Icons,
  setting: Setting,
  height: number,
  random: Random,
): string {
  const [top, bottom] = picture.colours;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${bottom}"/><stop offset="1"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#fff" stop-opacity=".42"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <radialGradient id="shadow"><stop stop-opacity=".4"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="50%" cy="48%" r="46%" fill="url(#glow)" fill-opacity="${setting === 'space' ? 0.4 : 1}"/>
    ${backdrop(setting, height, random)}
    ${cast(picture.icons, set, setting, height)}
  </svg>`;
}

export function scene(picture: Picture, setting: Setting): Artwork {
  const key = JSON.stringify([picture, setting]);
  const height = pick(HEIGHTS, randomFor(key));
  return {
    key,
    width: WIDTH,
    height,
    format: 'jpeg',
    credit: NOTO_CREDIT,
    open: async () =>
      sharp(Buffer.from(sceneSvg(picture, await notoIcons(), setting, height, randomFor(key)))),
  };
}
