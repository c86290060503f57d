import { pickDate, type Origin } from '@learning-feed/core/feed/pooled';
import { calendarDateSchema, type CalendarDate } from '@learning-feed/core/model/calendar';
import type { Candidate } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { classify } from '@learning-feed/core/model/topic';
import { isFit } from '@learning-feed/core/text/fit';
import type { DailyPicks } from '../../../wikipedia/contentSource';
import type { FeedNeeds } from '../feedNeeds';
import type { Intake } from './intake';
import type { Pools } from './pools';

interface Needs extends FeedNeeds {
  pools: Pools;
  intake: Intake;
  onDailyPicks(): void;
}

interface DailyCard {
  candidate: Candidate;
  origin: Origin;
}

const format = { owner: 'device', version: 1, schema: calendarDateSchema } as const;

/** Returns what fetches a language's picks of the day: once a day, or once a launch while it fails. */
export function createDaily(needs: Needs): (lang: Language) => Promise<void> {
  const { storage, wikipedia, device, lifetime, pools, intake } = needs;
  const ask = { signal: lifetime };
  const tried = new Set<string>();

  function choose({ featured, events }: DailyPicks, date: CalendarDate): DailyCard[] {
    const chosen: DailyCard[] = [];
    if (featured && intake.isWelcome(featured)) {
      chosen.push({ candidate: featured, origin: { kind: 'featured', date } });
    }

    // An event's sentence goes on the card, so that must be fit too.
    const usable = events.filter(
      ({ candidate, text }) =>
        candidate.card.id !== featured?.card.id &&
        intake.isWelcome(candidate) &&
        isFit({ ...candidate, card: { ...candidate.card, lead: text } }),
    );

    const event = usable.find(({ candidate }) => candidate.card.imageUrl) ?? usable[0];
    if (event) {
      const { candidate, year, text } = event;
      chosen.push({ candidate, origin: { kind: 'onThisDay', date, year, text } });
    }
    return chosen;
  }

  async function classified({ candidate, origin }: DailyCard): Promise<DailyCard> {
    const { card } = candidate;
    const scores = await wikipedia.topics(card.lang, card.pageId, ask).catch(() => []);
    return { origin, candidate: { ...candidate, card: { ...card, ...classify(scores) } } };
  }

  return async (lang) => {
    const { today } = device.getState();
    if (tried.has(`${lang}/${today}`)) return;
    tried.add(`${lang}/${today}`);

    const fetchedOn = storage.record(`dailyPicks/${lang}`, format);
    if (fetchedOn.read() === today) return;

    // Ordinary surprises keep the slots, so a failure is nothing that the reader needs to hear of.
    const picks = await wikipedia.daily(lang, today, ask).catch(() => null);
    const cards = picks && (await Promise.all(choose(picks, today).map(classified)));
    if (!cards || lifetime.aborted) return;

    for (const { card } of pools.all(lang).filter(pickDate)) pools.remove(card);
    for (const { candidate, origin } of cards) intake.admit([candidate], origin);
    fetchedOn.write(today);
    needs.onDailyPicks();
  };
}
