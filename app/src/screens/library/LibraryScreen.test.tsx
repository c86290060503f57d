import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { makeCard } from '../../../../core/test/cards';
import { makeQuote } from '../../../../core/test/quotes';
import { makeRecent, makeSaved } from '../../../../core/test/rows';
import { launchForTest } from '../../../test/launch';
import { layOut, press, renderApp } from '../../../test/renderApp';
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
  screen.UNSAFE_getAllByType(LibraryRow.type).findLast(({ props }) => props.id === id)!;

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

test('a refused name stays in its field, and a swipe in a list leaves the article saved', async () => {
  const { library } = await openLibrary();
  const field = () => screen.getByLabelText('List name');
  const tooLong = 'Space '.repeat(20);

  await press('Options for Subject 2');
  await press('Add to list');
  fireEvent.changeText(field(), tooLong);
  await press('Create list');
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 characters/);
  expect(field()).toHaveDisplayValue(tooLong);

  fireEvent.changeText(field(), 'Space');
  await press('Create list');
  await press('Done');
  await press(/^Space/);
  await swipe('en:2', -300);
  expect(await screen.findByText('This list is empty')).toBeOnTheScreen();
  expect(library.getState().isSaved('en:2')).toBe(true);
});

test('the filter finds a note, and a tap opens its passage', async () => {
  const { highlights } = await openLibrary();
  const { keep, of } = highlights.getState();
  await act(async () => keep(makeCard(3), { quote: makeQuote('It is hot.'), note: 'Güneş' }));

  await press('Filter saved articles');
  fireEvent.changeText(screen.getByRole('searchbox'), 'gunes');
  await layOut();
  await press(/It is hot/);

  const [opened] = screen.UNSAFE_root.findAll(({ props }) => props.route?.name === 'Reader');
  expect(opened.props.route.params).toEqual({
    lang: 'en',
    title: 'Subject 3',
    id: 'en:3',
    highlight: of('en:3')[0].id,
  });
  // Its title may lead to another page by now, so the saved card is what opens.
  expect(opened.find(({ props }) => props.opened).props.opened.id).toBe('en:3');
});
