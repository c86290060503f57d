import { makeCard } from '../../test/cards';
import { makeDay } from '../../test/rows';
import { countRead, dayXp, emptyDay, goalMet, quizEarnsXp, scoreQuiz } from './day';

const TODAY = '2027-03-10';

test('a read earns 10 XP, and 5 more for the first of its category', () => {
  const first = countRead(emptyDay(TODAY), makeCard(1, { category: 'history' }))!;

  expect(first).toMatchObject({ xp: 15, reachedGoal: false, day: { articlesRead: 1 } });
  expect(countRead(first.day, makeCard(2, { category: 'history' }))?.xp).toBe(10);
  expect(countRead(first.day, makeCard(2, { category: 'sports' }))?.xp).toBe(15);
  expect(countRead(first.day, makeCard(2, { category: null }))?.xp).toBe(10);
});

test('an article counts once a day, under whatever category', () => {
  expect(countRead(makeDay(TODAY, [1]), makeCard(1, { category: 'nature' }))).toBeNull();
});

test('the fifth read meets the goal and earns its 20 XP; the sixth does not', () => {
  const four = makeDay(TODAY, [1, 2, 3, 4], { categories: ['science'] });
  const fifth = countRead(four, makeCard(5))!;

  expect([goalMet(four), goalMet(fifth.day)]).toEqual([false, true]);
  expect(fifth).toMatchObject({ xp: 30, reachedGoal: true });
  expect(countRead(fifth.day, makeCard(6))).toMatchObject({ xp: 10, reachedGoal: false });
});

test('a quiz pays 5 XP an answer, and is used up even by a score of nothing', () => {
  expect(quizEarnsXp(emptyDay(TODAY))).toBe(true);
  expect(quizEarnsXp(scoreQuiz(emptyDay(TODAY), 0))).toBe(false);
  expect(dayXp(scoreQuiz(emptyDay(TODAY), 4))).toBe(20);
});

test('a lower score takes nothing from one that came from another device', () => {
  expect(scoreQuiz(makeDay(TODAY, [], { quizXp: 20 }), 1).quizXp).toBe(20);
});
