import type * as v from 'valibot';

/** A table of one person's data that goes in the backup, and does not sync. */
export interface BackedUp<T> {
  /** Made with `selfVersioned` if it is an object's. */
  schema: v.GenericSchema<unknown, T>;
  /** For values that name their own key. Without it, the file lists `{id, value}` pairs. */
  idOf?(value: T): string;
  /** What to keep when both have a value. Importing a file twice must change nothing. */
  merge(held: T, imported: T): T;
}
