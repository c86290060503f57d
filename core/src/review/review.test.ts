import fc from 'fast-check';
import * as v from 'valibot';
import { makeCard } from '../../test/cards';
import { liveThrough } from '../../test/reviewYear';
import { addDays } from '../model/calendar';
import { REVIEWS_KEPT } from '../sync/kinds/review';
import { planDay } from './due';
import { isLearned, reviewSchema, type Review } from './review';
import { answered, answeredInQuiz, enrol } from './schedule';
import { fromVersion1 } from './version1';

const day = (count: number) => addDays('2027-03-20', count);
const readOn = (count: number, pageId = 1) => enrol(makeCard(pageId), day(count));
const answer = (review: Review, count: number, right: boolean) =>
  answered(review, { key: `key${count}`, right }, day(count));
const dueIds = (reviews: Review[], count: number) =>
  planDay(reviews, [], day(count)).due.map(({ card }) => card.pageId);
const manyReads = (length: number, count = 0, firstId = 1) =>
  Array.from({ length }, (_, index) => readOn(count, firstId + index));

describe('the schedule', () => {
  test('asks after a day, a week and three weeks, and then the article is learned', () => {
    const first = answer(readOn(0), 1, true);
    const second = answer(first, 8, true);

    expect([readOn(0), first, second].map(({ dueOn }) => dueOn)).toEqual([1, 8, 29].map(day));
    expect([second, answer(second, 29, true)].map(isLearned)).toEqual([false, true]);
  });

  test('whatever the answers and the clock do, a review can be stored and a miss returns sooner', () => {
    const answers = fc.array(fc.tuple(fc.integer({ min: -400, max: 4000 }), fc.boolean()));

    fc.assert(
      fc.property(answers, (history) => {
        let review = readOn(0);
        for (const [count, right] of history) {
          const [hit, miss] = [answer(review, count, true), answer(review, count, false)];
          expect(isLearned(hit) || miss.dueOn < hit.dueOn).toBe(true);

          review = v.parse(reviewSchema, right && !isLearned(hit) ? hit : miss);
          expect(dueIds([review], count)).toEqual([]);
        }
      }),
      { seed: 1 },
    );
  });

  test('a quiz moves no review on, and its miss brings one forward', () => {
    const review = answer(readOn(0), 1, true);
    const inQuiz = (right: boolean) => answeredInQuiz(review, { key: 'quiz', right }, day(3));

    expect(inQuiz(true)).toMatchObject({ dueOn: day(8), rights: 1, asked: ['key1', 'quiz'] });
    expect(inQuiz(false)).toMatchObject({ dueOn: day(4), askedOn: day(1) });
  });

  test('a wrong clock does not put a review off for years', () => {
    expect(dueIds([answer(readOn(0), 3000, true)], 2)).toEqual([1]);
  });

  test('a reader who flies west is not asked again what they have just answered', () => {
    expect(dueIds([answer(readOn(0), 2, false)], 1)).toEqual([]);
  });
});

describe("a day's plan", () => {
  test("today's answers, also of reviews that they ended, use up today's twenty alone", () => {
    const asked = manyReads(7, 0, 100).map((review) => answer(review, 1, true));
    const reviews = [...manyReads(40), ...asked.slice(3)];

    expect(planDay(reviews, asked.slice(0, 3), day(1)).due).toHaveLength(13);
    expect(planDay(reviews, asked.slice(0, 3), day(2)).due).toHaveLength(20);
  });

  test('sets five aside for new reads, however the day is split up, and counts the rest', () => {
    let reviews = [
      ...manyReads(30).map((review) => answer(review, 1, true)),
      ...manyReads(20, 7, 100),
    ];
    const planned = dueIds(reviews, 8);
    expect(planned.filter((pageId) => pageId >= 100)).toHaveLength(5);

    for (const pageId of planned) {
      const { due, ...counts } = planDay(reviews, [], day(8));
      expect(due[0].card.pageId).toBe(pageId);
      expect(counts).toMatchObject({ keptUp: 35, waiting: 15 });
      reviews = reviews.map((review) => (review === due[0] ? answer(review, 8, true) : review));
    }
  });
});

describe('a reader who is right 85% of the time', () => {
  const most = (days, figure: string) => Math.max(...days.map((each) => each[figure]));

  test('with five reads a day, is asked each within two days and at least three times', () => {
    const { days, reads } = liveThrough({ seed: 'year', days: 400, readsPerDay: 5 });
    const year = reads.filter((read) => read.day < 365);

    expect(
      year.filter(({ askedAfter }) => askedAfter[0] <= 2 && askedAfter.length >= 3),
    ).toHaveLength(1825);
    expect(most(days, 'questions')).toBe(20);
    expect(most(days, 'overdue')).toBeLessThanOrEqual(40);
  });

  test('after a month away, finds a usual day and has new reads asked on time', () => {
    const isAway = (count: number) => count >= 60 && count < 90;
    const { days, reads } = liveThrough({ seed: 'away', days: 150, readsPerDay: 5, isAway });
    const since = reads.filter((read) => read.day >= 90 && read.day < 148);

    expect(most(days, 'questions')).toBe(20);
    expect(since.every(({ askedAfter }) => askedAfter[0] <= 2)).toBe(true);
    expect(reads.every((read) => read.day >= 60 || read.askedAfter.length >= 3)).toBe(true);
  });

  test('with twenty reads a day, finishes all that review takes on', () => {
    const { days, reads } = liveThrough({ seed: 'keen', days: 200, readsPerDay: 20 });
    const started = reads.filter((read) => read.day < 120 && read.askedAfter.length > 0);

    expect(started.length).toBeGreaterThan(5 * 120);
    expect(started.filter(({ learned }) => !learned)).toEqual([]);
    expect(most(days, 'keptUp')).toBeLessThan(REVIEWS_KEPT * 0.6);
  });
});

test.each([
  [1.29, null, { dueOn: day(1), timesAsked: 0, wasRight: null }],
  [0.33, false, { dueOn: day(1), rights: 0, wasRight: false }],
  [4.55, true, { dueOn: day(5), rights: 1, wasRight: true }],
  [18.7, true, { dueOn: day(19), rights: 2 }],
  [64, true, { rights: 3 }],
])(
  "version 1's review of stability %d keeps its date and its standing",
  (stability, right, kept) => {
    const lastAnswer = right === null ? null : { at: 1, right };
    const stored = { card: makeCard(1), stability, difficulty: 5, date: day(0), lastAnswer };

    expect(fromVersion1(stored)).toMatchObject(kept);
  },
);
