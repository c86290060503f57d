import type { Candidate, Card } from '@learning-feed/core/model/card';
import { hasCategory, type Intake } from '../intake';
import type { Fetch } from './source';

/** How famous the articles like one that was read are taken to be, for want of a rank. */
const FAME = 0.5;

/** Those that share the read article's category are taken to share its topic, and so its liking. */
export function relatedCards(intake: Intake, read: Card, listed: readonly Candidate[]): Fetch {
  const origin = { kind: 'related', title: read.title } as const;
  const found = listed.map((item) => ({ ...item, origin, fame: FAME }));

  return async (ask) => {
    const filed = (await intake.categorise(found, ask)).map((item) =>
      item.card.category === read.category ? { ...item, likelyTopic: read.topic } : item,
    );
    // A subject outside the six categories, such as economics, has only such cards near it.
    await intake.admit(read.category ? filed.filter(hasCategory) : filed, ask);
  };
}
