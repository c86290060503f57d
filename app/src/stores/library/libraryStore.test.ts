import { covering, UNREAD } from '@learning-feed/core/reading/coverage';
import { makeCard } from '../../../../core/test/cards';
import { makeDay, makeRecent, makeSaved } from '../../../../core/test/rows';
import { fakeServices } from '../../../test/fakeServices';
import { habitRig } from '../../../test/habitRig';
import { launchForTest } from '../../../test/launch';
import { en } from '../../i18n/en';
import type { Shelf } from './libraryStore';
import { unfinishedRead } from '../visit/unfinishedRead';

type App = ReturnType<typeof habitRig>;

function rowsOn(app: App, shelf: Shelf) {
  const listed = app.catalogue.getState()[shelf]();
  return listed.map(({ id }) => app.replica.get(shelf, id));
}
const idsOn = (app: App, shelf: Shelf) => rowsOn(app, shelf).map(({ card }) => card.pageId);

function withThreeArticles() {
  const app = habitRig();
  [2, 3, 1].forEach((pageId, minute) => {
    app.resumeAt(`2027-03-10T13:0${minute}+03:00`);
    app.library.getState().toggleSaved(makeCard(pageId));
    app.library.getState().noteRead(makeCard(pageId), 0.4);
  });
  app.resumeAt('2027-03-10T14:00+03:00');
  return app;
}

describe.each(['saved', 'recent'] as const)('the %s shelf', (shelf) => {
  test('lists the newest first, after a restart too', () => {
    expect(idsOn(withThreeArticles().relaunch(), shelf)).toEqual([1, 3, 2]);
  });

  test('Undo puts a removed row back in its place', () => {
    const app = withThreeArticles();

    app.library.getState().remove(rowsOn(app, shelf)[1]!);
    expect(idsOn(app, shelf)).toEqual([1, 2]);

    app.notices.getState().undo();
    expect(idsOn(app, shelf)).toEqual([1, 3, 2]);
  });

  test('a corrupt row leaves the others whole', () => {
    const app = withThreeArticles();
    app.disk.openStore(shelf).set('en:3', '{"version":1,"val');

    expect(idsOn(app.relaunch(), shelf)).toEqual([1, 2]);
  });

  test('on a full device a row stays, and the reader is told why', () => {
    const app = withThreeArticles();
    app.disk.full = true;

    expect(app.library.getState().remove(rowsOn(app, shelf)[0]!)).toBe(false);
    expect(idsOn(app, shelf)).toEqual([1, 3, 2]);
    expect(app.notices.getState().notice?.text(en)).toBe(en.common.writeFailed);
  });
});

test('the weight is raised for as long as the article is saved', () => {
  const { library, profile, notices } = habitRig();
  const { toggleSaved, isSaved } = library.getState();

  for (const saved of [true, false, true, false]) {
    toggleSaved(makeCard(1));
    expect(isSaved('en:1')).toBe(saved);
    expect(profile.getState().weights.science).toBe(saved ? 0.68 : 0.6);
  }

  notices.getState().undo();
  expect(profile.getState().weights.science).toBeCloseTo(0.68);
});

test('a later visit takes back neither progress nor the count', () => {
  const app = habitRig();
  const { noteRead } = app.library.getState();

  noteRead(makeCard(1), 0.9);
  app.read(1);
  for (const progress of [0.1, -0.2, NaN]) noteRead(makeCard(1), progress);
  expect(rowsOn(app, 'recent')).toMatchObject([{ progress: 0.9, counted: true }]);

  noteRead(makeCard(1), 1.04);
  expect(rowsOn(app.relaunch(), 'recent')).toMatchObject([{ progress: 1 }]);
});

