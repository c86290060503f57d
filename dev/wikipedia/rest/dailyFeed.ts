import { shuffled } from '@learning-feed/core/model/random';
import { sentencesOf } from '@learning-feed/core/text/sentences';
import { seededRandom } from '../../../core/test/random';
import type { Json } from '../action/apiCall';
import type { Page } from '../content';
import type { Edition } from '../edition';
import { titleKey } from '../titles';
import { summaryOf, summaryText } from './summary';

const EVENTS_A_DAY = 8;
const SHORTEST_FEATURED_LEAD = 200;
const YEAR = { en: /(?<=\b[Ii]n )(1\d|20)\d\d\b/, tr: /\b(1\d|20)\d\d(?= yılında|['’][dt][ae]\b)/ };

/** `day` is `MM/DD`. */
type DailyFeed = (year: string, day: string) => Json;

/** Picks by date among the pages that the edition starts with, so a day's picks never change. */
export function createDailyFeed({ lang, pages }: Edition): DailyFeed {
  const worthy = pages().filter(
    (page) => !page.disambiguation && page.lead.length >= SHORTEST_FEATURED_LEAD,
  );

  // In a feed, `title` has underscores and the readable title has a field of its own.
  const inFeed = (page: Page): Json => ({
    ...summaryOf(lang, page),
    title: titleKey(page.title),
    normalizedtitle: page.title,
  });

  // An event is a sentence of a lead that names a year. Its day is made up.
  function events(day: string): Json[] {
    const dated = worthy.filter((page) => YEAR[lang].test(summaryText(page)));
    return shuffled(dated, seededRandom(day))
      .slice(0, EVENTS_A_DAY)
      .flatMap((page) => {
        const text = sentencesOf(summaryText(page), lang).find((sentence) =>
          YEAR[lang].test(sentence),
        );
        return text
          ? { text, pages: [inFeed(page)], year: Number(YEAR[lang].exec(text)?.[0]) }
          : [];
      })
      .sort((a, b) => b.year - a.year);
  }

  function featured(year: string, day: string): Json {
    const illustrated = worthy.filter((page) => page.picture?.free && page.topics.length > 0);
    const [page] = shuffled(illustrated, seededRandom(`${year}/${day}`));
    return { tfa: page && inFeed(page), onthisday: events(day) };
  }

  return featured;
}
