import { createArticleParser } from '@learning-feed/core/article/parse';
import { lineReader } from '@learning-feed/core/feed/didYouKnow';
import { ratedEvent } from '@learning-feed/core/feed/onThisDay';
import type { EditorsPick } from '@learning-feed/core/feed/pooled';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import { inTurns, nextTurn, TURN_MS } from '../platform/inTurns';
import type { Clock } from '../platform/services';
import { pageSchema } from './cards';
import type { DailyPicks } from './contentSource';
import { maybe, readJson, wellFormed } from './replies';

const JOKE_DAY = '-04-01';

const { title } = pageSchema.entries;
/** A day has up to a hundred events, so they are checked one at a time. */
const events = v.fallback(v.array(v.unknown()), []);

const eventSchema = v.object({
  year: v.pipe(v.number(), v.integer()),
  text: v.string(),
  pages: wellFormed(
    v.pipe(
      v.object({ title, extract: v.optional(v.string(), ''), thumbnail: maybe(v.object({})) }),
      v.transform((page) => ({ ...page, hasPicture: page.thumbnail !== undefined })),
    ),
  ),
});

const dailySchema = v.object({
  tfa: maybe(v.object({ title })),
  onthisday: events,
  dyk: v.fallback(wellFormed(v.object({ html: v.string() })), []),
});

const archiveSchema = v.object({ parse: v.object({ title, text: v.string() }) });

interface PickReaders {
  daily(text: string, date: CalendarDate): Promise<DailyPicks>;
  events(text: string, date: CalendarDate): Promise<EditorsPick[]>;
  archive(text: string, year: string): Promise<EditorsPick[]>;
}

/** Reads what Wikipedia's editors chose for an edition's main page. */
export function pickReaders(lang: Language, clock: Clock): PickReaders {
  async function linesOf(html: string, year: string, page: string | null): Promise<EditorsPick[]> {
    const parser = createArticleParser(html, { lang, title: page ?? '' });

    for (;;) {
      await nextTurn();
      const state = parser.step(clock.now, TURN_MS);
      if (state.status === 'refused') return [];
      if (state.status === 'parsing') continue;

      await nextTurn();
      return (await inTurns(state.article.blocks, clock, lineReader(lang, { year, page }))).flat();
    }
  }

  async function bestFirst(sent: unknown[], date: CalendarDate): Promise<EditorsPick[]> {
    const rated = await inTurns(sent, clock, (entry) => {
      const event = v.safeParse(eventSchema, entry);
      return event.success ? ratedEvent(event.output, date) : [];
    });
    return rated.flat().sort((a, b) => b.rating - a.rating);
  }

  return {
    async daily(text, date) {
      const { tfa, onthisday, dyk } = readJson(dailySchema, text);
      // These links are absolute, which in an article would mean that they lead out of it.
      const items = dyk.map(
        ({ html }) => `<li>${html.replace(/href="https:\/\/\w+\.wikipedia\.org/g, 'href="')}</li>`,
      );
      const lines = await linesOf(`<ul>${items.join('')}</ul>`, date.slice(0, 4), null);

      return {
        featured: tfa ? [{ title: tfa.title, origin: { kind: 'featured', date } }] : [],
        onThisDay: await bestFirst(onthisday, date),
        didYouKnow: date.endsWith(JOKE_DAY) ? [] : lines,
      };
    },

    events: (text, date) => bestFirst(readJson(v.object({ events }), text).events, date),

    archive(text, year) {
      const { parse } = readJson(archiveSchema, text);
      return linesOf(parse.text, year, parse.title);
    },
  };
}
