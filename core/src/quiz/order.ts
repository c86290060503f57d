import { LAST_RESORT } from './gaps/gap';
import { partsOfKey } from './question';
import { TITLE_WORTH, type Way } from './ways';

/** What a way loses of its worth for each likeness to the questions before it. */
const LOSS = {
  sameKind: 0.2,
  sameSentence: 0.3,
  sameWay: 0.3,
  eachEarlierTitle: 0.12,
  titleAfterTitle: -1.5 * LAST_RESORT,
};

/** The fact first, until it has been asked. Then the best way that is least like those before. */
export function inOrder(ways: readonly Way[], asked: readonly string[]): Way[] {
  const before = asked.map(partsOfKey);
  const titles = before.filter(({ kind }) => kind === 'title').length;

  function rankOf({ key, kind, worth, isFact }: Way): number {
    const { sentence } = partsOfKey(key);
    const ofSentence = before.filter((earlier) => earlier.sentence === sentence);

    // A fact that was shown whole, to ask for its title, still has its best gap to be asked.
    const isGood = worth > TITLE_WORTH.sentence;
    const isFresh = ofSentence.every((earlier) => earlier.kind === 'title' && isGood);
    if (isFact && isFresh && worth > 0) return 1 + worth;

    // Of two ways that have both been asked, the one asked longer ago comes first.
    const recency = (asked.lastIndexOf(key) + 1) / (asked.length + 1);
    const isTitle = kind === 'title';

    return (
      worth -
      (before.at(-1)?.kind === kind ? LOSS[isTitle ? 'titleAfterTitle' : 'sameKind'] : 0) -
      (isTitle ? titles * LOSS.eachEarlierTitle : 0) -
      (ofSentence.length > 0 ? LOSS.sameSentence : 0) -
      (recency > 0 ? LOSS.sameWay * (1 + recency) : 0)
    );
  }

  return ways
    .map((way) => ({ way, rank: rankOf(way) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ way }) => way);
}
