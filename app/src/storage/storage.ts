import {
  BACKED_UP,
  BACKED_UP_NAMES,
  type BackedUpName,
  type ValueOf,
} from '@learning-feed/core/backup/sections';
import type { Format } from '@learning-feed/core/format/format';
import * as v from 'valibot';
import type { KeyValueStore, Services } from '../platform/services';
import { backedUpTable, type BackedUpTable } from './backedUpTable';
import { cachedTable, type CachedTable } from './cachedTable';
import { createTable, type Table } from './table';

const RECORDS = 'records';
const RECORD = `${RECORDS}/`;
/** Holds whatever failed validation and had to make way. */
const UNREADABLE = 'unreadable';

export interface Declaration<T> extends Format<T> {
  /** `account` for whatever tells of one person's reading, whether or not it syncs. */
  owner: 'device' | 'account';
}

interface StoredRecord<T> {
  read(): T | undefined;
  /** False when the record could not be stored. The reader has then been told. */
  write(value: T): boolean;
  remove(): void;
}

/** A store declares its tables and records as it is built, which opens nothing. Wiping follows from that. */
export interface Storage {
  /** Each table under its name, and each record as `records/key`. */
  declared: ReadonlyMap<string, Declaration<unknown>>;
  table<T>(name: string, declaration: Declaration<T>): Table<T>;
  /** Reads each row only once. `readAll` gives the same array until a row changes. */
  cachedTable<T>(name: string, declaration: Declaration<T>): CachedTable<T>;
  /** One of the tables in the backup's registry. They all belong to the account. */
  backedUp<N extends BackedUpName>(name: N): BackedUpTable<ValueOf<N>>;
  record<T>(key: string, declaration: Declaration<T>): StoredRecord<T>;
  /** Removes records that an earlier release stored, and that nothing reads. */
  retire(keys: readonly string[]): void;
  /** Removes all that belongs to the account, and writes no tombstones. */
  wipeAccount(): void;
  /** After a wipe, stores drop what they hold in memory, in the order in which they were built. */
  onWipe(listener: () => void): void;
  /** Ends with the next wipe, or with the stores. Work that outlasts a turn stores nothing after it. */
  untilWipe(): AbortSignal;
  clear(): void;
}

interface Needs {
  services: Pick<Services, 'openStore'>;
  lifetime: AbortSignal;
  onWriteFailure(): void;
}

export function createStorage({ services, ...needs }: Needs): Storage {
  const opened: Record<string, KeyValueStore> = {};
  const store = (name: string): KeyValueStore => (opened[name] ??= services.openStore(name));

  const declared = new Map<string, Declaration<unknown>>();
  const caches: (() => void)[] = [];
  const listeners: (() => void)[] = [];
  let untilWipe = new AbortController();
  needs.lifetime.addEventListener('abort', () => untilWipe.abort());

  function open<T>(name: string, format: Format<T>): Table<T> {
    function setAside(id: string, text: string): void {
      const aside = store(UNREADABLE);
      aside.set(`${aside.keys().length}/${name}/${id}`, text);
    }
    return createTable({ ...needs, store: () => store(name), setAside }, format);
  }

  function table<T>(name: string, declaration: Declaration<T>): Table<T> {
    if (declared.has(name)) throw new Error(`Two tables are named ${name}`);
    declared.set(name, declaration);
    return open(name, declaration);
  }

  function cached<T>(name: string, declaration: Declaration<T>): CachedTable<T> {
    const cache = cachedTable(table(name, declaration));
    caches.push(cache.forget);
    return cache;
  }

  const backedUp = new Map(
    BACKED_UP_NAMES.map((name) => {
      const cache = cached(name, { owner: 'account', version: 1, schema: BACKED_UP[name].schema });
      return [name, backedUpTable(cache, BACKED_UP[name])];
    }),
  );

  function erase(place: string): void {
    if (place.startsWith(RECORD)) store(RECORDS).remove(place.slice(RECORD.length));
    else for (const key of store(place).keys()) store(place).remove(key);
  }

  return {
    declared,
    table,
    cachedTable: cached,
    backedUp: (name) => backedUp.get(name) as BackedUpTable<ValueOf<typeof name>>,

    record(key, declaration) {
      declared.set(RECORD + key, declaration);

      const records = open(RECORDS, declaration);
      return {
        read: () => records.read(key),
        write: (value) => records.write(key, value),
        remove: () => records.remove(key),
      };
    },

    retire(keys) {
      const records = open(RECORDS, { version: 1, schema: v.unknown() });
      keys.filter((key) => records.read(key) !== undefined).forEach(records.remove);
    },

    wipeAccount() {
      untilWipe.abort();
      untilWipe = new AbortController();

      erase(UNREADABLE);
      for (const [place, { owner }] of declared) if (owner === 'account') erase(place);
      for (const reset of [...caches, ...listeners]) reset();
    },

    onWipe: (listener) => void listeners.push(listener),
    untilWipe: () => untilWipe.signal,
    clear: () => [RECORDS, UNREADABLE, ...declared.keys()].forEach(erase),
  };
}
