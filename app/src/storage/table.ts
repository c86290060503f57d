import { readFormat, type Format } from '@learning-feed/core/format/format';
import type { KeyValueStore } from '../platform/services';

/** Rows of one format, one key each, so a write costs the same however many there are. */
export interface Table<T> {
  read(id: string): T | undefined;
  /** False when the row could not be stored, or could not be read again. The reader has then been told. */
  write(id: string, value: T): boolean;
  remove(id: string): boolean;
  ids(): string[];
  readAll(): readonly T[];
}

interface Needs {
  /** Opens the store when it is first needed. */
  store(): KeyValueStore;
  /** Once this ends, late replies can no longer write. */
  lifetime: AbortSignal;
  setAside(id: string, text: string): void;
  onWriteFailure(): void;
}

const MOST_NOTED = 50_000;

function decode<T>(text: string, format: Format<T>): T | undefined {
  try {
    const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
    const reading = readFormat(format, version, value);
    return reading.outcome === 'read' ? reading.value : undefined;
  } catch {
    return undefined;
  }
}

export function createTable<T>(
  { store, lifetime, setAside, onWriteFailure }: Needs,
  format: Format<T>,
): Table<T> {
  /** Changing one of these need not validate what it replaces. */
  const readable = new Set<string>();

  function noteReadable(id: string): void {
    if (readable.size >= MOST_NOTED) readable.clear();
    readable.add(id);
  }

  /** An unreadable row stays where a later release may read it, until its key is needed. */
  function keepIfUnreadable(id: string): void {
    const text = readable.has(id) ? undefined : store().get(id);
    if (text !== undefined && decode(text, format) === undefined) setAside(id, text);
  }

  function change(id: string, apply: () => void): boolean {
    if (lifetime.aborted) return false;
    try {
      keepIfUnreadable(id);
      noteReadable(id);
      apply();
      return true;
    } catch {
      onWriteFailure();
      return false;
    }
  }

  // The text is what is checked, since JSON has no place for some values, such as NaN.
  function encode(value: T): string {
    const text = JSON.stringify({ version: format.version, value });
    if (decode(text, format) === undefined) throw new Error('The value does not fit its format');
    return text;
  }

  function read(id: string): T | undefined {
    const text = store().get(id);
    const value = text === undefined ? undefined : decode(text, format);
    if (value !== undefined) noteReadable(id);
    return value;
  }

  const ids = (): string[] => store().keys();

  return {
    read,
    ids,
    readAll: () =>
      ids()
        .map(read)
        .filter((value) => value !== undefined),
    write: (id, value) => change(id, () => store().set(id, encode(value))),
    remove: (id) => change(id, () => store().remove(id)),
  };
}
