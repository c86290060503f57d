import { addDays } from '@learning-feed/core/model/calendar';
import { WAITING_KEPT } from '@learning-feed/core/review/waiting';
import { REVIEWS_KEPT } from '@learning-feed/core/sync/kinds/review';
import { makeCard } from '../../../../core/test/cards';
import { habitRig } from '../../../test/habitRig';

/** A review for each of so many days back. Those of even days were answered rightly. */
function phoneOfVersion1(count: number) {
  const app = habitRig();

  for (let age = 1; age <= count; age++) {
    const date = addDays('2027-03-10', -age);
    const lastAnswer = age % 2 === 0 ? { at: Date.parse(date), right: true } : null;
    const value = { card: makeCard(age), stability: 4.5, difficulty: 5, date, lastAnswer };
    app.disk.openStore('reviews').set(`en:${age}`, JSON.stringify({ version: 1, value }));
  }
  return app;
}

test('the latest schedules are kept, and every right answer is still counted', async () => {
  const { review, disk } = phoneOfVersion1(1200);
  const { load, reviews, reviewOf, remembered, isRemembered } = review.getState();
  await load();

  expect(reviews()).toHaveLength(REVIEWS_KEPT + WAITING_KEPT);
  expect(['en:1', 'en:2'].map(reviewOf)).toMatchObject([
    { dueOn: '2027-03-10' },
    { dueOn: '2027-03-13' },
  ]);
  expect(remembered().counts).toEqual([{ category: 'science', count: 600 }]);
  expect(['en:1199', 'en:1200'].map(isRemembered)).toEqual([false, true]);
  expect(disk.openStore('reviews').keys()).toEqual([]);
});

test('on a full device nothing is lost, and the next launch finishes the work', async () => {
  const first = phoneOfVersion1(6);
  first.disk.full = true;
  await first.review.getState().load();
  first.disk.full = false;

  const { load, reviews } = first.relaunch().review.getState();
  await load();
  expect(reviews()).toHaveLength(6);
});

test('nothing reaches the account that starts fresh meanwhile', async () => {
  const { review, storage } = phoneOfVersion1(6);
  const loading = review.getState().load();
  await Promise.resolve();
  storage.wipeAccount();
  await loading;

  expect(review.getState().reviews()).toEqual([]);
  expect(review.getState().remembered().counts).toEqual([]);
});
