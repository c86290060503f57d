import type { Field } from '../../language/quizRules';
import type { CardText } from '../../model/card';
import { familyOf } from '../../model/kind';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import { kindOf } from './kindOf';
import { votesOf } from './votes';

/** A shorter word counts only where it stands whole: "art" is not in "artery". */
const SHORTEST_STEM = 5;

/** By how many votes a field must lead the next to be beyond doubt. */
const SURE_LEAD = 3;

function fieldOfWord(word: string, lang: Language): Field | undefined {
  const { fieldOfStem } = lexiconOf(lang);
  let field = fieldOfStem.get(word);

  for (let end = word.length - 1; field === undefined && end >= SHORTEST_STEM; end -= 1) {
    field = fieldOfStem.get(word.slice(0, end));
  }
  return field;
}

const fieldsOf = memoized((card: CardText) =>
  familyOf(kindOf(card)) === 'ideas' ? votesOf(card, (word) => fieldOfWord(word, card.lang)) : [],
);

/** The field of an idea, which tells more than whether it is a theory or a method. */
export const fieldOf = (card: CardText): Field | undefined => fieldsOf(card)[0]?.value;

export function isSurelyOf(field: Field | undefined, card: CardText): boolean {
  const [first, second] = fieldsOf(card);
  return (
    first !== undefined && first.value === field && first.votes - (second?.votes ?? 0) >= SURE_LEAD
  );
}
