import { makeCard } from '../../../core/test/cards';
import { createFakeServer } from '../../../server/test/fakeServer';
import { ADDRESS, settle } from '../../test/accountRig';
import { fakeServices } from '../../test/fakeServices';
import { launchForTest } from '../../test/launch';
import { memoryFiles } from '../../test/memory';
import { searchReplies } from '../../test/searchReplies';
import { clearLocalData } from './clearLocalData';

test('nothing is left, not even of replies that arrive afterwards', async () => {
  const files = new Map([['en-7.html', '<p>Kept from before.</p>']]);
  const held: (() => void)[] = [];
  const search = searchReplies();
  const services = fakeServices({
    files: memoryFiles(files),
    async fetch(url) {
      await new Promise<void>((answer) => held.push(answer));
      return url.includes('mobile-html')
        ? new Response('<section><p>Late.</p></section>')
        : search(url);
    },
  });
  const app = launchForTest(services);
  app.progress.getState().countRead(makeCard(1));
  const opening = app.articles
    .getState()
    .open(makeCard(1))
    .catch(() => null);
  app.feed.getState().warm('en', ['science']);
  await settle();
  expect(held.length).toBeGreaterThan(1);

  await clearLocalData(app);
  held.forEach((answer) => answer());
  await opening;
  await settle();

  expect(services.disk.contents()).toEqual([]);
  expect(files.size).toBe(0);
});

test('the sign-in ends, and no removal goes to the account', async () => {
  const server = createFakeServer({ now: Date.now });
  const accountFetch = jest.fn(server.fetch);
  const search = searchReplies();
  const fetch = (url, init) =>
    url.includes('wikipedia.org') ? search(url) : accountFetch(url, init);
  const app = launchForTest(fakeServices({ accountServer: 'http://localhost', fetch }));
  await app.account!.signIn.getState().requestCode(ADDRESS);
  await app.account!.signIn.getState().verify(server.codeFor(ADDRESS)!);
  app.library.getState().toggleSaved(makeCard(1));
  await app.account!.sync.getState().syncNow();
  accountFetch.mockClear();

  await clearLocalData(app);
  app.restart();
  await settle();

  expect(accountFetch.mock.calls.map(([url]) => url)).toEqual(['http://localhost/auth/logout']);
  expect(await app.services.secrets.read()).toBeNull();
  expect(app.launch.getState().stores.account!.session.getState()).toMatchObject({
    user: null,
    ownerId: null,
  });
});
