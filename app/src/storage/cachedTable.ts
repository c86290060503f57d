import type { Table } from './table';

/** Of rows that are used one by one, so that an import or an index can pass through any number. */
const MOST_KEPT = 5000;

export interface CachedTable<T> extends Table<T> {
  forget(): void;
}

/** Keeps rows in memory: all of them after `readAll`, which gives the same array until one changes. */
export function cachedTable<T>(table: Table<T>): CachedTable<T> {
  const loaded = new Map<string, T>();
  let allLoaded = false;
  let all: T[] | undefined;

  function keep(id: string, value: T): void {
    if (!allLoaded && loaded.size >= MOST_KEPT) loaded.clear();
    loaded.set(id, value);
  }

  function read(id: string): T | undefined {
    const value = loaded.get(id) ?? table.read(id);
    if (value !== undefined) keep(id, value);
    return value;
  }

  return {
    read,
    ids: table.ids,

    readAll() {
      const unread = allLoaded ? [] : table.ids();
      allLoaded = true;
      unread.forEach(read);
      return (all ??= [...loaded.values()]);
    },

    write(id, value) {
      if (!table.write(id, value)) return false;
      keep(id, value);
      all = undefined;
      return true;
    },

    remove(id) {
      if (!table.remove(id)) return false;
      loaded.delete(id);
      all = undefined;
      return true;
    },

    forget() {
      loaded.clear();
      allLoaded = false;
      all = undefined;
    },
  };
}
