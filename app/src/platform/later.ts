import { nextTurn } from './inTurns';

/** A reader's first swipe comes before anything that they have not asked for. */
const AFTER_LAUNCH_MS = 1000;

const loaders: (() => Promise<unknown>)[] = [];

/** Marks an `import()` of code that a launch does without, and that `loadTheRest` brings. */
export function later<Code>(load: () => Promise<Code>): () => Promise<Code> {
  loaders.push(load);
  return load;
}

/** Loads that code a piece at a time, so that no tap waits for it. */
export async function loadTheRest(): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, AFTER_LAUNCH_MS));

  // A piece may add others to the list. One that fails is asked for again when it is needed.
  for (const load of loaders) await load().then(nextTurn, nextTurn);
}
