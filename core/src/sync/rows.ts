import * as v from 'valibot';
import { readValue, type Reading } from '../format/format';
import type { AnyRow, Kind } from './kind';
import * as registry from './registry';

export type RowKind = keyof typeof registry;

type Rows = { [K in RowKind]: v.InferOutput<(typeof registry)[K]['schema']> };

export type RowOf<K extends RowKind> = Rows[K];
export type Row = RowOf<RowKind>;
export type RowKey = Pick<Row, 'kind' | 'id'>;
export type StampedRow = Extract<Row, { stamp: number }>;
/** A row that is no tombstone. */
export type Live<K extends RowKind> = Exclude<RowOf<K>, { deleted: true }>;

export type SavedArticle = Live<'saved'>;
export type RecentRead = Live<'recent'>;
export type DayRow = RowOf<'day'>;

export const ROW_KINDS = Object.keys(registry) as RowKind[];

/** The registry, for code that treats all kinds alike. Hand a kind only its own rows. */
export const KINDS: Record<RowKind, Kind<Row>> = registry;

export const keyOf = ({ kind, id }: RowKey): string => `${kind}/${id}`;
export const isStamped = (row: Row): row is StampedRow => 'stamp' in row;
export const isTombstone = (row: AnyRow): boolean => row.deleted === true;

const namedSchema = v.object({ kind: v.string() });

/** A row of a kind that this release does not know is a newer one. */
export function readRow(value: unknown): Reading<Row> {
  if (!v.is(namedSchema, value)) return { outcome: 'damaged', field: 'kind' };

  const kind = ROW_KINDS.find((known) => known === value.kind);
  return kind ? readValue(KINDS[kind].schema, value) : { outcome: 'newer' };
}
