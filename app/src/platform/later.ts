import { nextTurn } from './inTurns';

/** A reader's first swipe comes before anything that they have not asked for. */
const AFTER_LAUNCH_MS = 500;

const loaders: (() => Promise<unknown>)[] = [];

/** Marks an `import()` of code that a launch does without, and that `loadTheRest` brings. */
export function later<Code>(load: () => Promise<Code>): () => Promise<Code> {
  loaders.push(load);
  return load;
}

/** Loads that code a piece at a time, so that no tap waits for it. Says whether all of it came. */
export async function loadTheRest(): Promise<boolean> {
  await new Promise<void>((resolve) => setTimeout(resolve, AFTER_LAUNCH_MS));

  // A piece may add others to the list. One that fails is asked for again when it is needed.
  let isWhole = true;
  for (const load of loaders)
    await load()
      .catch(() => (isWhole = false))
      .then(nextTurn);
  return isWhole;
}
