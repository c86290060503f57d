import type { Origin } from '@learning-feed/core/feed/pooled';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import { isFit } from '@learning-feed/core/text/fit';
import type { DailyPicks } from '../../../wikipedia/contentSource';
import type { Marks } from '../marks';
import type { ProfileStore } from '../profileStore';
import type { Pools } from './pools';

/** The one way into the pools: only what is fit, and new to the reader, gets in. */
export interface Intake {
  /** Returns how many cards the pools gained. */
  fetched(candidates: readonly Candidate[]): number;
  related(from: Card, candidates: readonly Candidate[]): void;
  daily(picks: DailyPicks, date: CalendarDate): void;
}

export function createIntake({
  pools,
  marks,
  profile,
}: {
  pools: Pools;
  marks: Marks;
  profile: ProfileStore;
}): Intake {
  function isWelcome(candidate: Candidate): boolean {
    const { card } = candidate;
    const isKnown = marks.has('seen', card) || profile.getState().mutedTitles.includes(card.title);
    return !isKnown && isFit(candidate);
  }

  function admit(candidates: readonly Candidate[], origin: Origin | null): number {
    return pools.add(
      candidates.filter(isWelcome).map(({ card, bytes }) => ({ card, bytes, origin })),
    );
  }

  return {
    fetched: (candidates) => admit(candidates, null),

    related({ title, category }, candidates) {
      // The weights pick every slot's category, so a card without one could never be drawn.
      const filed = candidates
        .map(({ card, ...rest }) => ({
          ...rest,
          card: { ...card, category: card.category ?? category },
        }))
        .filter(({ card }) => card.category !== null && card.title !== title);
      admit(filed, { kind: 'related', title });
    },

    daily({ featured, events }, date) {
      if (featured) admit([featured], { kind: 'featured', date });

      // The event's own sentence goes on the card, so it has to be fit as well.
      const choices = events.flatMap(({ year, text, candidates: [candidate] }) =>
        candidate &&
        candidate.card.id !== featured?.card.id &&
        isWelcome(candidate) &&
        isFit({ ...candidate, card: { ...candidate.card, lead: text } })
          ? { candidate, year, text }
          : [],
      );
      const event = choices.find(({ candidate }) => candidate.card.imageUrl) ?? choices[0];
      if (event)
        admit([event.candidate], { kind: 'onThisDay', date, year: event.year, text: event.text });
    },
  };
}
