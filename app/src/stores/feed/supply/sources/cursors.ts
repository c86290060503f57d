import { wholeNumber } from '@learning-feed/core/model/numbers';
import * as v from 'valibot';
import type { Storage } from '../../../../storage/storage';

const schema = v.record(v.string(), v.object({ at: wholeNumber(0), day: v.optional(v.string()) }));

/** How far each source has got, so that a relaunch does not ask for the same cards again. */
export interface Cursors {
  /** One that was set for another day is unset again. */
  get(name: string, day?: string): number | undefined;
  set(name: string, at: number, day?: string): void;
  clear(): void;
}

export function createCursors(storage: Storage): Cursors {
  const record = storage.record('sourceCursors', { owner: 'account', version: 1, schema });
  // Held in memory too, since a full device stores nothing.
  let held: v.InferOutput<typeof schema> | undefined;
  const all = (): NonNullable<typeof held> => (held ??= record.read() ?? {});

  return {
    get: (name, day) => (all()[name]?.day === day ? all()[name]?.at : undefined),
    set: (name, at, day) => void record.write((held = { ...all(), [name]: { at, day } })),
    clear: () => void record.write((held = {})),
  };
}
