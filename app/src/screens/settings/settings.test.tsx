import { fireEvent, screen } from '@testing-library/react-native';
import { makeCard } from '../../../../core/test/cards';
import { launchForTest } from '../../../test/launch';
import { press, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

async function openSettings(app = launchForTest()) {
  await renderApp(app);
  await press('Settings', 'tab');
  return app;
}

test('interests change only on saving, and only theirs are the weights that move', async () => {
  const app = launchForTest();
  app.profile.getState().signal(makeCard(1), 'save');
  await openSettings(app);

  await press(/^Interests/);
  await press('Science', 'checkbox');
  expect(screen.getByRole('button', { name: 'Save interests' })).toBeDisabled();
  for (const name of ['Science', 'Sports', 'Nature']) await press(name, 'checkbox');
  await press('Save interests');

  expect(screen.getByText('History, Science, Nature')).toBeOnTheScreen();
  expect(app.profile.getState().weights).toMatchObject({
    science: 0.68,
    sports: 0.15,
    nature: 0.6,
  });
});

test('muted articles are listed from the newest, and unmuting can be undone', async () => {
  const app = launchForTest();
  for (let id = 1; id <= 10; id++) app.profile.getState().dismiss(makeCard(id));
  await openSettings(app);
  await press(/^Your taste/);
  expect(screen.queryByText('Subject 1')).toBeNull();

  await press('Show more');
  await press('Unmute Subject 1');
  expect(screen.queryByRole('button', { name: 'Unmute Subject 1' })).toBeNull();
  await press('Undo');
  expect(screen.getByText('Subject 1')).toBeOnTheScreen();
});

test('About speaks of no account server in a build that has none', async () => {
  await openSettings();
  await press(/^About/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText('To Wikipedia')).toBeOnTheScreen();
  expect(screen.queryByText(/account server/)).toBeNull();
});

test("About shows a library's whole licence, with its copyright line", async () => {
  await openSettings();
  await press(/^About/);
  await press('Open-source libraries');
  fireEvent.press(await screen.findByText('react'));

  expect(screen.getByText(/Copyright \(c\) Meta Platforms.+IN THE SOFTWARE\.$/s)).toBeOnTheScreen();
});

test('clearing that fails says so, and a second try ends in onboarding', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.files, 'clear').mockRejectedValueOnce(new Error('Busy'));

  await press(/^Clear local data/);
  await press('Erase everything');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not everything could be erased/);

  await press('Erase everything');
  expect(screen.getByText('Learn something with every swipe')).toBeOnTheScreen();
});
