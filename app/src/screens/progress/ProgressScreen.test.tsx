import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { habitRig } from '../../../test/habitRig';
import { press, renderApp } from '../../../test/renderApp';
import { LIGHT } from '../../ui/theme';

// The chart library starts timers that it never clears.
jest.useFakeTimers();

async function openProgress(app: ReturnType<typeof habitRig>) {
  await jest.advanceTimersByTimeAsync(0);
  await renderApp(app);
  await press(/^Daily goal/);
  await press('See your progress');
}

/** The styles of everything that the chart library has drawn. */
async function chartStyles() {
  const chart = await waitFor(() => screen.UNSAFE_getByType(BarChart));
  return chart
    .findAll(({ type, props }) => typeof type === 'string' && props.style)
    .map(({ props }) => StyleSheet.flatten(props.style));
}

test('a new reader sees an empty ring and a chart of 14 empty days', async () => {
  await openProgress(habitRig());
  const styles = await chartStyles();
  const numbers = styles.flatMap(Object.values).filter((value) => typeof value === 'number');

  expect(screen.getByRole('img', { name: 'Daily goal: 0/5 read' })).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /: 0 articles$/ })).toHaveLength(14);
  expect(
    styles.filter(({ backgroundColor }) => backgroundColor?.startsWith(LIGHT.muted)),
  ).toHaveLength(14);
  expect(numbers.every(Number.isFinite)).toBe(true);
});

test('five reads fill a bar and open a quiz that runs to its score', async () => {
  const app = habitRig();
  app.read(1, 2, 3, 4, 5);
  await openProgress(app);
  expect(
    (await chartStyles()).filter(({ backgroundColor }) => backgroundColor === LIGHT.goal),
  ).toHaveLength(1);

  await press('Quiz');
  for (const { card } of app.quiz.getState().round!.questions) {
    await press(card.title);
    await press('Continue');
  }
  expect(screen.getByRole('img', { name: '5 of 5 right' })).toBeOnTheScreen();
  expect(screen.getByText('+25 XP')).toBeOnTheScreen();
});
