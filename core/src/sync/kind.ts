import type * as v from 'valibot';

/** What every row has. A removal is a row too, a tombstone, with `deleted: true`. */
export interface AnyRow {
  kind: string;
  id: string;
  stamp?: number;
  deleted?: boolean;
}

/** All that devices, backups and the server need to know of one kind of row. */
export interface Kind<R extends AnyRow> {
  /** The name of the device's table, and of the backup's section. */
  table: string;
  /** Made with `selfVersioned`. An absent field is unknown to its writer; null clears one. */
  schema: v.GenericSchema<unknown, R>;
  /** Commutative, associative and idempotent, so versions may arrive in any order, any number of times. */
  merge(a: R, b: R): R;
  /** Null when rows have no stamp. `times` are the other fields that a wrong clock would spoil. */
  stamp: { times: readonly string[] } | null;
  retention: {
    /** Only so many are kept, the newest by stamp. Rows without a cap count towards the account's limit. */
    cap?: number;
    /** What the server forgets of a row, and when. Devices keep it. */
    trim?: { isDue(row: R, serverTime: number): boolean; trimmed(row: R): R };
  };
}
