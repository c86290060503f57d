import type { CardText } from '../../model/card';
import { foldedTextOf, mentions, rootsOf } from '../clues';
import { WRONG_COUNT } from '../question';
import { overlap } from '../subjects/profile';
import { titleSpans } from '../title/mask';

const LENGTH_RATIO = 2;

/** The roots of the words of a card's title that a phrase repeats. */
function echoesIn(phrase: string, { title, lang }: CardText): string[] {
  return titleSpans(phrase, title.replace(/[()]/g, ''), lang).flatMap(({ start, end }) =>
    rootsOf(phrase.slice(start, end), lang),
  );
}

/** The first three phrases of other cards that are surely wrong, and no easier to spot than `right`. */
export function wrongPhrases(
  right: string,
  card: CardText,
  others: readonly CardText[],
  phrasesOf: (other: CardText) => string[],
): string[] | null {
  const echoes = echoesIn(right, card);
  const rightRoots = rootsOf(right, card.lang);
  const wrong: string[] = [];
  let said = foldedTextOf(card);

  function isFair(phrase: string): boolean {
    const lengths = [phrase.length, right.length];
    if (Math.max(...lengths) > LENGTH_RATIO * Math.min(...lengths)) return false;

    // A word of the title may be in the right option only if it is in every one.
    const roots = rootsOf(phrase, card.lang);
    if (!echoes.every((root) => roots.includes(root))) return false;

    // One that adds little to what the article says may be true of it too.
    const unsaid = roots.filter((root) => !mentions(said, root));
    return unsaid.length > roots.length / 2 && !rightRoots.every((root) => roots.includes(root));
  }

  for (const other of others) {
    const phrase = phrasesOf(other).find(isFair);
    if (phrase === undefined || overlap(card, other)) continue;

    said += ` ${rootsOf(phrase, card.lang).join(' ')}`;
    if (wrong.push(phrase) === WRONG_COUNT) return wrong;
  }
  return null;
}
