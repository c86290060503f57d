import { partsOfKey } from './question';
import type { Way } from './ways';
import { WORTH } from './worth';

/** What a way loses of its worth for each likeness to the questions before it. */
const LOSS = { sameKind: 0.2, sameSentence: 0.15, sameWay: 0.45, titleAfterTitle: 0.9 };

/** The fact first, until it has been asked. Then the best way that is least like those before. */
export function inOrder(ways: readonly Way[], asked: readonly string[]): Way[] {
  const before = asked.map(partsOfKey);

  function rankOf({ key, kind, worth, isFact }: Way): number {
    const { sentence } = partsOfKey(key);
    const ofSentence = before.filter((earlier) => earlier.sentence === sentence);

    // A fact that was shown whole, to ask for its title, still has its best gap to be asked.
    const isFresh = ofSentence.every((earlier) => earlier.kind === 'title' && kind !== 'title');
    if (isFact && isFresh && worth > WORTH.slight) return 1 + worth;

    // Of two ways that have both been asked, the one asked longer ago comes first.
    const recency = (asked.lastIndexOf(key) + 1) / (asked.length + 1);

    return (
      worth -
      (before.at(-1)?.kind === kind ? LOSS[kind === 'title' ? 'titleAfterTitle' : 'sameKind'] : 0) -
      (ofSentence.length > 0 ? LOSS.sameSentence : 0) -
      (recency > 0 ? LOSS.sameWay * (1 + recency) : 0)
    );
  }

  return ways
    .map((way) => ({ way, rank: rankOf(way) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ way }) => way);
}
