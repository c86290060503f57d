import { articleIdOf, highlightIdOf } from '../highlight/highlight';
import type { Live } from '../sync/rows';
import { searchable } from '../text/searchable';
import type { Findable } from './filter';

/** Enough of a highlight's row to find it and put it in order. Several rows may make one highlight. */
export interface ShelvedPassage extends Findable {
  /** The highlight's. */
  id: string;
  articleId: string;
  offset: number;
  at: number;
}

export function shelvePassage(row: Live<'highlight'>): ShelvedPassage {
  return {
    id: highlightIdOf(row.id),
    articleId: articleIdOf(row.id),
    offset: row.quote.offset,
    at: row.madeAt,
    words: searchable(`${row.title} ${row.quote.text} ${row.note}`),
  };
}

interface HighlightedArticle {
  articleId: string;
  passages: ShelvedPassage[];
  lastAt: number;
}

/** The article that was highlighted last comes first. */
export function byArticle(all: readonly ShelvedPassage[]): HighlightedArticle[] {
  const articles = new Map<string, HighlightedArticle>();

  for (const passage of all) {
    const { articleId, at } = passage;
    const article = articles.get(articleId);

    if (article) {
      article.passages.push(passage);
      if (at > article.lastAt) article.lastAt = at;
    } else {
      articles.set(articleId, { articleId, passages: [passage], lastAt: at });
    }
  }
  return [...articles.values()].sort((a, b) => b.lastAt - a.lastAt);
}

/** How many highlights each article has, from the highlight's id of each row. */
export function countsOf(ids: readonly string[]): {
  total: number;
  byArticle: Map<string, number>;
} {
  const distinct = new Set(ids);
  const counts = new Map<string, number>();

  for (const id of distinct) {
    const articleId = articleIdOf(id);
    counts.set(articleId, (counts.get(articleId) ?? 0) + 1);
  }
  return { total: distinct.size, byArticle: counts };
}

/** In reading order, each once. */
export function highlightIdsOf({ passages }: HighlightedArticle): string[] {
  return [...new Set([...passages].sort((a, b) => a.offset - b.offset).map(({ id }) => id))];
}
