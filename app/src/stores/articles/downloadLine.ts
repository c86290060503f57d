import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

export interface Waiting {
  id: string;
  /** The latest goes first. */
  time: number;
}

/** Articles that wait for their download. Nothing is loaded until it is first used. */
export interface DownloadLine {
  has(id: string): boolean;
  length(): number;
  first(): string | undefined;
  ids(): string[];
  /** For those that are not in it. */
  add(articles: readonly Waiting[]): void;
  remove(id: string): void;
  putLast(id: string): void;
  /** Counts one more try at its pictures, and gives how many there have been. */
  countTry(id: string): number;
}

/** Keys sort by time, so a line is put in order without reading a row. */
const keyOf = ({ id, time }: Waiting): string => `${String(time).padStart(16, '0')}/${id}`;
const idOf = (key: string): string => key.slice(key.indexOf('/') + 1);

export function createDownloadLine(storage: Storage, name: string): DownloadLine {
  const table = storage.table(name, {
    owner: 'account',
    version: 1,
    schema: v.object({ pictureTries: v.number() }),
  });
  let keysById: Map<string, string> | undefined;
  /** The next is the last. */
  let sortedKeys: string[] | undefined;

  const keys = (): Map<string, string> =>
    (keysById ??= new Map(table.ids().map((key) => [idOf(key), key])));
  const sorted = (): string[] => (sortedKeys ??= [...keys().values()].sort());

  storage.onWipe(() => (keysById = sortedKeys = undefined));

  return {
    has: (id) => keys().has(id),
    length: () => keys().size,
    first: () => sorted().slice(-1).map(idOf)[0],
    ids: () => sorted().map(idOf).reverse(),

    add(articles) {
      for (const article of articles) keys().set(article.id, keyOf(article));
      if (articles.length > 0) sortedKeys = undefined;
      // What cannot be written still waits in memory, and is found again after a restart.
      articles.every((article) => table.write(keyOf(article), { pictureTries: 0 }));
    },

    remove(id) {
      const key = keys().get(id);
      if (!key) return;

      keys().delete(id);
      sortedKeys?.splice(sortedKeys.lastIndexOf(key), 1);
      table.remove(key);
    },

    putLast(id) {
      const key = keys().get(id);
      if (key) sortedKeys = [key, ...sorted().filter((other) => other !== key)];
    },

    countTry(id) {
      const key = keys().get(id);
      if (!key) return 0;

      const pictureTries = (table.read(key)?.pictureTries ?? 0) + 1;
      table.write(key, { pictureTries });
      return pictureTries;
    },
  };
}
