import { shuffled } from '@learning-feed/core/model/random';
import { sentencesOf } from '@learning-feed/core/text/sentences';
import { escapeText } from 'entities';
import { seededRandom } from '../../core/test/random';
import type { Json } from './action/apiCall';
import type { Content, DayEvent, Line, WikiPage } from './content';
import type { Edition } from './edition';
import { summaryOf, summaryText } from './rest/summary';
import { titleKey } from './titles';

const EVENTS_A_DAY = 8;
const LINES_A_DAY = { en: 8, tr: 1 };
const SHORTEST_FEATURED_LEAD = 200;
const YEAR = { en: /(?<=\b[Ii]n )(1\d|20)\d\d\b/, tr: /\b(1\d|20)\d\d(?= yılında|['’][dt][ae]\b)/ };
const ARCHIVE = {
  en: /^Wikipedia:Did you know archive\/20\d\d\/[A-Z][a-z]+$/,
  tr: /^Vikipedi:Biliyor muydunuz\?\/Arşiv\/(2010-2019|Ekim 2010 öncesi)$/,
};

/** What an edition's editors chose. A `day` is `MM/DD`. */
export interface MainPage {
  featured(year: string, day: string): Json;
  events(day: string): Json[];
  /** The HTML of an archive of "Did you know" lines, or null if there is no such page. */
  archive(title: string): string | null;
}

/** Picks by date among the pages that the edition starts with, so a day's picks never change. */
export function createMainPage(edition: Edition, content: Content): MainPage {
  const { lang } = edition;
  const written = new Map<string, Line[]>();
  const worthy = edition
    .pages()
    .filter((page) => !page.disambiguation && page.lead.length >= SHORTEST_FEATURED_LEAD);

  // In a feed, `title` has underscores and the readable title has a field of its own.
  const inFeed = (page: WikiPage): Json => ({
    ...summaryOf(lang, page),
    title: titleKey(page.title),
    normalizedtitle: page.title,
  });

  function linesOf(name: string): Line[] {
    const lines = written.get(name) ?? content.lines(lang, (count) => edition.drawable([], count));
    written.set(name, lines);
    return lines;
  }

  /** Such an event is a sentence of a lead that names a year. */
  function madeUpEvents(day: string): DayEvent[] {
    const dated = worthy.filter((page) => YEAR[lang].test(summaryText(page)));

    return shuffled(dated, seededRandom(day))
      .slice(0, EVENTS_A_DAY)
      .flatMap((page) => {
        const text = sentencesOf(summaryText(page), lang).find((said) => YEAR[lang].test(said));
        return text ? { text, titles: [page.title], year: Number(YEAR[lang].exec(text)?.[0]) } : [];
      });
  }

  function events(day: string): Json[] {
    const known = content.events?.(lang, day) ?? [];

    return (known.length > 0 ? known : madeUpEvents(day))
      .toSorted((a, b) => b.year - a.year)
      .map(({ titles, ...event }) => ({
        ...event,
        pages: titles.flatMap((title) => edition.byTitle(title) ?? []).map(inFeed),
      }));
  }

  return {
    events,

    featured(year, day) {
      const random = seededRandom(`${year}/${day}`);
      const illustrated = worthy.filter((page) => page.picture?.free && page.topics.length > 0);
      const [page] = shuffled(illustrated, random);
      const dyk = shuffled(linesOf(day), random)
        .slice(0, LINES_A_DAY[lang])
        .map(({ html }) => ({
          html: html.replaceAll('href="./', `href="https://${lang}.wikipedia.org/wiki/`),
        }));

      return { tfa: page && inFeed(page), onthisday: events(day), dyk };
    },

    archive(title) {
      if (!ARCHIVE[lang].test(title)) return null;

      const items = linesOf(title).map(
        ({ heading, html }) =>
          `<div class="mw-heading mw-heading3"><h3>${escapeText(heading)}</h3></div>\n` +
          `<ul><li>${html.replaceAll('href="./', 'href="/wiki/')}</li></ul>`,
      );
      return `<div class="mw-parser-output">${items.join('\n')}</div>`;
    },
  };
}
