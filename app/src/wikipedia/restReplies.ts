import type { Candidate } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { PICTURE_WIDTHS, resized, thumbnailWidth } from '@learning-feed/core/picture/thumbnail';
import { plainExtract } from '@learning-feed/core/text/html';
import * as v from 'valibot';
import { cardOf, imageSchema, pageSchema } from './cards';
import { fileOf } from './images';
import { maybe, readJson } from './replies';

const summarySchema = v.object({
  ...pageSchema.entries,
  type: maybe(v.string()),
  extract_html: maybe(v.pipe(v.string(), v.transform(plainExtract))),
  originalimage: maybe(imageSchema),
});

type Summary = v.InferOutput<typeof summarySchema>;

/** A summary's picture is small, and may be non-free without saying so. Commons holds free files only. */
function pictureOf({ thumbnail, originalimage }: Summary): Summary['thumbnail'] {
  if (!thumbnail || !fileOf(thumbnail.source)?.onCommons) return undefined;

  const source = resized(thumbnail.source, PICTURE_WIDTHS.card, originalimage?.width);
  const width = thumbnailWidth(source) ?? thumbnail.width;
  return { source, width, height: Math.ceil((thumbnail.height * width) / thumbnail.width) };
}

export function readSummary(lang: Language, text: string): Candidate {
  const summary = readJson(summarySchema, text);
  const extract = summary.extract_html ?? summary.extract;

  return {
    card: cardOf(lang, { ...summary, extract, thumbnail: pictureOf(summary) }),
    bytes: null,
    disambiguation: summary.type === 'disambiguation',
  };
}
