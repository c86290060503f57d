import type { Table } from './table';

export interface CachedTable<T> extends Table<T> {
  /** Frees the rows that were read one by one. A table that has been read whole stays in memory. */
  unload(): void;
  forget(): void;
}

/** Reads each row from storage only once. `readAll` gives the same array until a row changes. */
export function cachedTable<T>(table: Table<T>): CachedTable<T> {
  const loaded = new Map<string, T>();
  let allLoaded = false;
  let all: T[] | undefined;

  function read(id: string): T | undefined {
    const value = loaded.get(id) ?? table.read(id);
    if (value !== undefined) loaded.set(id, value);
    return value;
  }

  return {
    read,
    ids: table.ids,

    readAll() {
      if (!allLoaded) table.ids().forEach(read);
      allLoaded = true;
      return (all ??= [...loaded.values()]);
    },

    write(id, value) {
      if (!table.write(id, value)) return false;
      loaded.set(id, value);
      all = undefined;
      return true;
    },

    remove(id) {
      if (!table.remove(id)) return false;
      loaded.delete(id);
      all = undefined;
      return true;
    },

    unload() {
      if (!allLoaded) loaded.clear();
    },

    forget() {
      loaded.clear();
      allLoaded = false;
      all = undefined;
    },
  };
}
