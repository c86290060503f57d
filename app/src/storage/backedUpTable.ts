import type { BackedUp } from '@learning-feed/core/backup/backedUp';
import type { Unsubscribe } from '../platform/services';
import type { CachedTable } from './cachedTable';

/** A cached table that a backup carries, and that does not sync. */
export interface BackedUpTable<T> extends CachedTable<T> {
  /** False when they could not all be stored. */
  mergeBackup(values: readonly { id: string; value: T }[]): boolean;
  onImport(listener: () => void): Unsubscribe;
}

export function backedUpTable<T>(table: CachedTable<T>, { merge }: BackedUp<T>): BackedUpTable<T> {
  const listeners = new Set<() => void>();

  function take({ id, value }: { id: string; value: T }): boolean {
    const held = table.read(id);
    const kept = held === undefined ? value : merge(held, value);
    return kept === held || table.write(id, kept);
  }

  return {
    ...table,

    mergeBackup(values) {
      const whole = values.every(take);
      listeners.forEach((listener) => listener());
      return whole;
    },

    onImport(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
