import type { Language } from '@learning-feed/core/model/language';
import { distance } from 'fastest-levenshtein';
import type { WikiPage } from '../content';
import type { Edition } from '../edition';
import { ranked } from './ranking';

const SHORTEST_WITH_TYPO = 4;

/** The letters that an edition's index keeps apart from their plain forms. */
const KEPT_LETTERS = { en: '', tr: 'çğıöşü' };

// Completion folds case without Turkish rules, so "ışı" misses "Işık".
function folded(text: string, lang: Language): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^ -~]/gu, (letter) =>
      KEPT_LETTERS[lang].includes(letter) ? letter : letter.normalize('NFD').replace(/\p{M}/gu, ''),
    )
    .replace(/[_\s]+/g, ' ')
    .trim();
}

function closeness(typed: string, title: string): number {
  if (title === typed) return 3;
  if (title.startsWith(typed)) return 2;

  const mayBeTypo = typed.length >= SHORTEST_WITH_TYPO && title[0] === typed[0];
  const isTypo = (extra: number): boolean =>
    distance(typed, title.slice(0, typed.length + extra)) <= 1;
  return mayBeTypo && [-1, 0, 1].some(isTypo) ? 1 : 0;
}

/** The pages with a title or redirect that starts with the text, give or take one typo. */
export function completions(text: string, edition: Edition): WikiPage[] {
  const typed = folded(text, edition.lang);
  if (typed === '') return [];

  return ranked(edition.pages(), ({ title, redirects }) =>
    Math.max(...[title, ...redirects].map((name) => closeness(typed, folded(name, edition.lang)))),
  );
}
