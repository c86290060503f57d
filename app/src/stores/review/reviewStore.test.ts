import { makeRecent } from '../../../../core/test/rows';
import { answer } from '../../../test/answering';
import { habitRig } from '../../../test/habitRig';

type App = ReturnType<typeof habitRig>;

const march = (date: number) => `2027-03-${date}T12:00+03:00`;

/** Starts a review on a day in March, and gives the articles that it asks about. */
function askedOn(app: App, date: number) {
  app.resumeAt(march(date));
  if (!app.reviewRound.getState().start()) return [];
  return app.reviewRound.getState().round!.questions.map(({ card }) => card.pageId);
}

const importInto = ({ storage }, reviews) =>
  storage.backedUp('reviews').mergeBackup(reviews.map((value) => ({ id: value.card.id, value })));

test('reads are asked the next day, for no XP, and a miss returns sooner', () => {
  const first = habitRig(march(10));
  first.read(1, 2);
  expect(askedOn(first, 10)).toEqual([]);

  const app = first.relaunch();
  expect(askedOn(app, 11)).toEqual([1, 2]);
  answer(app.reviewRound, true, false);

  expect(app.xp()).toBe(25);
  expect([11, 12, 16].map((date) => askedOn(app, date))).toEqual([[], [2], [2, 1]]);
});

test('leaving and restarting never gets past ten a day', () => {
  const first = habitRig(march(10));
  first.read(...Array.from({ length: 25 }, (_, index) => index + 1));
  expect(askedOn(first, 20)).toHaveLength(10);
  answer(first.reviewRound, true, false, true, true);

  const app = first.relaunch();
  expect(askedOn(app, 20)).toHaveLength(6);
  answer(app.reviewRound, true, true, true, true, true, true);
  expect(askedOn(app, 20)).toEqual([]);
});

test('reading an article again keeps its schedule', () => {
  const app = habitRig(march(10));
  app.read(1);
  askedOn(app, 11);
  answer(app.reviewRound, true);
  app.read(1);

  expect(askedOn(app, 12)).toEqual([]);
});

test.each(['mergePulled', 'mergeBackup'] as const)(
  'counted reads that come by %s enter review',
  (merge) => {
    const app = habitRig(march(12));
    const readAt = Date.parse(march(10));
    app.replica[merge]([{ ...makeRecent(1, readAt), counted: true }, makeRecent(2, readAt)]);

    expect(askedOn(app, 12)).toEqual([1]);
  },
);

test("starting fresh drops the last account's reviews", () => {
  const app = habitRig(march(10));
  app.read(1);
  expect(askedOn(app, 11)).toEqual([1]);
  app.storage.wipeAccount();

  expect(askedOn(app, 11)).toEqual([]);
  expect(app.relaunch().review.getState().reviews()).toEqual([]);
});

test('a corrupt review leaves the others whole', () => {
  const app = habitRig(march(10));
  app.read(1, 2);
  app.disk.openStore('reviews').set('en:1', '{"version":1,"value":{"stability":0}}');

  expect(askedOn(app.relaunch(), 11)).toEqual([2]);
});

describe('importing', () => {
  function oldPhonesReviews() {
    const old = habitRig(march(10));
    old.read(1, 2, 3);
    askedOn(old, 11);
    answer(old.reviewRound, true, true, true);
    return old.review.getState().reviews();
  }

  test('keeps the later review of each article', () => {
    const app = habitRig(march(12));
    app.read(1, 2);
    askedOn(app, 13);
    answer(app.reviewRound, false);

    expect(importInto(app, oldPhonesReviews())).toBe(true);
    expect(
      app.review
        .getState()
        .reviews()
        .map(({ card, date }) => [card.pageId, date]),
    ).toEqual([
      [1, '2027-03-13'],
      [2, '2027-03-11'],
      [3, '2027-03-11'],
    ]);
  });

  test('reports a full device', () => {
    const app = habitRig();
    app.disk.full = true;

    expect(importInto(app, oldPhonesReviews())).toBe(false);
  });
});
