import { sum } from '@learning-feed/core/model/numbers';
import { passageReviewId } from '@learning-feed/core/review/review';
import { QUIZZED_SYNCED, WAITING_KEPT } from '@learning-feed/core/review/waiting';
import { makeCard } from '../../../../core/test/cards';
import { cardFromLead } from '../../../../core/test/extracts';
import { makeRecent } from '../../../../core/test/rows';
import { answer } from '../../../test/answering';
import { habitRig } from '../../../test/habitRig';

type App = ReturnType<typeof habitRig>;

const MILL = cardFromLead(
  1,
  'Harwick Mill',
  'Harwick Mill is a tide mill on a northern estuary. Harwick Mill was built in 1793 by local merchants. Its wheel is 14 metres across and turns twice a day.',
);

const march = (date: number) => `2027-03-${String(date).padStart(2, '0')}T12:00+03:00`;
const upTo = (length: number) => Array.from({ length }, (_, index) => index + 1);
const rememberedIds = ({ review }: App) =>
  review
    .getState()
    .remembered()
    .latest.map(({ id }) => id);
const onScreen = ({ reviewRound }: App) => reviewRound.getState().round.questions.at(-1);

/** Starts a review on a day in March, and gives the articles that are due. */
async function dueOn(app: App, date: number) {
  app.resumeAt(march(date));
  await app.reviewRound.getState().start();
  return app.review
    .getState()
    .plan()
    .due.map(({ card }) => card.pageId);
}

async function reviewOn(app: App, date: number, ...rightly: boolean[]) {
  await dueOn(app, date);
  answer(app.reviewRound, ...rightly);
}

test('reads are asked the next day, for no XP, and a miss returns sooner', async () => {
  const first = habitRig(march(10));
  first.read(1, 2);
  expect(await dueOn(first, 10)).toEqual([]);

  const app = first.relaunch();
  await reviewOn(app, 11, true, false);

  expect(app.xp()).toBe(25);
  const due = [await dueOn(app, 11), await dueOn(app, 12), await dueOn(app, 18)];
  expect(due).toEqual([[], [2], [2, 1]]);
});

test('only a right answer makes an article remembered, and it stays so once learned', async () => {
  const app = habitRig(march(1));
  app.read(1, 2);
  expect(rememberedIds(app)).toEqual([]);

  await reviewOn(app, 2, true, true);
  await reviewOn(app, 9, true, true);
  await reviewOn(app, 30, true, false);
  app.read(1);

  expect(rememberedIds(app)).toEqual(['en:1']);
  expect(['en:1', 'en:2'].map(app.review.getState().outlookOf)).toEqual(['learned', 7]);
  expect(app.replica.get('review', 'en:1')).not.toHaveProperty('card');
});

test('leaving and restarting never gets past twenty a day', async () => {
  const first = habitRig(march(10));
  first.read(...upTo(25));
  await reviewOn(first, 20, true, false, true, true);

  const app = first.relaunch();
  await reviewOn(app, 20, ...Array(16).fill(true));
  expect(app.reviewRound.getState().round).toMatchObject({ length: 16, index: 16 });
  expect(app.review.getState().plan()).toMatchObject({ due: [], keptUp: 20, waiting: 5 });
});

test('an article is asked neither as the quiz asked it, nor the same way twice running', async () => {
  let app = habitRig(march(10));
  app.progress.getState().countRead(MILL);
  await app.practice.getState().start([MILL]);
  const keys = [app.practice.getState().round.questions[0].key];
  answer(app.practice, true);

  for (const date of [11, 12, 13, 14]) {
    app = app.relaunch();
    await dueOn(app, date);
    expect(onScreen(app).key).not.toBe(keys.at(-1));
    keys.push(onScreen(app).key);
    answer(app.reviewRound, false);
  }
  expect(app.xp()).toBe(15);
});

