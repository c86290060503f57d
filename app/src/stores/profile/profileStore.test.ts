import { profileSchema, startingProfile } from '@learning-feed/core/taste/profile';
import { appealOf } from '@learning-feed/core/taste/taste';
import * as v from 'valibot';
import { makeCard } from '../../../../core/test/cards';
import { openFeed } from '../../../test/feedReader';

const comet = makeCard(7001, { topic: 'space', description: 'Periodic comet' });
const boxer = makeCard(7002, { category: 'sports', topic: 'sports', description: 'Cuban boxer' });

test('opening, saving and sharing each move the weight once, across restarts too', () => {
  const signalAll = ({ profile }) =>
    ['open', 'save', 'share', 'save'].forEach((signal) => profile.getState().signal(comet, signal));
  const first = openFeed();
  signalAll(first);
  first.stop();

  const second = openFeed({ disk: first.disk });
  signalAll(second);

  expect(second.learned().weights.science).toBe(0.81);
  expect(second.learned()).toEqual(first.learned());
});

describe('unsaving', () => {
  test('takes back the save and no more, after a restart too, and a new save counts again', () => {
    const first = openFeed();
    first.profile.getState().signal(comet, 'open');
    const opened = first.learned();
    first.profile.getState().signal(comet, 'save');
    first.stop();

    const { profile, learned } = openFeed({ disk: first.disk });
    [1, 2].forEach(() => profile.getState().unsave(comet));
    expect(learned().weights).toEqual(opened.weights);
    expect(learned().taste.opinions).toEqual(opened.taste.opinions);

    profile.getState().signal(comet, 'save');
    expect(learned().weights).toEqual(first.learned().weights);
  });

  test('many saves, some past the highest weight, leads back to the start', () => {
    const { profile, learned } = openFeed();
    const comets = [1, 2, 3, 4, 5, 6, 7, 8].map((id) => ({ ...comet, id: `en:${id}`, pageId: id }));

    for (const card of comets) profile.getState().signal(card, 'save');
    for (const card of comets) profile.getState().unsave(card);

    expect(learned().weights.science).toBe(0.6);
    expect(appealOf(learned().taste, comet)).toBeCloseTo(0);
  });
});

test('the profile knows when it last changed', () => {
  const { profile, disk } = openFeed();
  const savedAt = Date.now();
  profile.getState().signal(comet, 'save');
  jest.setSystemTime(savedAt + 5000);

  expect(openFeed({ disk }).learned().updatedAt).toBe(savedAt);
});

test('what looks have taught is stored when the app goes to the background', async () => {
  const first = openFeed();
  await first.swipe(2);
  await first.swipe(1, 5000);
  first.device.setState({ inFront: false });
  first.stop();

  expect(first.learned().taste.looks).toBe(3);
  expect(openFeed({ disk: first.disk }).learned()).toEqual(first.learned());
});

test('changed interests move their own weights and keep the rest', () => {
  const { profile, settings, learned } = openFeed();
  profile.getState().signal(comet, 'save');
  const { taste } = learned();

  settings.getState().update({ interests: ['science', 'history', 'nature'] });

  expect(learned().weights).toMatchObject({
    science: 0.68,
    history: 0.6,
    nature: 0.6,
    sports: 0.15,
  });
  expect(learned().taste).toBe(taste);
});

test('an undo leaves the profile as if only the other things had happened', () => {
  const [undoing, never] = [openFeed(), openFeed()];
  const undo = undoing.profile.getState().dismiss(boxer);

  for (const { profile } of [undoing, never]) {
    for (const pageId of [1, 2, 3])
      profile.getState().dismiss({ ...makeCard(pageId), category: 'sports' });
    profile.getState().signal(comet, 'open');
  }
  undo();

  expect(undoing.learned()).toEqual(never.learned());
  expect(openFeed({ disk: undoing.disk }).learned()).toEqual(never.learned());
});

test('one title can be unmuted, and a reset forgets everything for good', () => {
  const { profile, learned, disk, settings } = openFeed();
  profile.getState().dismiss(boxer);
  profile.getState().dismiss(comet);

  profile.getState().unmute(boxer.title);
  expect(learned().mutedTitles).toEqual([comet.title]);

  profile.getState().reset();
  expect(openFeed({ disk }).learned()).toEqual({
    ...startingProfile(settings.getState().interests),
    updatedAt: Date.now(),
  });
});

test('an import takes the weights and taste, joins the muted titles and hides their cards', async () => {
  const [old, fresh] = [openFeed(), openFeed()];
  await fresh.look();
  const waiting = fresh.cards()[4].card;
  old.profile.getState().dismiss(waiting);
  fresh.profile.getState().dismiss(boxer);

  fresh.profile
    .getState()
    .importProfile(v.parse(profileSchema, JSON.parse(JSON.stringify(old.learned()))));

  expect(fresh.learned()).toEqual({ ...old.learned(), mutedTitles: [waiting.title, boxer.title] });
  expect((await fresh.swipe(150)).map(({ card }) => card)).not.toContainEqual(waiting);
});
