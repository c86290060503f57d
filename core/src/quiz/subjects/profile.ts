import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { isPersonKind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { foldAccents } from '../../text/fold';
import { nameIn } from '../../text/hook';
import type { Span } from '../../text/words';
import { mentions, rootsOf } from '../clues';
import { lexiconOf, type Country } from '../lexicon';
import { kindOf } from './kindOf';
import { bareTitle, givenName } from './names';

/** What a reader can tell of a subject from its name alone, and so match to a prompt. */
export interface Profile {
  /** The title as an option shows it. */
  name: string;
  foldedName: string;
  /** The name and the hook, accent-folded. */
  foldedOpening: string;
  country: Country | undefined;
  /** The first year that the lead names. */
  year: number | undefined;
  isWoman: boolean;
  /** The roots of the words that define it. */
  roots: ReadonlySet<string>;
}

export function firstYearIn(text: string): number | undefined {
  const [year] = /\b(?:1\d|20|[1-9])\d\d\b(?![.,]\d)(?<![.,]\d+)/.exec(text) ?? [];
  return year === undefined ? undefined : Number(year);
}

/** The countries that a text names, by themselves, their people or their cities. */
export function countriesNamedIn(text: string, lang: CardText['lang']): Country[] {
  const { countryOf } = lexiconOf(lang);
  const words = text.split(/[\s,.;:'’()–-]+/);

  return words.flatMap(
    (word, at) =>
      countryOf.get(`${word} ${words[at + 1]} ${words[at + 2]}`) ??
      countryOf.get(`${word} ${words[at + 1]}`) ??
      countryOf.get(word) ??
      [],
  );
}

/** The word of a person's definition that says where they are from, with the space after it. */
export function nationalityIn(definition: string, card: CardText): Span | undefined {
  if (!isPersonKind(kindOf(card))) return undefined;

  const { countryOf } = lexiconOf(card.lang);
  const isPeople = (word: string): boolean => countryOf.get(word)?.people === word;
  const found = [...definition.matchAll(QUIZ_RULES[card.lang].definitions.nationality)].find(
    ([words]) => words.trim().split(/[–-]/).every(isPeople),
  );
  return found && { start: found.index, end: found.index + found[0].length };
}

function isWoman({ title, lead, lang }: CardText): boolean {
  const word = QUIZ_RULES[lang].definitions.gendered.exec(lead);
  const [first = ''] = title.split(' ', 1);

  const given = givenName(first);
  if (given) return given.gender === 'female';

  // Failing all else, a reader too would go by how the name ends.
  return word ? word[1] !== undefined : first.endsWith('a');
}

export const profileOf = memoized((card: CardText): Profile => {
  const { title, description, hook, lead, lang } = card;
  const kind = kindOf(card);
  const name = kind === 'town' ? nameIn(title) : bareTitle(title);
  const definition = `${description ?? ''} ${hook}`;

  return {
    name,
    foldedName: foldAccents(name),
    foldedOpening: foldAccents(`${name} ${hook}`),
    country: countriesNamedIn(definition, lang)[0],
    year: firstYearIn(lead),
    isWoman: isPersonKind(kind) && isWoman(card),
    roots: new Set(rootsOf(definition, lang)),
  };
});

/** One whose name or definition holds the other's name may be a part of it, or a sort of it. */
export function overlap(card: CardText, other: CardText): boolean {
  const [own, its] = [profileOf(card), profileOf(other)];
  return mentions(own.foldedOpening, its.foldedName) || mentions(its.foldedOpening, own.foldedName);
}
