export type Comparison<T> = (a: T, b: T) => number;

/** Sorts a list that is in order but for its end, in about one pass, whatever the engine's own sort does. */
export function sortedAgain<T>(items: readonly T[], compare: Comparison<T>): T[] {
  const firstAmiss = items.findIndex((item, at) => at > 0 && compare(items[at - 1] as T, item) > 0);
  if (firstAmiss < 0) return [...items];

  const sorted: T[] = [];
  let next = 0;
  for (const late of items.slice(firstAmiss).sort(compare)) {
    while (next < firstAmiss && compare(items[next] as T, late) <= 0)
      sorted.push(items[next++] as T);
    sorted.push(late);
  }
  return sorted.concat(items.slice(next, firstAmiss));
}