describe('"Bad question"', () => {
  test('takes back the miss, and the question never returns', async () => {
    const app = habitRig(march(1));
    app.progress.getState().countRead(MILL);
    await reviewOn(app, 2, true);

    await dueOn(app, 9);
    const bad = onScreen(app);
    app.reviewRound.getState().choose((bad.rightIndex + 1) % 4);
    app.reviewRound.getState().drop();

    expect(app.reviewRound.getState().round.choices).toEqual(['dropped']);
    expect(app.review.getState().reviewOf('en:1')).toMatchObject({ wasRight: true, rights: 1 });
    expect([rememberedIds(app), await dueOn(app, 9)]).toEqual([['en:1'], []]);

    for (const date of [10, 12, 14, 16]) {
      await reviewOn(app, date, false);
      expect(onScreen(app).key).not.toBe(bad.key);
    }
  });

  test('ends the review of an article that has no other', async () => {
    const app = habitRig(march(1));
    app.read(1);
    for (const date of upTo(9))
      if ((await dueOn(app, date)).length > 0) app.reviewRound.getState().drop();

    expect(app.review.getState().outlookOf('en:1')).toBe('stopped');
  });
});

test('a review that was stopped stays so when the article is opened again, until that is undone', async () => {
  const app = habitRig(march(10));
  app.read(1);
  const undo = app.review.getState().stop('en:1');
  app.read(1);
  expect(await dueOn(app, 11)).toEqual([]);

  undo();
  expect(await dueOn(app, 11)).toEqual([1]);
});

test('a passage has a review of its own, which says nothing of its article', async () => {
  const app = habitRig(march(10));
  const passage = 'The millpond was enlarged in 1846 after a dry summer.';
  app.review.getState().addPassage(MILL, 'a1', passage);

  await reviewOn(app, 11, true);
  expect(onScreen(app)).toMatchObject({ sentence: passage, kind: 'year' });
  expect(rememberedIds(app)).toEqual([]);

  app.review.getState().stop(passageReviewId(MILL.id, 'a1'));
  expect(await dueOn(app, 18)).toEqual([]);
});

test.each(['mergePulled', 'mergeBackup'] as const)(
  'counted reads that come by %s enter review',
  async (merge) => {
    const app = habitRig(march(12));
    const readAt = Date.parse(march(10));
    app.replica[merge]([{ ...makeRecent(1, readAt), counted: true }, makeRecent(2, readAt)]);

    expect(await dueOn(app, 12)).toEqual([1]);
  },
);

test('another device goes on where this one stopped, even in the middle of a round', async () => {
  const [phone, tablet] = [habitRig(march(10)), habitRig(march(10))];
  const sync = () =>
    tablet.replica.mergePulled([...phone.replica.list('recent'), ...phone.replica.list('review')]);
  phone.read(1, 2, 3, 4);
  await reviewOn(phone, 11, true);
  sync();
  expect(await dueOn(tablet, 11)).toEqual([2, 3, 4]);

  answer(phone.reviewRound, false, true);
  sync();
  answer(tablet.reviewRound, false);

  expect(onScreen(tablet).card.pageId).toBe(4);
  expect(rememberedIds(tablet).sort()).toEqual(['en:1', 'en:3']);
  expect(tablet.review.getState().plan().askedToday).toBe(3);
});

