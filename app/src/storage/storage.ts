import type { Format } from '@learning-feed/core/format/format';
import type { KeyValueStore, Services } from '../platform/services';
import { cachedTable } from './cachedTable';
import { createTable, type Table } from './table';

const RECORDS = 'records';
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
  table<T>(name: string, declaration: Declaration<T>): Table<T>;
  /** Reads each row only once. `readAll` gives the same array until a row changes. */
  cachedTable<T>(name: string, declaration: Declaration<T>): Table<T>;
  record<T>(key: string, declaration: Declaration<T>): StoredRecord<T>;
  /** Removes all that belongs to the account, and writes no tombstones. */
  wipeAccount(): void;
  /** After a wipe, stores drop what they hold in memory, in the order in which they were built. */
  onWipe(listener: () => void): void;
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

  const tables = { device: new Set([RECORDS]), account: new Set([UNREADABLE]) };
  const accountRecords = new Set<string>();
  const caches: (() => void)[] = [];
  const listeners: (() => void)[] = [];

  function open<T>(name: string, format: Format<T>): Table<T> {
    function setAside(id: string, text: string): void {
      const aside = store(UNREADABLE);
      aside.set(`${aside.keys().length}/${name}/${id}`, text);
    }
    return createTable({ ...needs, store: () => store(name), setAside }, format);
  }

  function table<T>(name: string, declaration: Declaration<T>): Table<T> {
    tables[declaration.owner].add(name);
    return open(name, declaration);
  }

  function empty(name: string): void {
    for (const key of store(name).keys()) store(name).remove(key);
  }

  return {
    table,

    cachedTable(name, declaration) {
      const cached = cachedTable(table(name, declaration));
      caches.push(cached.forget);
      return cached;
    },

    record(key, declaration) {
      if (declaration.owner === 'account') accountRecords.add(key);

      const records = open(RECORDS, declaration);
      return {
        read: () => records.read(key),
        write: (value) => records.write(key, value),
        remove: () => records.remove(key),
      };
    },

    wipeAccount() {
      tables.account.forEach(empty);
      for (const key of accountRecords) store(RECORDS).remove(key);
      for (const reset of [...caches, ...listeners]) reset();
    },

    onWipe: (listener) => void listeners.push(listener),
    clear: () => [...tables.device, ...tables.account].forEach(empty),
  };
}
