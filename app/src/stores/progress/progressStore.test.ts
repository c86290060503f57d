import { quizEarnsXp } from '@learning-feed/core/progress/day';
import { lastDays } from '@learning-feed/core/progress/history';
import { makeDay } from '../../../../core/test/rows';
import { habitRig } from '../../../test/habitRig';

const FIVE = [1, 2, 3, 4, 5];

test('each read says what it earned, and only the goal is felt', () => {
  const app = habitRig();
  const rewards = app.read(1, 1, 2, 3, 4, 5, 6);

  expect(rewards.map((reward) => reward?.xp)).toEqual([15, undefined, 10, 10, 10, 30, 10]);
  expect(rewards.filter((reward) => reward?.reachedGoal)).toEqual([{ xp: 30, reachedGoal: true }]);
  expect(app.haptic.mock.calls).toEqual([['success']]);
  expect(app.relaunch().xp()).toBe(85);
});

test('removing a recent row and reading it again earns nothing', () => {
  const app = habitRig();
  app.read(1);
  app.replica.edit({ kind: 'recent', id: 'en:1', deleted: true });

  expect(app.read(1)).toEqual([null]);
  expect(app.replica.get('recent', 'en:1')).toMatchObject({ counted: true });
});

test('a read that cannot be stored promises no XP, and counts once there is room', () => {
  const app = habitRig();

  app.disk.full = true;
  expect(app.read(1)).toEqual([null]);
  expect(app.progress.getState().day.articlesRead).toBe(0);

  app.disk.full = false;
  expect(app.read(1)).toEqual([{ xp: 15, reachedGoal: false }]);
});

test("another device's reads add to today's count", () => {
  const app = habitRig('2027-03-10T12:00+03:00');
  app.read(1, 2, 3);
  app.replica.mergePulled([makeDay('2027-03-10', [4, 5])]);

  expect(app.progress.getState().day.articlesRead).toBe(5);
});

test.each([
  ['23', ['2027-03-27T23:30+01:00', '2027-03-28T23:30+02:00', '2027-03-29T00:10+02:00']],
  ['25', ['2027-10-30T00:10+02:00', '2027-10-31T23:50+01:00', '2027-11-01T23:50+01:00']],
])('a streak runs through a day of %s hours', (_hours, times) => {
  const app = habitRig();
  for (const time of times) {
    app.resumeAt(time);
    app.read(...FIVE);
  }
  const chart = lastDays(app.replica.list('day'), app.device.getState().today);

  expect(app.streak()).toEqual({ current: 3, best: 3 });
  expect(new Set(chart.map(({ id }) => id)).size).toBe(14);
  expect(chart.slice(-4).map(({ articlesRead }) => articlesRead)).toEqual([0, 5, 5, 5]);
});

test('a read after local midnight counts for the local date', () => {
  const app = habitRig('2027-03-10T01:30+03:00');
  app.read(1);

  expect(app.replica.list('day')).toMatchObject([{ id: '2027-03-10', articlesRead: 1 }]);
});

test('flying back over the date line keeps the streak, and no date pays its goal twice', () => {
  const app = habitRig();
  for (const date of ['06', '07', '08', '09', '10', '11']) {
    app.resumeAt(`2027-05-${date}T08:00+09:00`);
    app.read(...FIVE);
  }

  app.resumeAt('2027-05-10T21:00-10:00');
  expect(app.streak().current).toBe(6);
  expect(app.read(6, 7, 8, 9, 10).map((reward) => reward?.xp)).toEqual([10, 10, 10, 10, 10]);

  app.resumeAt('2027-05-11T09:00-10:00');
  expect(app.read(...FIVE)).toEqual([null, null, null, null, null]);
  expect(app.streak()).toEqual({ current: 6, best: 6 });
});

test('resuming the next morning starts a new day, with its quiz XP to earn', async () => {
  const app = habitRig('2027-03-10T23:00+03:00');
  app.read(...FIVE);
  await app.quiz.getState().start();

  app.resumeAt('2027-03-11T08:00+03:00');
  const { day } = app.progress.getState();

  expect(day).toMatchObject({ id: '2027-03-11', articlesRead: 0 });
  expect(quizEarnsXp(day)).toBe(true);
  expect(app.streak().current).toBe(1);
});

test('a launch tells a long streak without reading its days', () => {
  const app = habitRig();
  const dates = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) => `2027-03-0${day}`);
  app.replica.mergeBackup(dates.map((date) => makeDay(date, FIVE)));
  app.read(...FIVE);

  dates.forEach(app.disk.openStore('days').remove);
  expect(app.relaunch().progress.getState().streak).toBe(10);
});
