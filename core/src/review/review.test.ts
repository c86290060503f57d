import fc from 'fast-check';
import * as v from 'valibot';
import { makeCard } from '../../test/cards';
import { addDays } from '../model/calendar';
import { dueReviews, REVIEWS_PER_DAY } from './due';
import { rememberedByCategory } from './remembered';
import { answered, enrol, intervalOf, isLater, reviewSchema, type Review } from './review';

const day = (count: number) => addDays('2027-03-20', count);
const readOn = (count: number, pageId = 1) => enrol(makeCard(pageId), day(count));
const answer = (review: Review, count: number, right: boolean) =>
  answered(review, { at: Date.parse(day(count)), right }, day(count));
const dueIds = (reviews: Review[], count: number) =>
  dueReviews(reviews, day(count)).map(({ card }) => card.pageId);
const manyReads = (length: number) => Array.from({ length }, (_, index) => readOn(0, index + 1));

describe('scheduling', () => {
  test('a read falls due the next day', () => {
    expect(dueIds([readOn(0)], 0)).toEqual([]);
    expect(dueIds([readOn(0)], 1)).toEqual([1]);
  });

  test('a miss returns the next day, and a right answer after five', () => {
    const reviews = [answer(readOn(0, 1), 1, false), answer(readOn(0, 2), 1, true)];

    expect([1, 2, 5, 6].map((count) => dueIds(reviews, count))).toEqual([[], [1], [1], [1, 2]]);
  });

  test('whatever the answers and the clock do, a review can be stored and a miss is never later', () => {
    const answers = fc.array(fc.tuple(fc.integer({ min: -400, max: 4000 }), fc.boolean()), {
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(answers, (history) => {
        let review = readOn(0);
        for (const [count, right] of history) {
          const [hit, miss] = [answer(review, count, true), answer(review, count, false)];
          expect(intervalOf(miss)).toBeLessThanOrEqual(intervalOf(hit));

          review = v.parse(reviewSchema, right ? hit : miss);
          expect(dueIds([review], count)).toEqual([]);
        }
      }),
      { seed: 1 },
    );
  });

  test('a wrong clock does not put a review off for years', () => {
    expect(dueIds([answer(readOn(0), 3000, true)], 2)).toEqual([1]);
  });

  test('a reader who flies west is not asked again what they have just answered', () => {
    expect(dueIds([answer(readOn(0), 2, true)], 1)).toEqual([]);
  });
});

describe('the daily limit', () => {
  test('a year away leaves ten to do', () => {
    expect(dueIds(manyReads(300), 365)).toHaveLength(REVIEWS_PER_DAY);
  });

  test("today's answers use up today's ten, and not tomorrow's", () => {
    const reviews = manyReads(30).map((review, index) =>
      index < 7 ? answer(review, 1, true) : review,
    );

    expect(dueIds(reviews, 1)).toHaveLength(3);
    expect(dueIds(reviews, 2)).toHaveLength(10);
  });

  test('a miss goes first, and a new read is not stuck behind old ones', () => {
    const reviews = [...manyReads(50), readOn(99, 51), answer(readOn(0, 52), 1, false)];

    expect(dueIds(reviews, 100).slice(0, 2)).toEqual([52, 51]);
  });
});

test('of two reviews, the later answer wins, and any answer beats a later read', () => {
  const [early, late] = [answer(readOn(0), 1, true), answer(readOn(0), 5, false)];

  expect([isLater(late, early), isLater(early, late), isLater(late, late)]).toEqual([
    true,
    false,
    false,
  ]);
  expect([isLater(early, readOn(9)), isLater(readOn(9), early)]).toEqual([true, false]);
});

describe('what is remembered', () => {
  test('is counted by category, the fullest first', () => {
    const reviews = (['science', 'history', null, 'history'] as const).map((category, index) =>
      enrol(makeCard(index + 1, { category }), day(0)),
    );

    expect(rememberedByCategory(reviews, day(0))).toEqual([
      { category: 'history', count: 2 },
      { category: 'science', count: 1 },
      { category: null, count: 1 },
    ]);
  });

  test('fades unless it is reviewed, and ends with a miss', () => {
    const isRemembered = (review: Review, count: number) =>
      rememberedByCategory([review], day(count)).length > 0;

    expect(isRemembered(readOn(0), 7)).toBe(true);
    expect(isRemembered(readOn(0), 30)).toBe(false);
    expect(isRemembered(answer(readOn(0), 1, true), 30)).toBe(true);
    expect(isRemembered(answer(readOn(0), 1, false), 1)).toBe(false);
  });
});
