import { archiveOf, partsOf } from '@learning-feed/core/feed/didYouKnow';
import type { EditorsPick } from '@learning-feed/core/feed/pooled';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import { isFit } from '@learning-feed/core/text/fit';
import { isGrim } from '@learning-feed/core/text/grim';
import { inTurns } from '../../../../platform/inTurns';
import { FULL_REPLY, type Ask } from '../../../../wikipedia/contentSource';
import { filedUnder, hasCategory, type Found } from '../intake';
import { createTries, type CardSource, type SourceNeeds } from './source';

/** Wikimedia keeps a daily reply for five minutes, so asking sooner would bring the same one. */
const RETRY_MS = { failed: 5 * 60_000, lacking: 60 * 60_000 };
const DAILY_PARTS = ['featured', 'onThisDay', 'didYouKnow'] as const;
/** An event's article may prove unfit, so the next best are fetched with it. */
const MOST_OF_PART = { featured: 1, onThisDay: 3, didYouKnow: 16 };

/** Up to twenty picks, and what to call once their cards are in the pools. */
type Picks = [picks: readonly EditorsPick[], done: (gained: number) => void];

const isEvent = ({ origin }: Found): boolean => origin?.kind === 'onThisDay';

/**
 * The featured article, an event of the day and "Did you know" lines. They are one source so that
 * they share the requests for their categories and pictures.
 */
export function editorsPicks(needs: SourceNeeds): CardSource {
  const { lang, wikipedia, intake, cursors, device } = needs;
  const { clock } = needs.services;
  const notBefore = new Map<unknown, number>();
  const tries = createTries();
  let lines: EditorsPick[] | undefined;

  const lacking = (today: CalendarDate): (typeof DAILY_PARTS)[number][] =>
    DAILY_PARTS.filter((part) => !cursors.get(`${lang}/${part}`, today));

  /** Each part is taken once a day, and one that a reply lacks is asked for again. */
  async function daily(today: CalendarDate, ask: Ask): Promise<Picks> {
    const sent = { ...(await wikipedia.daily(lang, today, ask)) };
    if (sent.onThisDay.length === 0 && lacking(today).includes('onThisDay')) {
      sent.onThisDay = await wikipedia.onThisDay(lang, today, ask).catch(() => []);
    }

    const parts = lacking(today).filter((part) => sent[part].length > 0);
    const done = (): void => {
      for (const part of parts) cursors.set(`${lang}/${part}`, 1, today);
      notBefore.set(daily, clock.now() + RETRY_MS.lacking);
    };
    return [parts.flatMap((part) => sent[part].slice(0, MOST_OF_PART[part])), done];
  }

  async function archived(today: CalendarDate, ask: Ask): Promise<Picks> {
    lines ??= await wikipedia.didYouKnow(lang, archiveOf(lang, today), ask);
    const parts = partsOf(lines, FULL_REPLY, lang, today);
    const taken = cursors.get(`${lang}/archive`, today) ?? 0;

    const done = (gained: number): void => {
      cursors.set(`${lang}/archive`, taken + 1, today);
      tries.note(today, gained, taken + 1 >= parts.length);
      notBefore.delete(archived);
    };
    return [parts[taken] ?? [], done];
  }

  async function cardsOf(picks: readonly EditorsPick[], ask: Ask): Promise<Found[]> {
    const titles = picks.map(({ title }) => title);
    const found = titles.length > 0 ? await wikipedia.byTitles(lang, titles, ask) : [];

    const cards = await inTurns(picks, clock, ({ title, origin }) => {
      const item = found.find(({ card, aliases = [] }) => [card.title, ...aliases].includes(title));
      const isWelcome = item && isFit(item) && (origin.kind === 'featured' || !isGrim(item.card));
      return isWelcome ? { ...item, origin } : [];
    });
    return cards.flat().filter((item, at, all) => !isEvent(item) || at === all.findIndex(isEvent));
  }

  return (want) => {
    if (want.kind !== 'picks') return null;

    const { today } = device.getState();
    const due = [
      ...(lacking(today).length > 0 ? [daily] : []),
      ...(want.lacksLines && tries.areLeft(today) ? [archived] : []),
    ].filter((list) => clock.now() >= (notBefore.get(list) ?? -Infinity));
    if (due.length === 0) return null;

    return async (ask) => {
      for (const list of due) notBefore.set(list, clock.now() + RETRY_MS.failed);

      const replies = await Promise.allSettled(
        due.map(async (list) => {
          const [picks, done] = await list(today, ask);
          return { found: await cardsOf(picks, ask), done };
        }),
      );
      const fetched = replies.flatMap((reply) => (reply.status === 'fulfilled' ? reply.value : []));
      const found = fetched.flatMap((list) => list.found);

      // Whatever its article is about, an event is history.
      const filed = (await intake.categorise(found, ask)).map((item) =>
        isEvent(item) && !hasCategory(item) ? filedUnder('history', item) : item,
      );
      const gained = await intake.admit(filed.filter(hasCategory), ask);
      for (const { done } of fetched) done(gained);
      needs.onDailyPicks();
    };
  };
}
