import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { addDays, calendarDateSchema, localDate, type CalendarDate } from '../../model/calendar';
import { articleIdSchema } from '../../model/card';
import { CATEGORIES } from '../../model/category';
import { wholeNumber } from '../../model/numbers';
import type { Kind } from '../kind';
import { sortedSet } from '../versions';

export const MAX_READS_PER_DAY = 1000;
const MAX_QUIZ_XP = 25;
const IDS_KEPT_DAYS = 30;

const schema = selfVersioned({
  version: 1,
  schema: v.pipe(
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
  ),
});

type Day = v.InferOutput<typeof schema>;

function merge(a: Day, b: Day): Day {
  const articleIds = sortedSet([...a.articleIds, ...b.articleIds]).slice(0, MAX_READS_PER_DAY);

  return {
    kind: 'day',
    id: a.id,
    articleIds,
    categories: sortedSet([...a.categories, ...b.categories]),
    quizXp: a.quizXp === null ? b.quizXp : Math.max(a.quizXp, b.quizXp ?? 0),
    articlesRead: Math.max(a.articlesRead, b.articlesRead, articleIds.length),
  };
}

/** The server blanks the ids of days before this one, so that it holds no lasting reading history. */
export function oldestDayWithIds(serverTime: number): CalendarDate {
  return addDays(localDate(serverTime, 0), -IDS_KEPT_DAYS);
}

/** A day that a wrong clock dated years ahead would never grow old, so it keeps none either. */
export function keepsIds(date: CalendarDate, serverTime: number): boolean {
  const oldest = oldestDayWithIds(serverTime);
  return date >= oldest && date <= addDays(oldest, 2 * IDS_KEPT_DAYS);
}

export function blankIds(row: Day): Day {
  return { ...row, articleIds: [] };
}

export const day: Kind<Day> = {
  table: 'days',
  schema,
  merge,
  stamp: null,
  retention: {
    trim: { isDue: ({ id }, serverTime) => !keepsIds(id, serverTime), trimmed: blankIds },
  },
};
