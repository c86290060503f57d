import type { Clock } from './services';

/** With one more item on top, a turn still leaves most of a frame for a swipe. */
export const TURN_MS = 2;
/** For items that may take a few milliseconds each. */
export const SHORT_TURN_MS = 1;

/** On a phone, this is after the next frame. */
export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Maps a list a little at a time. Work that took any time ends its turn, so that what follows has its own. */
export async function inTurns<Item, Result>(
  items: readonly Item[],
  clock: Clock,
  work: (item: Item) => Result,
  turnMs = TURN_MS,
): Promise<Result[]> {
  const results: Result[] = [];
  let start = clock.now();

  for (const item of items) {
    results.push(work(item));
    if (Math.abs(clock.now() - start) < turnMs) continue;

    await nextTurn();
    start = clock.now();
  }
  if (clock.now() !== start) await nextTurn();
  return results;
}
