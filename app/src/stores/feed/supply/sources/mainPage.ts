import type { EditorsPick } from '@learning-feed/core/feed/pooled';
import { RULES } from '@learning-feed/core/language/languages';
import { DAY_MS, type CalendarDate } from '@learning-feed/core/model/calendar';
import { FULL_REPLY, type Ask } from '../../../../wikipedia/contentSource';
import type { SourceNeeds } from './source';

const DAILY_PARTS = ['featured', 'onThisDay', 'didYouKnow'] as const;
/** An event's article may prove unfit, so the next best are fetched with it. */
const MOST_OF_PART = { featured: 1, onThisDay: 3, didYouKnow: 16 };
const ARCHIVES_A_DAY = 3;

/** A list of articles that have been on Wikipedia's main page. */
export interface PickList {
  hasMore(today: CalendarDate): boolean;
  /** The next of them, twenty at most. `done` moves on, once their cards are in the pools. */
  next(today: CalendarDate, ask: Ask): Promise<{ picks: EditorsPick[]; done(): void }>;
}

/** Today's. Each part is taken once a day, and one that a reply lacks is asked for again. */
export function dailyList({ lang, wikipedia, cursors }: SourceNeeds): PickList {
  const lacking = (today: CalendarDate): (typeof DAILY_PARTS)[number][] =>
    DAILY_PARTS.filter((part) => cursors.get(`${lang}/${part}`, today) === 0);

  return {
    hasMore: (today) => lacking(today).length > 0,

    async next(today, ask) {
      const daily = { ...(await wikipedia.daily(lang, today, ask)) };
      if (daily.onThisDay.length === 0 && lacking(today).includes('onThisDay')) {
        daily.onThisDay = await wikipedia.onThisDay(lang, today, ask).catch(() => []);
      }

      const parts = lacking(today).filter((part) => daily[part].length > 0);
      return {
        picks: parts.flatMap((part) => daily[part].slice(0, MOST_OF_PART[part])),
        done: () => parts.forEach((part) => cursors.set(`${lang}/${part}`, 1, today)),
      };
    },
  };
}

/** Old "Did you know" lines. The date says where to begin, so all devices ask for the same ones. */
export function archiveList({ lang, wikipedia, cursors }: SourceNeeds): PickList {
  const archives = RULES[lang].sources.archives();
  const cursor = { archives: `${lang}/archives`, parts: `${lang}/archiveParts` };
  let open: { at: number; lines: EditorsPick[] } | undefined;

  return {
    hasMore: (today) =>
      cursors.get(cursor.archives, today) < Math.min(ARCHIVES_A_DAY, archives.length),

    async next(today, ask) {
      const day = Date.parse(today) / DAY_MS;
      const finished = cursors.get(cursor.archives, today);
      const taken = cursors.get(cursor.parts, today);

      const at = (day + finished) % archives.length;
      const archive = archives[at];
      if (open?.at !== at) {
        open = { at, lines: archive ? await wikipedia.didYouKnow(lang, archive, ask) : [] };
      }

      const parts = Math.ceil(open.lines.length / FULL_REPLY);
      const part = (Math.floor(day / archives.length) + taken) % parts;
      const isLast = taken + 1 >= parts;

      return {
        picks: open.lines.filter((_, line) => line % parts === part),
        done() {
          cursors.set(cursor.parts, isLast ? 0 : taken + 1, today);
          if (isLast) cursors.set(cursor.archives, finished + 1, today);
        },
      };
    },
  };
}
