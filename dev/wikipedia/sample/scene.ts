import type { Random } from '@learning-feed/core/model/random';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { seededRandom } from '../../../core/test/random';
import type { Picture } from '../../sample/subject';
import type { Artwork } from '../pictures/mediaFile';
import { itemAt, pick } from '../seeded';

const WIDTH = 1200;
const HEIGHTS = [800, 800, 800, 900, 900, 1100];
/** Flat, bright colours fringe at a photograph's settings. */
const CRISP = { quality: 90, chromaSubsampling: '4:4:4' };

const NOTO_CREDIT = {
  artist: 'After Google’s Noto Emoji (Apache 2.0)',
  licence: 'CC BY 4.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/4.0',
};

/** In shares of the picture. On land an icon stands on `foot`; in space it is centred on `afloat`. */
type Place = Record<'x' | 'foot' | 'afloat' | 'size', number>;

/** For one, two and three icons. All keep to the middle two thirds, since a card crops the sides. */
const PLACES: Place[][] = [
  [{ x: 0.5, foot: 0.82, afloat: 0.5, size: 0.44 }],
  [
    { x: 0.41, foot: 0.82, afloat: 0.53, size: 0.4 },
    { x: 0.705, foot: 0.8, afloat: 0.3, size: 0.19 },
  ],
  [
    { x: 0.5, foot: 0.77, afloat: 0.5, size: 0.36 },
    { x: 0.745, foot: 0.85, afloat: 0.26, size: 0.15 },
    { x: 0.255, foot: 0.84, afloat: 0.75, size: 0.14 },
  ],
];

type Setting = 'land' | 'space';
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
    hill(0.58 * height, 'fill="#fff" fill-opacity=".12"', random) +
    hill(0.67 * height, 'fill="url(#ground)"', random)
  );
}

function figure(body: string, place: Place, setting: Setting, height: number): string {
  const size = place.size * WIDTH;
  const x = place.x * WIDTH;
  const top = setting === 'space' ? place.afloat * height - size / 2 : place.foot * height - size;

  // A viewport of its own clips the spare drawings that some icons keep beside their square.
  const icon = `<svg x="${x - size / 2}" y="${top}" width="${size}" height="${size}" viewBox="0 0 128 128">${body}</svg>`;
  const shadow = `<ellipse cx="${x}" cy="${top + 0.97 * size}" rx="${0.52 * size}" ry="${0.08 * size}" fill="url(#shadow)"/>`;
  return setting === 'space' ? icon : shadow + icon;
}

function cast(names: string[], set: Icons, setting: Setting, height: number): string {
  const places = itemAt(PLACES, names.length - 1);
  return names
    .map((name, index) => figure(set[name]?.body ?? '', itemAt(places, index), setting, height))
    .join('');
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
  const height = pick(HEIGHTS, seededRandom(key));
  return {
    key,
    width: WIDTH,
    height,
    format: 'jpeg',
    credit: NOTO_CREDIT,
    open: async () =>
      sharp(
        Buffer.from(sceneSvg(picture, await notoIcons(), setting, height, seededRandom(key))),
      ).jpeg(CRISP),
  };
}
