import { foldCase } from '../text/fold';

/** Wikipedia refuses a title prefix over 255 characters. */
export const LONGEST_QUERY = 200;

/** What was typed, without stray spaces, invisible characters or half an emoji. */
export function cleanQuery(typed: string): string {
  return typed
    .replace(/[\p{Cs}\u00ad\u200b\u200e\u200f]/gu, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/**
 * The query as words alone. Wikipedia's full-text search reads keywords, quotes, wildcards and
 * operators as syntax and indexes none of those signs, so nothing findable is lost.
 */
export function withoutSyntax(query: string): string {
  return query
    .replace(/["*?~\\:!<>()[\]{}^|#]|&&/g, ' ')
    .replace(/(^|\s)[-+]+/g, ' ')
    .replace(/(?<=^|\s)(AND|OR|NOT)(?=\s|$)/g, (operator) => operator.toLowerCase())
    .replace(/\s+/g, ' ')
    .trim();
}

/** Title matches, then full text, each article once. The very title that was typed leads. */
export function rankHits<Hit extends { id: string; title: string }>(
  query: string,
  byTitle: readonly Hit[],
  byText: readonly Hit[],
): Hit[] {
  const hits = [...new Map([...byTitle, ...byText].map((hit) => [hit.id, hit])).values()];
  const exact = (hit: Hit): boolean => foldCase(hit.title) === foldCase(query);

  return [...hits.filter(exact), ...hits.filter((hit) => !exact(hit))];
}
