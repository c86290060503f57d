import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';

const OPENING_LENGTH = 500;

interface Tally<Value> {
  value: Value;
  votes: number;
}

/** What the words of a card's opening stand for, the most frequent first. Its hook counts twice. */
export function votesOf<Value>(
  { description, hook, lead, lang }: CardText,
  valueOf: (word: string) => Value | undefined,
): Tally<Value>[] {
  const text = `${description ?? ''} ${hook} ${lead.slice(0, OPENING_LENGTH)}`;
  const counts = new Map<Value, number>();

  for (const word of QUIZ_RULES[lang].grammar.lowerCase(text).split(/[\s,.;:'’()-]+/)) {
    const value = valueOf(word);
    if (value !== undefined) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return Array.from(counts, ([value, votes]) => ({ value, votes })).sort(
    (a, b) => b.votes - a.votes,
  );
}
