import type { Candidate } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import { cardOf, imageSchema, pageSchema } from './cards';
import type { DailyPicks } from './contentSource';
import { fileOf, sharpest } from './images';
import { maybe, readJson, wellFormed } from './replies';

const summarySchema = v.object({
  ...pageSchema.entries,
  type: maybe(v.string()),
  originalimage: maybe(imageSchema),
});

const dailySchema = v.object({
  tfa: maybe(summarySchema),
  onthisday: wellFormed(
    v.object({ year: v.number(), text: v.string(), pages: wellFormed(summarySchema) }),
  ),
});

type Summary = v.InferOutput<typeof summarySchema>;

/** A summary's picture is small, and may be non-free without saying so. Commons holds free files only. */
function pictureOf({ thumbnail, originalimage }: Summary): Summary['thumbnail'] {
  if (!thumbnail || !fileOf(thumbnail.source)?.onCommons) return undefined;
  return originalimage
    ? { ...originalimage, source: sharpest(thumbnail.source, originalimage.width) }
    : thumbnail;
}

function candidateOf(lang: Language, summary: Summary): Candidate {
  return {
    card: cardOf(lang, { ...summary, thumbnail: pictureOf(summary) }),
    bytes: null,
    disambiguation: summary.type === 'disambiguation',
  };
}

export function readSummary(lang: Language, text: string): Candidate {
  return candidateOf(lang, readJson(summarySchema, text));
}

export function readDaily(lang: Language, text: string): DailyPicks {
  const { tfa, onthisday } = readJson(dailySchema, text);

  return {
    featured: tfa ? candidateOf(lang, tfa) : null,
    events: onthisday.map(({ pages, ...event }) => ({
      ...event,
      candidates: pages.map((page) => candidateOf(lang, page)),
    })),
  };
}
