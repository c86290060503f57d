import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../../storage/storage';

interface LengthsState {
  /** Null until this device has had the article's text. */
  minutesOf(id: string): number | null;
  note(id: string, minutes: number): void;
}

/** How long articles take to read. */
export type Lengths = StoreApi<LengthsState>;

const keyOf = (id: string, minutes: number): string => `${id}/${minutes}`;

function entryOf(key: string): [string, number] {
  const slash = key.indexOf('/');
  return [key.slice(0, slash), Number(key.slice(slash + 1))];
}

export function createLengths(storage: Storage): Lengths {
  // The keys say it all, so that a library is sorted by length without reading a row.
  const table = storage.table('lengths', { owner: 'account', version: 1, schema: v.null() });
  let known: Map<string, number> | undefined;

  const all = (): Map<string, number> => (known ??= new Map(table.ids().map(entryOf)));
  storage.onWipe(() => (known = undefined));

  return createStore<LengthsState>((set) => ({
    minutesOf: (id) => all().get(id) ?? null,

    note(id, minutes) {
      const before = all().get(id);
      if (before === minutes || !table.write(keyOf(id, minutes), null)) return;

      if (before !== undefined) table.remove(keyOf(id, before));
      all().set(id, minutes);
      set({});
    },
  }));
}