test('a launch and a save read none of the library, the past days or the reviews', () => {
  const services = fakeServices();
  const before = launchForTest(services);
  before.replica.mergeBackup([
    makeSaved(1),
    { ...makeRecent(1), counted: true },
    makeDay('2020-01-01', [1]),
  ]);
  before.stop();

  const listed = new Set<string>();
  const openStore = (name: string) => {
    const store = services.openStore(name);
    return { ...store, keys: () => (listed.add(name), store.keys()) };
  };
  const app = launchForTest({ ...services, openStore });
  const longLists = () =>
    ['saved', 'recent', 'days', 'reviews', 'reviewsUnderWay', 'waitingReviews', 'quizzes'].filter(
      (name) => listed.has(name),
    );

  app.library.getState().toggleSaved(makeCard(2));
  expect(longLists()).toEqual([]);

  app.replica.list('saved');
  expect(longLists()).toEqual(['saved']);
});

test('a save takes one tap, and its notice offers a list', () => {
  const { library, notices } = habitRig();

  library.getState().toggleSaved(makeCard(1));
  expect(library.getState().toList).toBeNull();
  expect(notices.getState().notice?.offer?.label(en)).toBe('Add to list');

  notices.getState().takeOffer();
  expect([library.getState().toList, notices.getState().notice]).toEqual([makeCard(1), null]);
});

describe('how far an article is read', () => {
  const line = { block: 4, share: 0, landmarks: null };
  const halfway = { line, read: covering(UNREAD, 0, 0.5), minutes: { whole: 12, left: 6 } };
  const atEnd = { line: null, read: covering(UNREAD, 0, 0.9), minutes: { whole: 12, left: 0 } };
  const finished = (app: App) =>
    [1, 2, 3, 4].filter((pageId) => app.catalogue.getState().isFinished(`en:${pageId}`));

  test('a save stays finished, with its length, after its place is forgotten', () => {
    const app = withThreeArticles();
    app.places.keep('en:1', atEnd);
    app.places.keep('en:2', halfway);
    app.places.keep('en:3', { ...atEnd, read: UNREAD });
    app.places.keep('en:4', atEnd);
    app.library.getState().toggleSaved(makeCard(4));

    const places = app.disk.openStore('readingPlaces');
    places.keys().forEach(places.remove);
    const later = app.relaunch();
    expect(finished(later)).toEqual([1, 4]);
    expect(later.catalogue.getState().minutesOf('en:2')).toBe(12);
  });

  test('a read that version 1 counted past the mark is finished, also after another glance', () => {
    const app = withThreeArticles();
    app.places.keep('en:3', { ...halfway, read: covering(UNREAD, 0, 0.85) });
    const counted = (pageId: number, progress: number) => ({
      ...app.replica.get('recent', `en:${pageId}`),
      progress,
      counted: true,
    });
    app.replica.mergePulled([counted(1, 0.93), counted(2, 0.4), counted(3, 0.85)]);
    expect(finished(app)).toEqual([1]);

    app.library.getState().noteRead(makeCard(1), 0);
    app.places.keep('en:1', halfway);
    expect(finished(app)).toEqual([1]);
  });

  test('"Mark as unread" stands until the article is read again', () => {
    const app = withThreeArticles();
    const { noteRead, setFinished, toggleSaved } = app.library.getState();
    app.places.keep('en:1', atEnd);
    noteRead(makeCard(2), 1);
    expect(finished(app)).toEqual([1, 2]);

    for (const id of ['en:1', 'en:2']) setFinished(id, false);
    toggleSaved(makeCard(1));
    app.notices.getState().undo();
    expect(finished(app)).toEqual([]);

    app.places.keep('en:1', atEnd);
    expect(finished(app)).toEqual([1]);
  });

  test('Continue reading is the last article that was left halfway', () => {
    const app = withThreeArticles();
    const offered = () => unfinishedRead(app.catalogue.getState(), app)?.id;
    expect(offered()).toBeUndefined();

    for (const id of ['en:2', 'en:3']) app.places.keep(id, halfway);
    expect(offered()).toBe('en:3');

    app.places.keep('en:3', atEnd);
    expect(offered()).toBe('en:2');
  });
});
