import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import type { Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';

const OPENING_LENGTH = 500;

/** A shorter word counts only where it stands whole: "art" is not in "artery". */
const SHORTEST_STEM = 5;

/** By how many votes a field must lead the next to be beyond doubt. */
const SURE_LEAD = 3;

/** The kinds whose nouns have other senses, with the fields that bear them out. */
const BORNE_OUT_BY: Partial<Record<Kind, string>> = {
  organ: 'cells biology medicine',
  disease: 'medicine mind cells biology',
  taxon: 'biology cells',
  series: 'media literature',
  character: 'literature media leisure religion',
  genre: 'music art literature media',
  instrument: 'music',
  device: 'media technology computing physics astronomy',
  software: 'computing',
  material: 'chemistry earth technology',
  unit: 'physics mathematics computing',
  maths: 'mathematics statistics physics machineLearning',
  belief: 'religion philosophy politics economics society',
};

function fieldOfWord(word: string, lang: Language): string | undefined {
  const { fieldOfStem } = lexiconOf(lang);
  let field = fieldOfStem.get(word);

  for (let end = word.length - 1; field === undefined && end >= SHORTEST_STEM; end -= 1) {
    field = fieldOfStem.get(word.slice(0, end));
  }
  return field;
}

/** The fields of the words of a card's opening, the most frequent first. Its hook counts twice. */
const fieldsOf = memoized(({ description, hook, lead, lang }: CardText) => {
  const text = `${description ?? ''} ${hook} ${lead.slice(0, OPENING_LENGTH)}`;
  const counts = new Map<string, number>();

  for (const word of QUIZ_RULES[lang].grammar.lowerCase(text).split(/[\s,.;:'’()-]+/)) {
    const field = fieldOfWord(word, lang);
    if (field) counts.set(field, (counts.get(field) ?? 0) + 1);
  }
  return Array.from(counts, ([field, votes]) => ({ field, votes })).sort(
    (a, b) => b.votes - a.votes,
  );
});

/** The field of an idea, which tells more than whether it is a theory or a method. */
export const fieldOf = (card: CardText): string | undefined => fieldsOf(card)[0]?.field;

export function isSurelyOf(field: string | undefined, card: CardText): boolean {
  const [first, second] = fieldsOf(card);
  return (
    first !== undefined && first.field === field && first.votes - (second?.votes ?? 0) >= SURE_LEAD
  );
}

/** Whether a lead keeps to other fields than a kind's, as one on a "series" of forts does. */
export function belies(card: CardText, kind: Kind): boolean {
  const own = BORNE_OUT_BY[kind];
  if (own === undefined) return false;

  const fields = fieldsOf(card);
  const votesOf = (tally?: { votes: number }): number => tally?.votes ?? 0;
  return votesOf(fields[0]) > 1 + 3 * votesOf(fields.find(({ field }) => own.includes(field)));
}
