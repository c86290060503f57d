import type { Language } from '@learning-feed/core/model/language';
import { escapeText } from 'entities';
import type { WikiPage } from '../content';
import { termsOf } from './terms';

const PASSAGE = /\S.{0,150}(?=\s|$)/g;

/** What a search shows of why a page matched: the short passage, and any redirect, with most of the words. */
export function matchesIn(
  page: WikiPage,
  words: readonly string[],
  lang: Language,
): { snippet: string; redirecttitle?: string } {
  const held = (text: string): number =>
    new Set(termsOf(text, lang).filter((term) => words.includes(term))).size;
  const best = (texts: string[]): string => texts.sort((a, b) => held(b) - held(a))[0] ?? '';

  const passage = best(`${page.lead}\n${page.description ?? ''}`.match(PASSAGE) ?? []);
  const name = best([page.title, ...page.redirects]);

  return {
    snippet: escapeText(passage).replace(/(?<![&\p{L}])[\p{L}\p{N}]+/gu, (word) =>
      held(word) > 0 ? `<span class="searchmatch">${word}</span>` : word,
    ),
    redirecttitle: name === page.title ? undefined : name,
  };
}
