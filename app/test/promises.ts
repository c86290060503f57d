import type { Row } from '@learning-feed/core/sync/rows';
import type { Phone } from './accountRig';

const KINDS = ['saved', 'recent', 'day', 'sticker'];

export function rowsOn({ replica, storage }: Phone): Row[] {
  const known = KINDS.filter((kind) => kind !== 'sticker' || storage.declared.has('stickers'));
  return known.flatMap((kind) => replica.list(kind));
}

/** Every edit holds something that no other does, by which it is known wherever it turns up. */
function signsOf(row): string[] {
  if (row.kind === 'day') return row.articleIds;
  if (row.deleted) return [`${row.kind} ${row.id} removed at ${row.stamp}`];
  return [row.text ?? row.card.title];
}

/** What one account's reader has been promised, worked out from what people did and without the merge. */
export function createPromises() {
  const welcome = new Set<string>();
  const handedIn: Row[] = [];
  const removals: Row[] = [];

  return {
    /** The rows were made for this account, or someone said yes to merging them into it. */
    allow: (rows: Row[]) => rows.flatMap(signsOf).forEach((sign) => welcome.add(sign)),
    /** Someone removed a row while their device held this account's data. */
    noteRemoval: (tombstone: Row) => removals.push(tombstone),
    /** A device held these rows when a sync began that then ended well. */
    noteSynced: (rows: Row[]) => handedIn.push(...rows.filter((row) => !row.deleted)),

    expectKeptOn(phone: Phone) {
      const strangers = rowsOn(phone)
        .flatMap(signsOf)
        .filter((sign) => !welcome.has(sign));
      expect({ strangers }).toEqual({ strangers: [] });

      for (const row of handedIn) {
        const held = phone.replica.get(row.kind, row.id);
        expect(held).toBeDefined();

        if (held.deleted) {
          expect(removals).toContainEqual(
            expect.objectContaining({ kind: row.kind, id: row.id, stamp: held.stamp }),
          );
          expect(held.stamp).toBeGreaterThan(row.stamp);
        } else if (row.kind === 'recent') {
          expect(held.progress).toBeGreaterThanOrEqual(row.progress);
          if (row.counted) expect(held.counted).toBe(true);
        } else if (row.kind === 'day') {
          expect(held.articleIds).toEqual(expect.arrayContaining(row.articleIds));
        }
      }
    },
  };
}
