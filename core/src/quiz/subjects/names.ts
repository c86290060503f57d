import { GIVEN_NAMES } from '../../language/givenNames';
import { QUIZ_RULES } from '../../language/quizLanguages';
import type { NameRules } from '../../language/quizRules';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { foldAccents } from '../../text/fold';
import { isCapitalised, wordsOf, type Span } from '../../text/words';
import { isFunctionWord } from '../clues';

export interface Name extends Span {
  text: string;
}

export type Gender = 'male' | 'female';

interface GivenName {
  gender: Gender;
  tradition: string;
}

/** The small words inside people's names, in any language. */
export const PARTICLES = 'd[aeiou]s?|del|della|v[ao]n(?: de[nr])?|der|[ae]l|la|bin|ibn|y';

/** A word with a capital, an initial or a ruler's number. */
const NAME_WORD =
  "(?:(?:\\p{Lu}(?:\\.\\p{Lu})*|[IVX]+|St|Dr|Jr|Prof)\\.(?= \\p{Lu})|(?:[ae]l-|[OdD]['’])?\\p{Lu}[\\p{L}\\p{M}\\d]*(?:[-–]\\p{L}+)*)";

const namePattern = memoized(
  ({ joiners }: NameRules) =>
    new RegExp(`${NAME_WORD}(?: (?:(?:${PARTICLES}|${joiners}|&) )?${NAME_WORD})*`, 'gu'),
);

const givenNames = memoized(
  (traditions: typeof GIVEN_NAMES): ReadonlyMap<string, GivenName> =>
    new Map(
      Object.entries(traditions).flatMap(([tradition, lists]) =>
        (['male', 'female'] as const).flatMap((gender) =>
          wordsOf(lists[gender]).map((name) => [name, { gender, tradition }]),
        ),
      ),
    ),
);

/** What a word tells of its bearer, if it is a given name. "Jean-Paul" goes by its first part. */
export function givenName(word: string): GivenName | undefined {
  return givenNames(GIVEN_NAMES).get(word.split('-', 1)[0] ?? '');
}

/** A title without the bracket that tells it from its namesakes: "Mercury (planet)". */
export function bareTitle(title: string): string {
  return title.replace(/ \([^()]*\)$/, '');
}

/** Whether a title has neither a number nor a capital past its first letter. */
export const isPlain = (title: string): boolean => !/\d|.\p{Lu}/u.test(bareTitle(title));

export function isGivenAndFamilyName(title: string): boolean {
  const [first = '', ...rest] = bareTitle(title).split(' ');
  const hasSurname = rest.length < 3 && isCapitalised(rest.at(-1) ?? '');
  return hasSurname && givenName(first) !== undefined;
}

/** Each run of capitalised words in a sentence, short of a small word that only opens it. */
export function namesIn(sentence: string, lang: Language): Name[] {
  const runs = sentence.matchAll(namePattern(QUIZ_RULES[lang].names));

  return Array.from(runs, ({ 0: run, index }) => {
    const [first = ''] = run.split(' ', 1);
    const skipped = index === 0 && isFunctionWord(foldAccents(first), lang) ? first.length + 1 : 0;
    return { text: run.slice(skipped), start: index + skipped, end: index + run.length };
  }).filter(({ text }) => text !== '');
}
