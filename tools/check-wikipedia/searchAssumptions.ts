import type { Card } from '@learning-feed/core/model/card';
import { otherLanguages, type Language } from '@learning-feed/core/model/language';
import { anySpelling, spellingIn } from '@learning-feed/core/search/spelling';
import { searchable } from '@learning-feed/core/text/searchable';
import type { ContentSource } from '../../app/src/wikipedia/contentSource';
import { count, type Assumption, type Finding } from './finding';

/** A subject that both editions have, under a Turkish name that needs Turkish letters. */
export const SHARED_SUBJECT = { en: 'Mount Ararat', tr: 'Ağrı Dağı' };

export function searchAssumptions(
  wikipedia: ContentSource,
  lang: Language,
  subject: () => Card,
): Assumption[] {
  async function spelling(): Promise<Finding> {
    const typed = searchable(SHARED_SUBJECT.tr);
    const pages = await wikipedia.searchSpellings(lang, anySpelling(typed, lang) ?? typed);
    const meant = spellingIn(pages, typed, lang);

    return {
      holds: pages.some(({ title, excerpt }) => title === SHARED_SUBJECT.tr && excerpt !== ''),
      seen: `${pages.length} hits spell "${typed}" as "${meant}"`,
    };
  }

  async function numbered(): Promise<Finding> {
    const title = await wikipedia.titleByNumber(lang, { of: 'page', id: subject().pageId });
    const existing = await wikipedia.existing(lang, [`${title}),`, title]);
    return { holds: existing.join() === subject().title, seen: existing.join() };
  }

  async function suggestion(): Promise<Finding> {
    const meant = SHARED_SUBJECT.en.toLowerCase();
    const { suggestion } = await wikipedia.searchText(lang, `${meant}t`);
    return { holds: suggestion?.toLowerCase() === meant, seen: suggestion ?? 'none' };
  }

  async function languageLink(other: Language): Promise<Finding> {
    const { pageId } = await wikipedia.summary(lang, SHARED_SUBJECT[lang]);
    const link = await wikipedia.languageLink(lang, pageId, other);
    return { holds: link?.title === SHARED_SUBJECT[other], seen: link?.title ?? 'no link' };
  }

  return [
    [
      'Title search finds',
      async () => count(await wikipedia.searchTitles(lang, subject().title.slice(0, 4)), 1, 'hits'),
    ],
    [
      'Full-text search finds',
      async () => count((await wikipedia.searchText(lang, subject().title)).hits, 1, 'hits'),
    ],
    lang === 'tr'
      ? ['One search tries many spellings', spelling]
      : ['A misspelling gets a suggestion', suggestion],
    ['A page is found by its number and its title', numbered],
    ...otherLanguages(lang).map((other): Assumption => [
      `An article names its ${other} counterpart`,
      () => languageLink(other),
    ]),
  ];
}
