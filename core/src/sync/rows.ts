import * as v from 'valibot';
import { calendarDateSchema } from '../model/calendar';
import { articleIdSchema, cardSchema } from '../model/card';
import { CATEGORIES } from '../model/category';
import { between, wholeNumber } from '../model/numbers';
import { instantSchema } from './stamp';

export const ROW_KINDS = ['saved', 'recent', 'day'] as const;
export const MAX_READS_PER_DAY = 1000;
const MAX_QUIZ_XP = 25;

const WRONG_CARD = 'the card must be that of the row';

/** A set is kept as a sorted list, so that equal sets are equal JSON. */
export function sortedSet<T extends string>(items: readonly T[]): T[] {
  return [...new Set(items)].sort();
}

const stamped = { id: articleIdSchema, stamp: instantSchema };
const live = { ...stamped, deleted: v.literal(false), card: cardSchema };
const tombstone = { ...stamped, deleted: v.literal(true) };

export const savedRowSchema = v.pipe(
  v.variant('deleted', [
    v.object({ kind: v.literal('saved'), ...live, savedAt: instantSchema }),
    v.object({ kind: v.literal('saved'), ...tombstone }),
  ]),
  v.check((row) => row.deleted || row.card.id === row.id, WRONG_CARD),
);

export const recentRowSchema = v.pipe(
  v.variant('deleted', [
    v.object({
      kind: v.literal('recent'),
      ...live,
      readAt: instantSchema,
      progress: between(0, 1),
      counted: v.boolean(),
    }),
    v.object({ kind: v.literal('recent'), ...tombstone }),
  ]),
  v.check((row) => row.deleted || row.card.id === row.id, WRONG_CARD),
);

export const dayRowSchema = v.pipe(
  v.object({
    kind: v.literal('day'),
    id: calendarDateSchema,
    articleIds: v.pipe(v.array(articleIdSchema), v.maxLength(MAX_READS_PER_DAY)),
    categories: v.pipe(v.array(v.picklist(CATEGORIES)), v.maxLength(CATEGORIES.length)),
    /** Null until the day's quiz is attempted. */
    quizXp: v.nullable(wholeNumber(0, MAX_QUIZ_XP)),
    /** Outlasts the ids, which the server forgets. XP and the goal follow from it. */
    articlesRead: wholeNumber(0, MAX_READS_PER_DAY),
  }),
  v.transform((day) => {
    const articleIds = sortedSet(day.articleIds);
    const articlesRead = Math.max(day.articlesRead, articleIds.length);
    return { ...day, articleIds, categories: sortedSet(day.categories), articlesRead };
  }),
);

export const rowSchema = v.union([savedRowSchema, recentRowSchema, dayRowSchema]);

type SavedRow = v.InferOutput<typeof savedRowSchema>;
export type RecentRow = v.InferOutput<typeof recentRowSchema>;
export type DayRow = v.InferOutput<typeof dayRowSchema>;

export type SavedArticle = Extract<SavedRow, { deleted: false }>;
export type RecentRead = Extract<RecentRow, { deleted: false }>;

/** A row about one article. The later edit replaces it whole. */
export type StampedRow = SavedRow | RecentRow;
export type Row = StampedRow | DayRow;
export type RowKind = Row['kind'];
export type RowOf<K extends RowKind> = { saved: SavedRow; recent: RecentRow; day: DayRow }[K];
