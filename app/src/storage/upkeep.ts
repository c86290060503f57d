/** Lets a launch, an import or a sync end first. */
export const UPKEEP_AFTER_MS = 4000;

/** Runs a task once, when none has been asked for in a while. */
export type Upkeep = (task: () => Promise<void>) => void;

export function createUpkeep(lifetime: AbortSignal): Upkeep {
  const tasks = new Set<() => Promise<void>>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    for (const task of [...tasks]) if (!lifetime.aborted && tasks.delete(task)) await task();
  }

  lifetime.addEventListener('abort', () => clearTimeout(timer));

  return (task) => {
    tasks.add(task);
    clearTimeout(timer);
    if (!lifetime.aborted) timer = setTimeout(() => void run(), UPKEEP_AFTER_MS);
  };
}
