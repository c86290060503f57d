import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';

const OPENING_LENGTH = 600;

/** A shorter word counts only where it stands whole: "art" is not in "artery". */
const SHORTEST_STEM = 5;

function entryFor<Value>(word: string, index: ReadonlyMap<string, Value>): Value | undefined {
  let value = index.get(word);
  for (let end = word.length - 1; value === undefined && end >= SHORTEST_STEM; end -= 1) {
    value = index.get(word.slice(0, end));
  }
  return value;
}

/** What the words of a lead's opening stand for in an index, the most frequent first. */
export function mostNamed<Value>(card: CardText, index: ReadonlyMap<string, Value>): Value[] {
  const text = `${card.description ?? ''} ${card.lead.slice(0, OPENING_LENGTH)}`;
  const votes = new Map<Value, number>();

  for (const word of RULES[card.lang].quiz.grammar.lowerCase(text).split(/[\s,.;:'’()-]+/)) {
    const value = entryFor(word, index);
    if (value !== undefined) votes.set(value, (votes.get(value) ?? 0) + 1);
  }
  return [...votes].sort(([, a], [, b]) => b - a).map(([value]) => value);
}
