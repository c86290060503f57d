import * as v from 'valibot';
import type { KeyValueStore, Services } from '../platform/services';

/** `records` holds the single records; `unreadable` holds whatever failed validation. */
const STORES = [
  'records',
  'unreadable',
  'pools',
  'seen',
  'shown',
  'saved',
  'recent',
  'days',
  'quizzes',
  'reviews',
  'articles',
  'titles',
  'downloads',
  'positions',
] as const;

type StoreName = (typeof STORES)[number];

interface Format<T> {
  version: number;
  schema: v.GenericSchema<unknown, T>;
}

/** Rows of one format, one key each, so a write costs the same however many there are. */
export interface Table<T> {
  read(id: string): T | undefined;
  /** False when the row could not be stored. The reader has then been told. */
  write(id: string, value: T): boolean;
  remove(id: string): void;
  ids(): string[];
  readAll(): readonly T[];
}

interface StoredRecord<T> {
  read(): T | undefined;
  /** False when the record could not be stored. The reader has then been told. */
  write(value: T): boolean;
  remove(): void;
}

export interface Storage {
  table<T>(name: Exclude<StoreName, 'records' | 'unreadable'>, format: Format<T>): Table<T>;
  record<T>(key: string, format: Format<T>): StoredRecord<T>;
  clear(): void;
}

interface Needs {
  services: Pick<Services, 'openStore'>;
  /** Once this ends, late replies can no longer write. */
  lifetime: AbortSignal;
  onWriteFailure(): void;
}

function decode<T>(text: string, format: Format<T>): T | undefined {
  try {
    const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
    return version === format.version ? v.parse(format.schema, value) : undefined;
  } catch {
    return undefined;
  }
}

export function createStorage({ services, lifetime, onWriteFailure }: Needs): Storage {
  const opened: Partial<Record<StoreName, KeyValueStore>> = {};
  const store = (name: StoreName): KeyValueStore => (opened[name] ??= services.openStore(name));

  function table<T>(name: StoreName, format: Format<T>): Table<T> {
    const checked = new Set<string>();

    /** An unreadable row stays where a later release may read it, until its key is needed. */
    function keepIfUnreadable(id: string): void {
      const text = checked.has(id) ? undefined : store(name).get(id);
      if (text === undefined || decode(text, format) !== undefined) return;

      const aside = store('unreadable');
      aside.set(`${aside.keys().length}/${name}/${id}`, text);
    }

    function change(id: string, apply: (target: KeyValueStore) => void): boolean {
      if (lifetime.aborted) return false;
      try {
        keepIfUnreadable(id);
        checked.add(id);
        apply(store(name));
        return true;
      } catch {
        onWriteFailure();
        return false;
      }
    }

    function read(id: string): T | undefined {
      const text = store(name).get(id);
      if (text === undefined) return undefined;

      const value = decode(text, format);
      if (value !== undefined) checked.add(id);
      return value;
    }

    const ids = (): string[] => store(name).keys();

    return {
      read,
      ids,
      readAll: () =>
        ids()
          .map(read)
          .filter((value) => value !== undefined),
      write: (id, value) =>
        change(id, (target) => target.set(id, JSON.stringify({ version: format.version, value }))),
      remove: (id) => void change(id, (target) => target.remove(id)),
    };
  }

  return {
    table,
    record(key, format) {
      const records = table('records', format);
      return {
        read: () => records.read(key),
        write: (value) => records.write(key, value),
        remove: () => records.remove(key),
      };
    },
    clear() {
      for (const target of STORES.map(store)) {
        for (const key of target.keys()) target.remove(key);
      }
    },
  };
}
