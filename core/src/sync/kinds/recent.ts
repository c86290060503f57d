import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { between } from '../../model/numbers';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';
import { live, tombstone, withItsOwnCard } from './aboutArticle';

/** Twice what is shown, so that tombstones have room to last. */
export const RECENT_KEPT = 200;

const kind = v.literal('recent');
const reached = v.object({ progress: between(0, 1), counted: v.boolean() });

const fields = withItsOwnCard(
  v.variant('deleted', [
    v.object({ kind, ...live, readAt: instantSchema, ...reached.entries }),
    v.object({ kind, ...tombstone, ...v.partial(reached).entries }),
  ]),
);

type RecentRow = v.InferOutput<typeof fields>;

/** A tombstone says both how far the article was read and whether it counted, or neither. */
function tidy(row: RecentRow): RecentRow {
  if (!row.deleted) return row;

  const { progress = 0, counted = false, ...bare } = row;
  return progress > 0 || counted ? { ...bare, progress, counted } : bare;
}

const unread = (row: RecentRow): RecentRow => ({ ...row, progress: 0, counted: false });

/**
 * The later visit or removal, with the furthest that either reached. A tombstone has to carry that
 * too, or the result would depend on whether it met the earlier visit or the later one first.
 */
function merge(a: RecentRow, b: RecentRow): RecentRow {
  return tidy({
    ...later(unread(a), unread(b)),
    progress: Math.max(a.progress ?? 0, b.progress ?? 0),
    counted: a.counted === true || b.counted === true,
  });
}

export const recent: Kind<RecentRow> = {
  table: 'recent',
  schema: selfVersioned({ version: 1, schema: v.pipe(fields, v.transform(tidy)) }),
  merge,
  stamp: { times: ['readAt'] },
  retention: { cap: RECENT_KEPT },
};
