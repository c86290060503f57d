/** Wikipedia refuses a title prefix over 255 characters. */
export const LONGEST_QUERY = 200;

/** What was typed, without stray spaces, invisible characters or half an emoji. */
export function cleanQuery(typed: string): string {
  return typed
    .replace(/[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu, '')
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

/** Title completion lowers "Işık" without Turkish rules, so "ışık" would miss it. */
export function forCompletion(query: string): string {
  return query.replace(/^ı/, 'I');
}

/** Whether one change to a field put in more than a key does. */
export function isPaste(before: string, after: string): boolean {
  let same = 0;
  while (same < after.length && before[same] === after[same]) same += 1;

  return !before.slice(same).endsWith(after.slice(same + 1));
}
