import { makeCard } from '../../../../core/test/cards';
import { answer } from '../../../test/answering';
import { habitRig } from '../../../test/habitRig';

const READING_XP = 75;
const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

async function startedQuiz(time?: string) {
  const app = habitRig(time);
  app.read(1, 2, 3, 4, 5);
  await app.quiz.getState().start();
  return app;
}

test('five different articles must have counted', async () => {
  const app = habitRig();
  const { isUnlocked, start } = app.quiz.getState();
  app.read(1, 2, 3, 4);
  app.library.getState().noteRead(makeCard(5), 0.3);
  app.resumeAt('2027-03-11T12:00+03:00');
  app.read(1);

  expect([isUnlocked(), await start()]).toEqual([false, false]);
  expect(app.progress.getState().day.quizXp).toBeNull();

  app.read(5);
  expect([isUnlocked(), await start()]).toEqual([true, true]);
});

test('clearing Recent does not lock the quiz again', async () => {
  const app = habitRig();
  app.read(1, 2, 3, 4, 5);
  for (const { id } of app.replica.list('recent'))
    app.replica.edit({ kind: 'recent', id, deleted: true });

  expect(await app.quiz.getState().start()).toBe(true);
});

test("a missed article is not remembered, leads tomorrow's review and takes none of today's", async () => {
  const app = await startedQuiz('2027-03-10T12:00+03:00');
  const missed = app.quiz.getState().round.questions[3].card;
  answer(app.quiz, true, true, true, false, true);

  const { remembered, plan } = app.relaunch().review.getState();
  expect(remembered().counts).toEqual([{ category: 'science', count: 4 }]);
  expect(plan().askedToday).toBe(0);

  app.resumeAt('2027-03-11T12:00+03:00');
  expect(plan().due[0].card).toEqual(missed);
});

test('a missed article that was due for review stays due', async () => {
  const app = await startedQuiz('2027-03-10T12:00+03:00');
  app.resumeAt('2027-03-11T12:00+03:00');
  await app.quiz.getState().start();
  answer(app.quiz, false, false, false, false, false);

  expect(app.review.getState().plan().due).toHaveLength(5);
});

test('each right answer earns 5 XP, and the attempt is stored', async () => {
  const app = await startedQuiz();
  answer(app.quiz, true, false, true, true, false);

  expect(app.quiz.getState().attempt).toMatchObject({
    id: expect.stringMatching(UUID),
    score: 3,
    xp: 15,
  });
  expect(app.xp()).toBe(READING_XP + 15);
  expect(app.relaunch().quiz.getState().scores()).toEqual([3]);
});

test('a question takes one answer and cannot be skipped', async () => {
  const app = await startedQuiz();
  const { round, choose, next } = app.quiz.getState();
  const { rightIndex } = round!.questions[0]!;

  next();
  choose((rightIndex + 1) % 4);
  choose(rightIndex);
  next();
  next();

  expect(app.quiz.getState().round).toMatchObject({ index: 1, choices: [(rightIndex + 1) % 4] });
  expect(app.xp()).toBe(READING_XP);
});

test.each([[[]], [[true, true]]])(
  'giving up after the answers %j keeps their XP and gives no second chance',
  async (answers) => {
    const first = await startedQuiz();
    answer(first.quiz, ...answers);
    first.quiz.getState().abandon();

    const app = first.relaunch();
    await app.quiz.getState().start();
    answer(app.quiz, true, true, true, true, true);

    expect(app.quiz.getState()).toMatchObject({ paidDay: null, attempt: { score: 5, xp: 0 } });
    expect(app.xp()).toBe(READING_XP + 5 * answers.length);
    expect(app.disk.openStore('quizzes').keys()).toHaveLength(2);
  },
);

test("a quiz that the app's closing cut short resumes, and pays in full", async () => {
  const first = await startedQuiz();
  const { questions } = first.quiz.getState().round;
  answer(first.quiz, true, true);
  first.quiz.getState().leave();

  const app = first.relaunch();
  await app.quiz.getState().start();
  expect(app.quiz.getState().round).toMatchObject({ questions, index: 2 });

  answer(app.quiz, true, true, true);
  expect(app.xp()).toBe(READING_XP + 25);
  expect(app.quiz.getState().scores()).toEqual([5]);
  expect(app.quiz.getState().canResume()).toBe(false);
});

test("the day's closing quiz asks about that day's reads", async () => {
  const app = habitRig('2027-03-09T12:00+03:00');
  app.read(...Array.from({ length: 20 }, (_, index) => 10 + index));
  app.resumeAt('2027-03-10T12:00+03:00');
  app.read(1, 2, 3, 4, 5);
  await app.quiz.getState().start('today');

  const asked = app.quiz.getState().round.questions.map(({ card }) => card.pageId);
  expect(asked.sort()).toEqual([1, 2, 3, 4, 5]);
});

test('a dropped question earns nothing, is no miss, and stays out of the next quiz', async () => {
  const app = await startedQuiz();
  const { round, choose, drop, next, start } = app.quiz.getState();
  const [{ card, rightIndex }] = round.questions;
  choose((rightIndex + 1) % 4);
  drop();
  next();
  answer(app.quiz, true, true, true, true);

  expect(app.quiz.getState().attempt).toMatchObject({ answered: 4, score: 4, xp: 20 });
  expect(app.review.getState().reviewOf(card.id).wasRight).toBeNull();

  app.read(6);
  await start('today');
  expect(app.quiz.getState().round.questions.map((each) => each.card)).not.toContainEqual(card);
});

test("a quiz that runs past midnight pays into the day it began, and leaves the new day's chance", async () => {
  const app = await startedQuiz('2027-03-10T23:59+03:00');
  answer(app.quiz, true, true);
  app.resumeAt('2027-03-11T00:01+03:00');
  answer(app.quiz, true, true, true);

  expect(app.replica.list('day')).toMatchObject([{ id: '2027-03-10', quizXp: 25 }]);
  await app.quiz.getState().start();
  expect(app.quiz.getState().paidDay).toBe('2027-03-11');
});

test('on a full device the quiz still runs, and claims no XP that was not stored', async () => {
  const app = await startedQuiz();
  answer(app.quiz, true);
  app.disk.full = true;
  answer(app.quiz, true, true, true, true);

  expect(app.quiz.getState().attempt).toMatchObject({ score: 5, xp: 5 });
  expect(app.xp()).toBe(READING_XP + 5);
});

test("starting fresh drops the last account's attempts", async () => {
  const app = await startedQuiz();
  answer(app.quiz, true, true, true, true, true);
  app.storage.wipeAccount();

  expect(app.quiz.getState().scores()).toEqual([]);
  expect(app.quiz.getState().isUnlocked()).toBe(false);
});
