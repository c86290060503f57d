import { join } from 'node:path';
import { textOf } from './files';
import type { RecordedLead } from './recordedLeads';

const FAME_OF_SAMPLE: Record<string, number> = { 'well-known': 5, notable: 4, 'feed-length': 1 };

/** Gives a page's fame by its vital level, its readership band or how it was sampled. 0 is unknown. */
export async function recordedFame(
  folder: string,
): Promise<(title: string, lead?: RecordedLead) => number> {
  const rows = (await textOf(join(folder, 'vital', 'levels.csv'))).matchAll(
    /^"?(.+?)"?,([1-5]),/gm,
  );
  const levels = new Map(Array.from(rows, ([, title, level]) => [title, Number(level)]));

  // The first band is the third vital level.
  return (title, lead) =>
    Math.max(
      8 - (levels.get(title) ?? 8),
      6 - (lead?.band ?? 6),
      FAME_OF_SAMPLE[lead?.sample ?? ''] ?? 0,
    );
}
