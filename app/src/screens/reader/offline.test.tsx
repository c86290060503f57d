import { DAY_MS } from '@learning-feed/core/model/calendar';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeCard } from '../../../../core/test/cards';
import { launchForTest } from '../../../test/launch';
import { offlinePhone, pictureUrl } from '../../../test/offlinePhone';
import { layOut, press, renderApp } from '../../../test/renderApp';
import { DownloadRefusal } from '../../platform/transfer';
import { Reader } from './Reader';

test('an old copy says its age, words an icon that it lacks, and is renewed on request', async () => {
  const { services, site } = offlinePhone();
  services.files.download = () => Promise.reject(new DownloadRefusal(404));
  site.text = `<p>Lock: <img alt="Yes" src="${pictureUrl('Tick.png', 20)}" width="15" height="15"></p>`;

  const app = launchForTest(services);
  app.library.getState().toggleSaved(makeCard(1));
  await app.articles.getState().open(makeCard(1));
  await waitFor(() => expect(app.articles.getState().isReadyOffline('en:1')).toBe(true));
  services.clock.now = () => Date.now() + 3 * DAY_MS;

  await renderApp(app);
  await press('Library', 'tab');
  await press(/^Subject 1/);
  await screen.findByText('This copy is 3 days old', {}, { timeout: 20_000 });
  await layOut({ x: 0, y: 0, width: 390, height: 300 });

  fireEvent(screen.getByLabelText('Yes'), 'error');
  expect(screen.getByText('Lock: Yes')).toBeOnTheScreen();

  site.text = '<p>The lock is gone.</p>';
  await press('Update');
  expect(await screen.findByText('The lock is gone.', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.queryByText(/^This copy/)).toBeNull();
});

test('a search hit opens its own page, though a copy of another bears its title', async () => {
  const { services } = offlinePhone();
  const app = launchForTest(services);
  await app.articles.getState().open(makeCard(1));
  await waitFor(() => expect(app.articles.getState().isReadyOffline('en:1')).toBe(true));

  const newcomer = makeCard(2, { title: 'Subject 1' });
  app.wikipedia.searchTitles = async () => [{ ...newcomer, thumbnailUrl: null }];
  app.wikipedia.summary = async () => newcomer;

  await renderApp(app);
  await press('Search', 'tab');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Subject 1');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await press(/^Subject 1/);

  await waitFor(() => expect(screen.UNSAFE_getByType(Reader).props.opened.id).toBe('en:2'));
});