describe('devices agree on what is remembered', () => {
  const countOn = ({ review }: App) =>
    sum(
      review
        .getState()
        .remembered()
        .counts.map(({ count }) => count),
    );
  const send = (from: App, to: App, ...kinds: ('recent' | 'review')[]) =>
    to.replica.mergePulled(kinds.flatMap((kind) => from.replica.list(kind)));

  async function practise(app: App, pageId: number, right: boolean) {
    await app.practice.getState().start([makeCard(pageId)]);
    answer(app.practice, right);
  }

  test('after a quiz on the day of the read', async () => {
    const [phone, tablet] = [habitRig(march(10)), habitRig(march(10))];
    phone.read(1, 2, 3);
    await practise(phone, 1, true);
    await practise(phone, 2, false);
    send(phone, tablet, 'recent', 'review');

    expect(rememberedIds(tablet)).toEqual(['en:1']);
    expect(tablet.review.getState().reviewOf('en:1').asked).toHaveLength(1);
    expect(await dueOn(tablet, 11)).toEqual([2, 1, 3]);
  });

  test('when a review is stopped after its answer, and after a later miss in a quiz', async () => {
    const [phone, tablet] = [habitRig(march(10)), habitRig(march(10))];
    phone.read(1);
    await reviewOn(phone, 11, true);
    phone.review.getState().stop('en:1');
    tablet.resumeAt(march(11));
    send(phone, tablet, 'recent', 'review');
    expect(rememberedIds(tablet)).toEqual(['en:1']);

    await practise(tablet, 1, false);
    send(tablet, phone, 'review');
    expect([countOn(phone), countOn(tablet)]).toEqual([0, 0]);
  });

  test('on a new phone, where the learned articles have left the recent reads', async () => {
    const [old, fresh] = [habitRig(march(1)), habitRig(march(30))];
    old.read(1, 2);
    for (const date of [2, 9, 30]) await reviewOn(old, date, true, true);
    send(old, fresh, 'review');

    expect([countOn(old), countOn(fresh)]).toEqual([2, 2]);
  });

  test("but quizzes cannot fill the account's room for reviews", () => {
    const app = habitRig(march(10));
    for (const pageId of upTo(QUIZZED_SYNCED + 1)) {
      app.read(pageId);
      const question = { reviewId: `en:${pageId}`, card: makeCard(pageId), key: 'k', use: 'quiz' };
      app.review.getState().noteAnswer(question, true);
    }

    expect(app.replica.list('review')).toHaveLength(QUIZZED_SYNCED);
    expect(countOn(app)).toBe(QUIZZED_SYNCED + 1);
  });
});

test('the plan says when questions come next', async () => {
  const app = habitRig(march(10));
  const next = () => app.review.getState().plan().daysToNext;
  expect(next()).toBeNull();

  app.read(1);
  expect(next()).toBe(1);
  await reviewOn(app, 11, true);
  expect(next()).toBe(7);

  app.read(...upTo(30));
  await reviewOn(app, 12, ...Array(20).fill(true));
  expect(next()).toBe(1);
});

test('a review that ended before the sign-in does not start again on a new phone', async () => {
  const [old, fresh] = [habitRig(march(10)), habitRig(march(10))];
  old.read(1, 2);
  old.review.getState().stop('en:1');
  old.replica.join();
  old.replica.mergePulled([]);
  fresh.replica.mergePulled(old.replica.unsent().pending);

  expect(await dueOn(fresh, 11)).toEqual([2]);
});

test('only the latest reads wait for their first question', () => {
  const app = habitRig(march(10));
  app.read(1000);
  app.resumeAt(march(11));
  app.read(...upTo(WAITING_KEPT));

  expect(app.disk.openStore('waitingReviews').keys()).toHaveLength(WAITING_KEPT);
  expect(app.review.getState().reviewOf('en:1000')).toBeUndefined();
});

test("starting fresh drops the last account's reviews", async () => {
  const app = habitRig(march(10));
  app.read(1, 2);
  await reviewOn(app, 11, true);
  app.storage.wipeAccount();

  expect([await dueOn(app, 11), rememberedIds(app)]).toEqual([[], []]);
  expect(app.relaunch().review.getState().reviews()).toEqual([]);
});

test('a corrupt review leaves the others whole', async () => {
  const app = habitRig(march(10));
  app.read(1, 2);
  app.disk.openStore('waitingReviews').set('en:1', '{"version":1,"value":{"rights":9}}');

  expect(await dueOn(app.relaunch(), 11)).toEqual([2]);
});
