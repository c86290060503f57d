import type { Language } from '@learning-feed/core/model/language';
import type { WikiPage } from '../content';

/** The words of a text as the index holds them. English drops accents; Turkish keeps its letters. */
export function termsOf(text: string, lang: Language): string[] {
  const folded =
    lang === 'tr'
      ? text.toLocaleLowerCase('tr')
      : text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

interface IndexedPage {
  /** The terms of the title and its redirects, each between spaces. */
  titles: string;
  /** Every term in order, each between spaces. */
  text: string;
  terms: Set<string>;
}

const index = new WeakMap<WikiPage, IndexedPage>();

export function indexed(page: WikiPage, lang: Language): IndexedPage {
  let entry = index.get(page);
  if (!entry) {
    const titles = termsOf([page.title, ...page.redirects].join(' '), lang);
    const all = [...titles, ...termsOf(`${page.description ?? ''} ${page.lead}`, lang)];
    entry = { titles: ` ${titles.join(' ')} `, text: ` ${all.join(' ')} `, terms: new Set(all) };
    index.set(page, entry);
  }
  return entry;
}
