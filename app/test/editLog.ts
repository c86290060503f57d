import { blankIds, keepsIds } from '@learning-feed/core/sync/kinds/day';
import { RECENT_KEPT } from '@learning-feed/core/sync/kinds/recent';
import { ROW_KINDS, type DayRow, type Row, type StampedRow } from '@learning-feed/core/sync/rows';
import type { Phone } from './accountRig';

interface Edit {
  phone: Phone;
  row: StampedRow;
}

const titleOf = (row: StampedRow) => (row.deleted ? 'removed' : row.card.title);
const union = (sets: string[][]) => [...new Set(sets.flat())].sort();
const isBlanked = (row: Row): row is DayRow => row.kind === 'day' && !keepsIds(row.id, Date.now());

function rowsOn({ replica }: Phone) {
  const rows = ROW_KINDS.flatMap((kind): readonly Row[] => replica.list(kind));
  return Object.fromEntries(
    rows.map((row) => [`${row.kind} ${row.id}`, isBlanked(row) ? blankIds(row) : row]),
  );
}

/**
 * Works out, without the merge, what sync may end with. An edit must give way to one that was made in
 * sight of it. Of edits made apart, any may win.
 */
export function createEditLog() {
  const standing = new Map<string, Edit[]>();
  const days = new Map<string, DayRow[]>();
  let count = 0;

  return {
    /** `edit` is given a title by which to know its row again. */
    note(phone: Phone, kind: StampedRow['kind'], pageId: number, edit: (title: string) => void) {
      const id = `en:${pageId}`;
      const seen = phone.replica.get(kind, id);
      const inSight = ({ row }: Edit) =>
        seen && titleOf(row) === titleOf(seen) && (!row.deleted || row.stamp === seen.stamp);
      const rivals = (standing.get(`${kind} ${id}`) ?? []).filter(
        (other) => other.phone !== phone && !inSight(other),
      );

      edit(`Edit ${++count}`);
      standing.set(`${kind} ${id}`, [...rivals, { phone, row: phone.replica.get(kind, id)! }]);
    },

    noteDay: (day: DayRow) => days.set(day.id, [...(days.get(day.id) ?? []), day]),

    expectEveryEditOn([first, ...others]: Phone[]) {
      const rows = rowsOn(first!);
      for (const other of others) expect(rowsOn(other)).toEqual(rows);

      const recentIsFull = first!.replica.list('recent').length === RECENT_KEPT;
      for (const [key, edits] of standing) {
        const row = rows[key] as StampedRow | undefined;
        if (!row && recentIsFull && key.startsWith('recent')) continue;
        expect(edits.map((edit) => titleOf(edit.row))).toContain(row && titleOf(row));
      }

      for (const [date, versions] of days) {
        const day = rows[`day ${date}`] as DayRow;
        const articleIds = union(versions.map((version) => version.articleIds));
        const scores = versions.flatMap((version) => version.quizXp ?? []);

        expect(day).toMatchObject({
          articlesRead: isBlanked(day)
            ? Math.max(...versions.map((version) => version.articlesRead))
            : articleIds.length,
          categories: union(versions.map((version) => version.categories)),
          quizXp: scores.length > 0 ? Math.max(...scores) : null,
        });
      }
    },
  };
}
