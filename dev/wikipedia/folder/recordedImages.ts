import { basename, join, relative } from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';
import type { Artwork, Credit } from '../pictures/mediaFile';
import { filesIn, parsed, textOf } from './files';

/** A larger photograph is served as if its original were this wide, to spare the CPU. */
const WIDEST_ORIGINAL = 2000;

const MADE_UP_CREDIT = { credit: 'Stand-in picture, credit made up', licence: 'CC BY-SA 4.0' };

const creditSchema = v.object({ file: v.string(), credit: v.string(), licence: v.string() });
const manifestSchema = v.array(v.fallback(v.nullable(creditSchema), null));

function creditOf({ credit, licence }: typeof MADE_UP_CREDIT): Credit {
  const [, terms, version] = /^CC (BY\S*) (\d\.\d)/.exec(licence) ?? [];
  const licenceUrl = terms
    ? `https://creativecommons.org/licenses/${terms.toLowerCase()}/${version}`
    : null;
  return { artist: credit, licence, licenceUrl };
}

async function artworkAt(path: string, credit: Credit): Promise<Artwork> {
  const { autoOrient: size, hasAlpha } = await sharp(path).metadata();
  const width = Math.min(size.width, WIDEST_ORIGINAL);
  return {
    key: path,
    width,
    height: Math.ceil((size.height * width) / size.width),
    // On Wikipedia a photograph is a JPEG, and a PNG is mostly a drawing.
    format: hasAlpha ? 'png' : 'jpeg',
    credit,
    open: async () => sharp(path, { autoOrient: true, failOn: 'none' }),
  };
}

/** The pictures in `images/`, credited as `manifest.json` has them. */
export async function recordedImages(folder: string, skipped: string[]): Promise<Artwork[]> {
  const manifest = parsed(await textOf(join(folder, 'manifest.json')), manifestSchema) ?? [];
  const artworks: Artwork[] = [];

  for (const path of await filesIn(join(folder, 'images'))) {
    const listed = manifest.find((entry) => entry?.file === `images/${basename(path)}`);
    try {
      artworks.push(await artworkAt(path, creditOf(listed ?? MADE_UP_CREDIT)));
    } catch {
      skipped.push(relative(folder, path));
    }
  }
  return artworks;
}
