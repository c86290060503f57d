import { dayOf, type Origin } from '@learning-feed/core/feed/pooled';
import type { CalendarDate } from '@learning-feed/core/model/calendar';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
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
  /** Replaces the picks of earlier days. */
  daily(lang: Language, date: CalendarDate, picks: DailyPicks): void;
}

interface Needs {
  pools: Pools;
  marks: Marks;
  profile: ProfileStore;
}

export function createIntake({ pools, marks, profile }: Needs): Intake {
  function isWelcome(candidate: Candidate): boolean {
    const { card } = candidate;
    const isKnown =
      marks.has('seen', card) ||
      marks.has('read', card) ||
      profile.getState().mutedTitles.includes(card.title);
    return !isKnown && isFit(candidate);
  }

  function admit(candidates: readonly Candidate[], origin: Origin | null): number {
    return pools.add(
      candidates.filter(isWelcome).map(({ card, bytes }) => ({ card, bytes, origin })),
    );
  }

  return {
    fetched: (candidates) => admit(candidates, null),

    related(from, candidates) {
      const { title, category } = from;
      marks.add('read', from);
      pools.remove(from);

      // The weights pick every slot's category, so a card without one could never be drawn.
      const filed = candidates
        .map(({ card, ...rest }) => ({
          ...rest,
          card: { ...card, category: card.category ?? category },
        }))
        .filter(({ card }) => card.category !== null);
      admit(filed, { kind: 'related', title });
    },

    daily(lang, date, { featured, events }) {
      for (const pooled of pools.all(lang)) {
        if (dayOf(pooled) !== null) pools.remove(pooled.card);
      }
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
