import { RULES } from '../language/languages';
import { PATH_RULES } from '../language/pathLanguages';
import type { PathRules } from '../language/pathRules';
import type { Card } from '../model/card';
import { familyOf } from '../model/kind';
import { memoized } from '../model/memoized';
import { entriesOf, lexiconOf, withoutArticle } from '../quiz/lexicon';
import { kindOf } from '../quiz/subjects/kindOf';
import { isFitLine } from '../text/fit';
import { foldCase } from '../text/fold';

export type Subject = Pick<Card, 'lang' | 'title'>;

const broadTitles = memoized(({ broad }: PathRules) => new Set(entriesOf(broad)));

const isAboutSpeech = ({ lang, title }: Subject): boolean =>
  PATH_RULES[lang].speech.test(foldCase(title));

/** Whether its title alone rules an article out: a unit, a year, a list, a language, the unfit. */
export function isGeneric(title: string, subject: Subject): boolean {
  const paths = PATH_RULES[subject.lang];
  const { signposts } = RULES[subject.lang];
  const name = foldCase(title);

  return (
    [...paths.generic, ...signposts.titles, signposts.doubtfulTitle].some((kind) =>
      kind.test(name),
    ) ||
    (paths.speech.test(name) && !isAboutSpeech(subject)) ||
    !isFitLine(title)
  );
}

export const isBroad = ({ lang, title }: Subject): boolean =>
  broadTitles(PATH_RULES[lang]).has(title);

export function isCountry({ lang, title }: Subject): boolean {
  return withoutArticle(lexiconOf(lang).countryOf.get(title)?.name ?? '') === title;
}

export function isCity({ lang, title }: Subject): boolean {
  return lexiconOf(lang).countryOf.get(title)?.cities.includes(title) ?? false;
}

/** A card shows what a title may hide: that it redirects to a year, or is a unit or a small country. */
export function isGenericCard(card: Card, subject: Card, link: { hasSection: boolean }): boolean {
  const definition = foldCase(card.description ?? card.hook);
  if (isGeneric(card.title, subject) || PATH_RULES[card.lang].unit.test(definition)) return true;
  if (link.hasSection) return false;

  const kind = kindOf(card);
  return (
    isCountry(card) ||
    kind === 'country' ||
    (kind === 'language' && familyOf(kindOf(subject)) !== 'speech')
  );
}
