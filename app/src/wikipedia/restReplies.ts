import type { Candidate } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { PICTURE_WIDTHS, resized, thumbnailWidth } from '@learning-feed/core/picture/thumbnail';
import { withoutAsides } from '@learning-feed/core/text/asides';
import { wordsOf } from '@learning-feed/core/text/words';
import * as v from 'valibot';
import { cardOf, imageSchema, pageSchema } from './cards';
import type { DailyPicks } from './contentSource';
import { fileOf } from './images';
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

  const source = resized(thumbnail.source, PICTURE_WIDTHS.card, originalimage?.width);
  const width = thumbnailWidth(source) ?? thumbnail.width;
  return { source, width, height: Math.ceil((thumbnail.height * width) / thumbnail.width) };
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

/** An event lists every page that its sentence links to. Its own article names its year. */
function subjectOf(pages: Summary[], year: number): Summary | undefined {
  const namesYear = ({ extract = '' }: Summary): boolean =>
    wordsOf(extract).includes(String(Math.abs(year)));
  return pages.find(namesYear) ?? pages[0];
}

export function readDaily(lang: Language, text: string): DailyPicks {
  const { tfa, onthisday } = readJson(dailySchema, text);

  return {
    featured: tfa ? candidateOf(lang, tfa) : null,
    events: onthisday.flatMap(({ year, text, pages }) => {
      const subject = subjectOf(pages, year);
      if (!subject) return [];

      // An aside such as "(pictured)" speaks of Wikipedia's main page, not of the card.
      return {
        year,
        text: withoutAsides(text, subject.title),
        candidate: candidateOf(lang, subject),
      };
    }),
  };
}
