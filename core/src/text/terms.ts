import { ofEveryLanguage } from '../language/languages';
import type { ScreeningTerms } from '../language/rules';
import { foldCase } from './fold';
import { wordsOf } from './words';

function patternOf(list: string, nounEndings: string): string {
  const patterns = foldCase(list)
    .split(/,\s/)
    .map((term) => term.trim().replaceAll('(', '(?:').replaceAll('*', '\\S*'))
    .filter(Boolean);

  // The endings are long, so all the nouns share one copy.
  const nouns = patterns.filter((term) => term.endsWith('~')).map((term) => term.slice(0, -1));
  const others = patterns.filter((term) => !term.endsWith('~'));
  return [...others, ...(nouns.length > 0 ? [`(?:${nouns.join('|')})${nounEndings}`] : [])].join(
    '|',
  );
}

type List = Exclude<keyof ScreeningTerms, 'nounEndings'>;

const compiled: Partial<Record<List, RegExp>> = {};

/** Matches one list's whole terms, of any language, in case-folded words between spaces. */
export const terms = (list: List): RegExp => (compiled[list] ??= compile(list));

function compile(list: List): RegExp {
  const patterns = ofEveryLanguage(({ screening }) =>
    patternOf(screening[list], screening.nounEndings),
  );
  return new RegExp(` (?:${patterns.join('|')})(?= )`, 'g');
}

/** A text as the terms read it, without the phrases in which they mean something else. */
export function searchable(text: string): string {
  return ` ${wordsOf(foldCase(text)).join(' ')} `.replace(terms('innocent'), '');
}

/** How many terms a searchable text holds. Forms of one, such as "torture" and "tortured", are one. */
export function countTerms(text: string, ...lists: RegExp[]): number {
  const mentions = lists.flatMap((list) => text.match(list) ?? []);
  return new Set(mentions.map((mention) => mention.replace(/(\S{3})\S*/g, '$1'))).size;
}
