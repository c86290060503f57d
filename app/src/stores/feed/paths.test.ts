import { makeCard } from '../../../../core/test/cards';
import { makePath } from '../../../../core/test/paths';
import { openFeed } from '../../../test/feedReader';
import { pathFilter } from './filter';

const [near, ...steps] = [0, 1, 2, 3].map((at) => makeCard(9_000_000 + at));
const path = makePath(steps, { nearby: [near.id] });
const chip = pathFilter(path.id);

function following(options = {}) {
  const feed = openFeed(options);
  feed.paths.getState().keep(path, [...steps, near]);
  return feed;
}

test("a path's chip shows its steps and then the cards near them, also offline and after a restart", async () => {
  const { state, swipe, look, disk } = following({ online: false });
  state().setFilter(chip);
  await swipe(1);
  await look();

  const again = openFeed({ disk, online: false });
  expect(await again.swipe(10)).toMatchObject([
    { card: steps[1], reason: { kind: 'step', title: path.title, number: 2 } },
    { card: steps[2], reason: { kind: 'step', number: 3 } },
    { card: near, reason: { kind: 'nearPath', title: path.title } },
  ]);
  expect(again.state().status).toBe('exhausted');
});

test('the chip follows its path through a removal, an Undo and an unfollowing', () => {
  const { state, cards, paths, undo } = following();
  state().setFilter(chip);

  paths.getState().removeStep(path.id, steps[1].id);
  expect(cards().map(({ card }) => card)).toEqual([steps[0], steps[2], near]);
  undo();
  expect(cards().map(({ card }) => card)).toEqual([...steps, near]);

  paths.getState().unfollow(path.id);
  expect(state().filter).toBeNull();
});

test('the chip gives way to All in the other language', () => {
  const { state, settings } = following();
  state().setFilter(chip);
  settings.getState().update({ language: 'tr' });

  expect(state().filter).toBeNull();
});

test('under All, unread steps come in order, once each, and at least a batch apart', async () => {
  const { swipe, paths } = following();
  paths.getState().keep({ ...path, steps: path.steps.map((step, at) => ({ ...step, read: !at })) });

  const passed = await swipe(60);
  const shown = passed.filter(({ reason }) => reason.kind === 'step');

  expect(shown.map(({ card }) => card)).toEqual(steps.slice(1));
  expect(passed.indexOf(shown[1]) - passed.indexOf(shown[0])).toBeGreaterThanOrEqual(10);
});

test('the chip opens past the steps that are read, which stay above in order after a restart', async () => {
  const { state, look, paths, disk } = following();
  const readUpTo = (count: number) =>
    paths
      .getState()
      .keep({ ...path, steps: path.steps.map((step, at) => ({ ...step, read: at < count })) });

  readUpTo(2);
  state().setFilter(chip);
  expect((await look()).card).toEqual(steps[2]);

  state().setFilter(null);
  readUpTo(3);
  state().setFilter(chip);
  expect((await look()).card).toEqual(near);

  const again = openFeed({ disk });
  expect((await again.look()).card).toEqual(near);
  expect(again.cards().map(({ card }) => card)).toEqual([...steps, near]);
});

test('under All, the first step comes within a batch of following, even at a launch for each card', async () => {
  let feed = openFeed();
  await feed.swipe(8);
  feed.paths.getState().keep(path, [...steps, near]);

  const passed = [];
  for (let launch = 0; launch < 11; launch++) {
    passed.push(...(await feed.swipe(1)));
    feed.stop();
    feed = openFeed({ disk: feed.disk, wikipedia: feed.wikipedia });
  }

  expect(passed.filter(({ reason }) => reason.kind === 'step')).toMatchObject([{ card: steps[0] }]);
});
