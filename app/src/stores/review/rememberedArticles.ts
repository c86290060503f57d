import type { Card } from '@learning-feed/core/model/card';
import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import {
  countOf,
  holds,
  joined,
  latestFirst,
  NONE_REMEMBERED,
  pictured,
  withArticles,
  withoutArticle,
  type Pictured,
  type Remembered,
} from '@learning-feed/core/review/remembered';
import type { Storage } from '../../storage/storage';

export type RememberedArticle = Pictured & { category: Category | null };

export interface RememberedSummary {
  /** The categories that have any, the fullest first. */
  counts: { category: Category | null; count: number }[];
  latest: RememberedArticle[];
}

/** The articles whose last answer was right. They stay here when their reviews have ended. */
export interface RememberedArticles {
  has(id: string): boolean;
  /** An article that is known only by its id is counted, with no picture or category. */
  noteAnswer(article: Card | string, right: boolean, at: number): void;
  /** False when they could not be stored. */
  addAll(category: Category | null, articles: Pictured[]): boolean;
  summary(): RememberedSummary;
}

const GROUPS = [...CATEGORIES, null];
const keyOf = (category: Category | null): string => category ?? 'other';

export function createRememberedArticles(storage: Storage): RememberedArticles {
  const table = storage.backedUp('remembered');
  const read = (category: Category | null): Remembered =>
    table.read(keyOf(category)) ?? NONE_REMEMBERED;
  const groupOf = (id: string): Category | null | undefined =>
    GROUPS.find((category) => holds(read(category), id));

  function addAll(category: Category | null, articles: Pictured[]): boolean {
    return table.write(keyOf(category), withArticles(read(category), articles));
  }

  return {
    has: (id) => groupOf(id) !== undefined,
    addAll,

    noteAnswer(article, right, at) {
      const id = typeof article === 'string' ? article : article.id;
      const group = groupOf(id);
      if (right === (group !== undefined)) return;

      if (group !== undefined) table.write(keyOf(group), withoutArticle(read(group), id));
      else if (typeof article !== 'string') addAll(article.category, [pictured(article, at)]);
      else table.write(keyOf(null), joined(read(null), { ids: id, latest: [] }));
    },

    summary: () => ({
      counts: GROUPS.map((category) => ({ category, count: countOf(read(category)) }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count),
      latest: latestFirst(
        GROUPS.flatMap((category) => read(category).latest.map((each) => ({ ...each, category }))),
      ),
    }),
  };
}
