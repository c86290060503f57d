import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { layOut, press, renderApp } from '../../../test/renderApp';
import { searchReplies } from '../../../test/searchReplies';

// The stores schedule work of their own, which must not run between a test's steps.
jest.useFakeTimers();

const HEIGHT = 731.43;
const pagerView = () =>
  screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => !props.horizontal);
const shownTitle = async () => (await screen.findByRole('heading')).props.children;

async function swipeTo(page: number) {
  const size = { width: 390, height: HEIGHT };
  fireEvent.scroll(pagerView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: page * HEIGHT },
      layoutMeasurement: size,
      contentSize: { ...size, height: 100 * HEIGHT },
    },
  });
  await layOut();
}

async function renderFeed() {
  const app = await renderApp(launchForTest(fakeServices({ fetch: searchReplies() })));
  await shownTitle();
  return app;
}

test('a new reader goes from the welcome to a first card', async () => {
  await renderApp(launchForTest(fakeServices({ fetch: searchReplies() }), { fresh: true }));
  await press('Türkçe', 'radio');
  await press('Devam');
  for (const interest of ['Bilim', 'Doğa', 'Spor']) await press(interest, 'checkbox');
  await press('Devam');
  await screen.findByRole('tab', { name: 'Akış' });

  expect(await shownTitle()).toMatch(/^Subject/);
  expect(screen.getByRole('button', { name: 'İlgilenmiyorum' })).toBeOnTheScreen();
});

test('the pager snaps a page at a time, and follows the scroll with no visibility event', async () => {
  const { feed } = await renderFeed();
  if (Platform.OS === 'ios') {
    expect(pagerView().props.pagingEnabled).toBe(true);
  } else {
    expect(pagerView().props.disableIntervalMomentum).toBe(true);
    expect(pagerView().props.snapToOffsets[9]).toBeCloseTo(9 * HEIGHT, 0);
  }

  for (let page = 1; page <= 12; page++) await swipeTo(page);
  expect(await shownTitle()).toBe(feed.getState().pages[12].card.title);
  expect(feed.getState().shownCards()).toHaveLength(13);
});

test('only a new reader’s first card says to swipe', async () => {
  const { services } = await renderFeed();
  expect(screen.getByText('Swipe up for more')).toBeOnTheScreen();

  await swipeTo(1);

  expect(screen.queryByText('Swipe up for more')).toBeNull();
  expect(launchForTest(services).swipeHint.getState().cardId).toBeUndefined();
});

async function swipeSideways(path: number[], state: State = State.END) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const moves = path.map((translationX) => ({ state: State.ACTIVE, translationX }));

  await act(async () => {
    fireGestureHandler(gesture, [...moves, { state, translationX: path.at(-1), velocityX: 0 }]);
    await jest.advanceTimersByTimeAsync(500);
  });
}

test('only a sideways swipe that ends far out acts, and a second one does not unsave', async () => {
  const { feed, library, services } = await renderFeed();
  const haptic = jest.spyOn(services.device, 'haptic');
  const { card } = feed.getState().pages[0];

  await swipeSideways([20, 60]);
  expect(haptic).not.toHaveBeenCalled();
  await swipeSideways([-20, -150, -160, -30]);
  expect(haptic).toHaveBeenCalledTimes(1);
  await swipeSideways([20, 150], State.CANCELLED);
  expect([await shownTitle(), library.getState().isSaved(card.id)]).toEqual([card.title, false]);

  await swipeSideways([20, 150]);
  await swipeSideways([20, 150]);
  expect(library.getState().isSaved(card.id)).toBe(true);

  await swipeSideways([-20, -150]);
  expect(await shownTitle()).not.toBe(card.title);
});

test('the header lists the reader’s own categories first, and says what counts', async () => {
  await renderFeed();
  expect(screen.getByLabelText('Category')).toHaveTextContent(/^AllScienceHistorySportsTechnology/);

  await press('Daily goal: streak 0 · 0/5 read');
  expect(screen.getByText(/80% of its article or stay with it for 60 seconds/)).toBeOnTheScreen();
});

test('a screen reader turns the page by an action', async () => {
  const { feed } = await renderFeed();
  fireEvent(screen.getByRole('heading'), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });
  await layOut();
  expect(feed.getState().position).toBe(1);
});

test('a double tap on the bookmark saves, and a later tap unsaves', async () => {
  await renderFeed();
  const tapAt = (timestamp: number, name: string) =>
    act(async () =>
      fireEvent.press(screen.getByRole('button', { name }), {
        nativeEvent: { timestamp, pageX: 220, pageY: 690 },
      }),
    );

  await tapAt(0, 'Save');
  await tapAt(200, 'Remove from Saved');
  await tapAt(900, 'Remove from Saved');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test("the day's closing card comes next once the goal is met, and only once", async () => {
  const { services, feed, progress } = await renderFeed();
  await swipeTo(1);
  await act(async () =>
    [1, 2, 3, 4, 5].forEach((id) => progress.getState().countRead(makeCard(9000 + id))),
  );

  await swipeTo(2);
  await swipeTo(3);
  const kinds = (store) => store.getState().pages.map(({ kind }) => kind);
  expect(kinds(feed).lastIndexOf('day')).toBe(2);
  expect(feed.getState().position).toBe(3);

  const relaunched = launchForTest(services).feed;
  relaunched.getState().setVisible(true);
  expect(kinds(relaunched)).not.toContain('day');
});
