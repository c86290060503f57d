import { act, fireEvent, screen } from '@testing-library/react-native';
import { makeSaved } from '../../../../core/test/rows';
import { createFakeServer } from '../../../../server/test/fakeServer';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { press, renderApp } from '../../../test/renderApp';

const ADDRESS = 'reader@example.com';

jest.useFakeTimers();

/** Ends the app while it waits for a code, as the system may, and opens it again. */
async function reopenAwaitingCode() {
  const server = createFakeServer({ now: () => Date.now() });
  const services = fakeServices({ accountServer: 'http://localhost' });
  const offline = services.fetch;
  services.fetch = (url, init) =>
    (url.startsWith('http://localhost') ? server.fetch : offline)(url, init);

  const first = launchForTest(services);
  await first.account!.signIn.getState().requestCode(ADDRESS);
  first.stop();

  const app = await renderApp(launchForTest(services));
  return {
    ...app,
    server,
    code: server.codeFor(ADDRESS)!,
    goOffline: () => (services.fetch = offline),
  };
}

const codeField = () => screen.getByLabelText('Six-digit code');
const enter = (text: string) => act(async () => fireEvent.changeText(codeField(), text));

test('the app reopens on the code, which can be autofilled, pasted, and pasted again after a wrong one', async () => {
  const { code } = await reopenAwaitingCode();
  expect(codeField()).toHaveProp('autoComplete', 'one-time-code');
  expect(codeField()).not.toHaveProp('maxLength');

  await enter('  731 560\n');
  expect(codeField()).toHaveDisplayValue('731560');
  expect(screen.getByRole('alert')).toHaveTextContent("That code isn't right. 2 tries left.");

  await enter(`731560${code}`);
  expect(await screen.findByText(`Signed in as ${ADDRESS}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Six-digit code')).toBeNull();
});

test('with the server down, deleting fails visibly and signing out warns of unsent changes', async () => {
  const { code, goOffline, replica } = await reopenAwaitingCode();
  await enter(code);
  goOffline();
  act(() => void replica.edit(makeSaved(1)));
  await press('Settings', 'tab');

  await press('Delete account');
  await press('Delete for good');
  expect(await screen.findByRole('alert')).toHaveTextContent(/didn't confirm the deletion/);
  await press('Cancel');

  await press('Sign out');
  expect(screen.getByRole('alert')).toHaveTextContent(
    '1 change on this device has not been synced.',
  );
  await press('Sign out anyway');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('hours later the screen says that the code has expired, and offers a new one', async () => {
  await reopenAwaitingCode();
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText(/The code we sent has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(ADDRESS);
});

test('a deletion under way cannot be cancelled, and starting fresh then warns of the only copy', async () => {
  const { code, server, profile } = await reopenAwaitingCode();
  await enter(code);
  act(() => void profile.getState().dismiss(makeSaved(1).card));
  await press('Settings', 'tab');
  await press('Delete account');

  const { fetch } = server;
  let deliver;
  const held = new Promise((resolve) => (deliver = resolve));
  server.fetch = (url, init) => held.then(() => fetch(url, init));
  await press('Delete for good');
  for (const name of ['Cancel', 'Close'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
  await act(async () => deliver());

  await press('Sign in');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ADDRESS);
  await press('Send code');
  await enter(server.codeFor(ADDRESS)!);
  await press('Start fresh');
  expect(screen.getByRole('alert')).toHaveTextContent(/^This is the only copy/);
  expect(profile.getState().mutedTitles).toHaveLength(1);

  await press('Erase and start fresh');
  expect(profile.getState().mutedTitles).toEqual([]);
});

test('a build with no account server offers no account', async () => {
  await renderApp();
  await press('Settings', 'tab');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Account|Sign in)$/)).toBeNull();
});
