import type { CalendarDate } from '../model/calendar';
import type { Card } from '../model/card';
import { MAX_READS_PER_DAY } from '../sync/kinds/day';
import { mergeRows } from '../sync/merge';
import type { DayRow } from '../sync/rows';

export const DAILY_GOAL = 5;
export const XP = { read: 10, newCategory: 5, goal: 20, correctAnswer: 5 } as const;

export function emptyDay(date: CalendarDate): DayRow {
  return { kind: 'day', id: date, articleIds: [], categories: [], quizXp: null, articlesRead: 0 };
}

export function goalMet(day: DayRow): boolean {
  return day.articlesRead >= DAILY_GOAL;
}

export function dayXp(day: DayRow): number {
  const reading = day.articlesRead * XP.read + day.categories.length * XP.newCategory;
  return reading + (goalMet(day) ? XP.goal : 0) + (day.quizXp ?? 0);
}

export interface CountedRead {
  day: DayRow;
  /** All that this read earned, the goal's bonus included. */
  xp: number;
  reachedGoal: boolean;
}

/** Null when the read earns nothing: an article counts once a day. */
export function countRead(
  before: DayRow,
  { id, category }: Pick<Card, 'id' | 'category'>,
): CountedRead | null {
  if (before.articleIds.includes(id) || before.articlesRead >= MAX_READS_PER_DAY) return null;

  const read = { ...emptyDay(before.id), articleIds: [id], categories: category ? [category] : [] };
  const day = mergeRows(before, read);
  return { day, xp: dayXp(day) - dayXp(before), reachedGoal: goalMet(day) && !goalMet(before) };
}

/** Only the day's first quiz earns XP. */
export function quizEarnsXp(day: DayRow): boolean {
  return day.quizXp === null;
}

/** Records the score so far of the attempt that earns XP. A score of 0 uses the attempt up too. */
export function scoreQuiz(day: DayRow, correctAnswers: number): DayRow {
  return { ...day, quizXp: Math.max(day.quizXp ?? 0, correctAnswers * XP.correctAnswer) };
}
