import type { EditorsPick } from '@learning-feed/core/feed/pooled';
import { isFit } from '@learning-feed/core/text/fit';
import { isGrim } from '@learning-feed/core/text/grim';
import { inTurns } from '../../../../platform/inTurns';
import type { Ask } from '../../../../wikipedia/contentSource';
import { filedUnder, hasCategory, type Found } from '../intake';
import { archiveList, dailyList, type PickList } from './mainPage';
import { MOST_BLANKS, type CardSource, type SourceNeeds } from './source';

/** Wikimedia keeps a daily reply for five minutes, so asking sooner would bring the same one. */
const RETRY_MS = { failed: 5 * 60_000, lacking: 60 * 60_000 };

const isEvent = ({ origin }: Found): boolean => origin?.kind === 'onThisDay';

/**
 * The featured article, an event of the day and "Did you know" lines. They are one source so that
 * they share the requests for their categories and pictures. Ordinary surprises can take their
 * slots, so a failure is nothing that the reader needs to hear of.
 */
export function editorsPicks(needs: SourceNeeds): CardSource {
  const { lang, wikipedia, intake, device } = needs;
  const { clock } = needs.services;
  const daily = dailyList(needs);
  const archive = archiveList(needs);
  const notBefore = new Map<PickList, number>();
  let blanks = 0;

  async function cardsOf(picks: readonly EditorsPick[], ask: Ask): Promise<Found[]> {
    if (picks.length === 0) return [];
    const found = await wikipedia.byTitles(
      lang,
      picks.map(({ title }) => title),
      ask,
    );

    const cards = await inTurns(picks, clock, ({ title, origin }) => {
      const item = found.find(
        ({ card, aliases }) => card.title === title || aliases?.includes(title),
      );
      const isWelcome = item && isFit(item) && (origin.kind === 'featured' || !isGrim(item.card));
      return isWelcome ? [{ ...item, origin }] : [];
    });
    return cards.flat();
  }

  async function admit(found: readonly Found[], ask: Ask): Promise<number> {
    const event = found.find(isEvent);
    const filed = await intake.categorise(
      found.filter((item) => item === event || !isEvent(item)),
      ask,
    );

    // Whatever its article is about, an event is history.
    const withEvent = filed.map((item) =>
      isEvent(item) && !hasCategory(item) ? filedUnder('history', item) : item,
    );
    return intake.admit(withEvent.filter(hasCategory), ask);
  }

  return (want) => {
    if (want.kind !== 'picks') return null;

    const { today } = device.getState();
    const due = (want.lacksLines && blanks < MOST_BLANKS ? [daily, archive] : [daily]).filter(
      (list) => list.hasMore(today) && clock.now() >= (notBefore.get(list) ?? -Infinity),
    );
    if (due.length === 0) return null;

    return async (ask) => {
      for (const list of due) notBefore.set(list, clock.now() + RETRY_MS.failed);

      const replies = await Promise.allSettled(
        due.map(async (list) => {
          const { picks, done } = await list.next(today, ask);
          return { list, done, found: await cardsOf(picks, ask) };
        }),
      );
      const fetched = replies.flatMap((reply) => (reply.status === 'fulfilled' ? reply.value : []));

      const gained = await admit(
        fetched.flatMap(({ found }) => found),
        ask,
      );
      for (const { list, done } of fetched) {
        done();
        if (list === archive) blanks = gained > 0 ? 0 : blanks + 1;
        notBefore.set(list, clock.now() + (list === daily ? RETRY_MS.lacking : 0));
      }
      needs.onDailyPicks();
    };
  };
}
