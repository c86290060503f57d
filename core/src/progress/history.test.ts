import fc from 'fast-check';
import { makeDay } from '../../test/rows';
import { addDays, DAY_MS, localDate } from '../model/calendar';
import { CATEGORIES } from '../model/category';
import type { DayRow } from '../sync/rows';
import { countRead, emptyDay, quizEarnsXp, scoreQuiz } from './day';
import { currentStreak, lastDays, runUpTo, streakOf, totalXp } from './history';

const goalDay = (date: string) => makeDay(date, [1, 2, 3, 4, 5]);
const goalDays = (first: string, count: number) =>
  Array.from({ length: count }, (_, index) => goalDay(addDays(first, index)));

test('the days of the current streak are enough to tell its length, with any run known before', () => {
  const today = '2027-03-10';
  const days = fc.subarray(goalDays('2027-03-04', 10));

  fc.assert(
    fc.property(days, days, fc.nat(9), (met, metBefore, age) => {
      const dayAt = (date: string) => met.find(({ id }) => id === date);
      const dayBefore = (date: string) => metBefore.find(({ id }) => id === date) && dayAt(date);
      const known = runUpTo(addDays('2027-03-04', age), dayBefore);
      const run = runUpTo(addDays(today, -1), dayAt, known);

      expect(currentStreak(run, dayAt)).toBe(streakOf(met, today).current);
    }),
    { seed: 1 },
  );
});

test('a streak waits for today, grows with it, and ends after a missed day', () => {
  const three = goalDays('2027-03-07', 3);

  expect(streakOf(three, '2027-03-10')).toEqual({ current: 3, best: 3 });
  expect(streakOf([goalDay('2027-03-10'), ...three], '2027-03-10')).toEqual({
    current: 4,
    best: 4,
  });
  expect(streakOf([...three, makeDay('2027-03-10', [1, 2, 3, 4])], '2027-03-11')).toEqual({
    current: 0,
    best: 3,
  });
  expect(streakOf([...three, goalDay('2027-03-11')], '2027-03-11')).toEqual({
    current: 1,
    best: 3,
  });
});

test.each([
  ['spring', ['2027-03-27T23:50+01:00', '2027-03-28T23:50+02:00', '2027-03-29T00:10+02:00']],
  ['autumn', ['2027-10-30T00:10+02:00', '2027-10-31T23:50+01:00', '2027-11-01T23:50+01:00']],
])("a streak and the chart run through Berlin's %s clock change", (_season, times) => {
  const days = times.map((time) =>
    goalDay(localDate(Date.parse(time), Number(time.slice(-5, -3)) * 60)),
  );
  const today = days[2]!.id;

  expect(streakOf(days, today).current).toBe(3);
  expect(new Set(lastDays(days, today).map(({ id }) => id)).size).toBe(14);
  expect(lastDays(days, today).slice(-3)).toEqual(days);
});

test('a read after midnight in Istanbul counts for the local date', () => {
  expect(localDate(Date.parse('2027-03-09T22:30Z'), 180)).toBe('2027-03-10');
});

test('flying from Tokyo to Honolulu keeps the streak and pays no goal twice', () => {
  const days = goalDays('2027-05-06', 6);

  expect(streakOf(days, '2027-05-10')).toEqual({ current: 6, best: 6 });
  expect(countRead(days[4]!, { id: 'en:6', category: null })).toMatchObject({
    xp: 10,
    reachedGoal: false,
  });
});

test('days from a wrong clock make no streak', () => {
  const days = [...goalDays('2027-03-09', 2), ...goalDays('2035-01-01', 9)];

  expect(streakOf(days, '2027-03-10')).toEqual({ current: 2, best: 2 });
});

test('the chart moves on with the date', () => {
  const chart = lastDays([goalDay('2027-02-25'), goalDay('2027-03-10')], '2027-03-11');

  expect(chart[0]).toEqual(emptyDay('2027-02-26'));
  expect(chart.slice(-2)).toEqual([goalDay('2027-03-10'), emptyDay('2027-03-11')]);
});

describe('over random reads, time zones and clock changes', () => {
  const sitting = fc.record({
    hoursLater: fc.integer({ min: -30, max: 45 }),
    utcOffset: fc.constantFrom(-720, -600, -210, 0, 60, 120, 180, 345, 540, 840),
    pageIds: fc.array(fc.integer({ min: 1, max: 14 }), { maxLength: 9 }),
    quizScore: fc.option(fc.nat(5)),
  });
  const categoryOf = (pageId: number) => CATEGORIES[pageId % 7] ?? null;

  const lives = fc.array(sitting, { minLength: 1, maxLength: 30, size: 'max' }).map((sittings) => {
    const days = new Map<string, DayRow>();
    let now = Date.parse('2027-03-20T12:00Z');
    let paid = 0;

    const log = sittings.map(({ hoursLater, utcOffset, pageIds, quizScore }) => {
      now += hoursLater * 3_600_000;
      const date = localDate(now, utcOffset);
      let day = days.get(date) ?? emptyDay(date);

      for (const pageId of pageIds) {
        const counted = countRead(day, { id: `en:${pageId}`, category: categoryOf(pageId) });
        paid += counted?.xp ?? 0;
        day = counted?.day ?? day;
      }
      if (quizScore !== null && quizEarnsXp(day)) {
        paid += quizScore * 5;
        day = scoreQuiz(day, quizScore);
      }
      days.set(date, day);
      return { date, pageIds, quizScore };
    });

    const on = (date: string) => log.filter((entry) => entry.date === date);
    const readOn = (date: string) => [...new Set(on(date).flatMap(({ pageIds }) => pageIds))];
    return { days: [...days.values()], paid, on, readOn, today: log.at(-1)!.date };
  });

  test('each article, category, goal and quiz pays once a date, and the days add up to what was paid', () => {
    const property = fc.property(lives, ({ days, paid, on, readOn }) => {
      const owed = days.map(({ id: date }) => {
        const read = readOn(date);
        const categories = new Set(read.map(categoryOf).filter(Boolean));
        const firstScore = on(date).find(({ quizScore }) => quizScore !== null)?.quizScore ?? 0;
        return (
          read.length * 10 + categories.size * 5 + (read.length >= 5 ? 20 : 0) + firstScore * 5
        );
      });

      expect(paid).toBe(owed.reduce((sum, xp) => sum + xp));
      expect(totalXp(days)).toBe(paid);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('the best streak is the longest run of goals, and never below the current one', () => {
    const property = fc.property(lives, ({ days, readOn, today }) => {
      const runTo = (date: string): number =>
        readOn(date).length >= 5 ? 1 + runTo(addDays(date, -1)) : 0;
      const lived = days.filter(({ id }) => Date.parse(id) <= Date.parse(today) + DAY_MS);
      const { current, best } = streakOf(days, today);

      expect(best).toBe(Math.max(0, ...lived.map(({ id }) => runTo(id))));
      expect(current).toBe(Math.max(...[-1, 0, 1].map((offset) => runTo(addDays(today, offset)))));
      expect(best).toBeGreaterThanOrEqual(current);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
