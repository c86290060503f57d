import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { createVisitStore } from './visitStore';

const CLASSIFIED = makeCard(1);
const SEARCHED = { ...CLASSIFIED, category: null, topic: null };

const scrolledTo = (progress: number) => ({
  blocks: [],
  top: null,
  sight: { progress, above: 0, fitsOneScreen: false, cause: 'scroll' },
});

function open() {
  const services = fakeServices();
  const app = launchForTest(services, { fresh: true });
  const visit = createVisitStore(app, SEARCHED);
  const { attend, classify, see } = visit.getState();

  return {
    services,
    app,
    attend,
    classify,
    see,
    leave: attend(),
    xp: () => visit.getState().reward?.xp,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('time counts only while the screen is focused and the app is in front', () => {
  const { services, attend, classify, leave, xp } = open();
  classify(CLASSIFIED);

  jest.advanceTimersByTime(20_000);
  services.setInFront(false);
  jest.advanceTimersByTime(600_000);
  services.setInFront(true);
  jest.advanceTimersByTime(20_000);
  leave();
  jest.advanceTimersByTime(600_000);
  attend();
  jest.advanceTimersByTime(19_999);
  expect(xp()).toBeUndefined();

  jest.advanceTimersByTime(1);
  expect(xp()).toBe(15);
});

test("a read waits for the article's category", () => {
  const { classify, see, xp } = open();

  see(scrolledTo(0.85));
  expect(xp()).toBeUndefined();
  classify(CLASSIFIED);

  expect(xp()).toBe(15);
});

test('a read whose category never came counts on leaving', () => {
  const { see, leave, xp } = open();

  see(scrolledTo(0.85));
  leave();

  expect(xp()).toBe(10);
});

test('Recent gets the article on opening, and its progress when the app goes to the back', () => {
  const { services, app, see } = open();

  see(scrolledTo(0.4));
  expect(app.replica.get('recent', SEARCHED.id)).toMatchObject({ progress: 0 });

  services.setInFront(false);
  expect(app.replica.get('recent', SEARCHED.id)).toMatchObject({ progress: 0.4, counted: false });
});

test('an article from Search teaches the feed once it counts as read', () => {
  const { app, classify } = open();
  const subjects = () => app.profile.getState().taste.tallies.map(({ key }) => key);
  classify(CLASSIFIED);
  expect(subjects()).toEqual([]);

  jest.advanceTimersByTime(60_000);
  expect(subjects()).toContain(CLASSIFIED.topic);
});
