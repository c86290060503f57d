import { wholeNumber } from '@learning-feed/core/model/numbers';
import * as v from 'valibot';
import type { Storage } from '../../../../storage/storage';

/** How far each source has got, so that a relaunch does not ask for the same cards again. */
export interface Cursors {
  /** One that was set for another day is at 0 again. */
  get(name: string, day?: string): number;
  set(name: string, at: number, day?: string): void;
  clear(): void;
}

export function createCursors(storage: Storage): Cursors {
  const schema = v.record(
    v.string(),
    v.object({ at: wholeNumber(0), day: v.optional(v.string()) }),
  );
  const record = storage.record('sourceCursors', { owner: 'account', version: 1, schema });
  // Held in memory too, since a full device stores nothing.
  let held: v.InferOutput<typeof schema> | undefined;

  const all = (): NonNullable<typeof held> => (held ??= record.read() ?? {});

  return {
    get(name, day) {
      const cursor = all()[name];
      return cursor && cursor.day === day ? cursor.at : 0;
    },
    set(name, at, day) {
      held = { ...all(), [name]: { at, day } };
      record.write(held);
    },
    clear() {
      held = {};
      record.remove();
    },
  };
}
