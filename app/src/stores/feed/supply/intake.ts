import type { Origin } from '@learning-feed/core/feed/pooled';
import type { Candidate, Card } from '@learning-feed/core/model/card';
import { isFit } from '@learning-feed/core/text/fit';
import type { Marks } from '../../profile/marks';
import type { ProfileStore } from '../../profile/profileStore';
import type { Pools } from './pools';

/** The one way into the pools: only what is fit, and new to the reader, gets in. */
export interface Intake {
  isWelcome(candidate: Candidate): boolean;
  /** Returns how many cards the pools gained. */
  admit(candidates: readonly Candidate[], origin: Origin | null): number;
  admitRelated(from: Card, candidates: readonly Candidate[]): void;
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
    isWelcome,
    admit,

    admitRelated(from, candidates) {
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
  };
}
