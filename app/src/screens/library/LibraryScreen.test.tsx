import { act, screen, waitFor } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { makeRecent, makeSaved } from '../../../../core/test/rows';
import { launchForTest } from '../../../test/launch';
import { press, renderApp } from '../../../test/renderApp';
import { LibraryRow } from './rows/LibraryRow';

async function openLibrary() {
  const app = launchForTest();
  const saved = [1, 2, 3, 4, 5].map((pageId) => makeSaved(pageId, 1000 - pageId));
  app.replica.mergeBackup([...saved, { ...makeRecent(1), progress: 0.8 }]);

  await renderApp(app);
  await press('Library', 'tab');
  return app;
}

const rowOf = (id: string) =>
  screen.UNSAFE_getAllByType(LibraryRow.type).find(({ props }) => props.id === id)!;

function swipe(id: string, translationX: number, state: State = State.END) {
  const { gesture } = rowOf(id).findByType(GestureDetector).props;
  return act(async () =>
    fireGestureHandler(gesture, [
      { state: State.ACTIVE, translationX },
      { state, translationX, velocityX: 0 },
    ]),
  );
}

test('only a long, finished swipe removes a row, and Undo brings it back unswiped', async () => {
  const { library } = await openLibrary();

  await swipe('en:1', -40);
  await swipe('en:1', -300, State.CANCELLED);
  await swipe('en:2', -300);
  await waitFor(() => expect(library.getState().isSaved('en:2')).toBe(false));
  expect(screen.queryAllByRole('button', { name: /Subject 2/ })).toEqual([]);
  expect(screen.getByText('Subject 1')).toBeOnTheScreen();

  await press('Undo');
  const slider = rowOf('en:2')
    .findByType(Animated.View)
    .find(({ type }) => typeof type === 'string');
  expect(slider).toHaveStyle({ transform: [{ translateX: 0 }] });
});

test('Turkish puts the percent sign first', async () => {
  const { settings } = await openLibrary();
  await press('Recent', 'tab');
  expect(screen.getByText('80% read')).toBeOnTheScreen();

  await act(async () => settings.getState().update({ language: 'tr' }));
  expect(screen.getByText('%80 okundu')).toBeOnTheScreen();
});
