import type { Language } from '@learning-feed/core/model/language';
import type { WikiPage } from '../content';
import { indexed, termsOf } from './terms';

/** A shared topic counts for about as much as two rare words. */
const SHARED_TOPIC = 12;

/** The pages that score above zero, the best first. */
export function ranked(
  pages: readonly WikiPage[],
  scoreOf: (page: WikiPage) => number,
): WikiPage[] {
  return pages
    .map((page) => ({ page, score: scoreOf(page) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.page.bytes - a.page.bytes)
    .map(({ page }) => page);
}

/** The more of the words a page holds, and the more of its title they make up, the higher it stands. */
export function byRelevance(
  pages: readonly WikiPage[],
  words: readonly string[],
  lang: Language,
): WikiPage[] {
  return ranked(pages, (page) => {
    const title = termsOf(page.title, lang);
    const held = words.filter((word) => indexed(page, lang).terms.has(word)).length;
    return 1 + held + title.filter((term) => words.includes(term)).length / (title.length + 1);
  });
}

/** Likeness is shared topics and shared words, the rarer the weightier. */
export function byLikeness(
  pages: readonly WikiPage[],
  models: readonly WikiPage[],
  lang: Language,
): WikiPage[] {
  const topics = models.flatMap((model) => model.topics);
  const candidates = pages.map((page) => ({ page, terms: indexed(page, lang).terms }));
  const shared = new Map<WikiPage, number>();

  for (const term of new Set(models.flatMap((model) => [...indexed(model, lang).terms]))) {
    const holders = candidates.filter(({ terms }) => terms.has(term));
    const rarity = Math.log(pages.length / holders.length) ** 2;
    for (const { page, terms } of holders) {
      shared.set(page, (shared.get(page) ?? 0) + rarity / Math.sqrt(terms.size));
    }
  }

  return ranked(
    pages,
    (page) =>
      (shared.get(page) ?? 0) +
      (page.topics.some((topic) => topics.includes(topic)) ? SHARED_TOPIC : 0),
  );
}
