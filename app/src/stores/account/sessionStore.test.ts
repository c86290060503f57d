import { createFakeServer } from '../../../../server/test/fakeServer';
import {
  ADDRESS,
  createPhone,
  freezeTime,
  HOUR,
  passTime,
  settle,
  type Phone,
} from '../../../test/accountRig';
import { en } from '../../i18n/en';
import { createAccountApi } from './accountApi';
import { awaitsChoice } from './session';

const OTHER = 'other@example.com';
const REFRESH = 'POST /auth/refresh';

let server: ReturnType<typeof createFakeServer>;
let phone: Phone;

beforeEach(async () => {
  freezeTime();
  server = createFakeServer({ now: () => Date.now() });
  phone = createPhone(server);
  await phone.signIn();
});

async function savedInAccount(address: string) {
  const onlooker = createPhone(server);
  await onlooker.signIn(address);
  return onlooker.listed('saved');
}

function interceptOnce(wanted: string, network: Phone['network']) {
  const working = phone.network;
  phone.network = (route, send, init) => {
    if (route !== wanted) return send();
    phone.network = working;
    return network(route, send, init);
  };
}

describe('with an expired access token', () => {
  beforeEach(() => {
    passTime(HOUR);
    phone.save(1);
  });

  test('three requests at once share one refresh', async () => {
    const api = createAccountApi('http://localhost', phone.services);
    await Promise.all(
      [1, 2, 3].map(() => phone.session().authorize!((token) => api.pull(token, null))),
    );

    expect(phone.requests.filter((route) => route === REFRESH)).toHaveLength(1);
  });

  test.each<[string, Phone['network']]>([
    [
      'times out',
      (_route, _send, { signal }) =>
        new Promise((_resolve, reject) => signal!.addEventListener('abort', reject)),
    ],
    [
      'gets a 503',
      async () => Response.json({ error: 'unavailable', message: '' }, { status: 503 }),
    ],
    [
      'loses its reply',
      (_route, send) => send().then(() => Promise.reject(new TypeError('Network request failed'))),
    ],
  ])('a refresh that %s signs nobody out and loses nothing', async (_fault, network) => {
    interceptOnce(REFRESH, network);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(phone.requests.filter((route) => route === REFRESH)).toHaveLength(2);
    expect(await savedInAccount(ADDRESS)).toEqual([1]);
  });

  test('a keychain that is locked for a while costs no sign-in', async () => {
    jest.spyOn(phone.services.secrets, 'read').mockRejectedValueOnce(new Error('Locked'));
    jest.spyOn(phone.services.secrets, 'write').mockRejectedValueOnce(new Error('Locked'));
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await savedInAccount(ADDRESS)).toEqual([1]);
  });

  test('a refused refresh signs out, says so, and keeps the change for the next sign-in', async () => {
    passTime(91 * 24 * HOUR);
    await phone.syncNow();
    expect(phone.session()).toMatchObject({ user: null, expired: ADDRESS });
    expect(await phone.services.secrets.read()).toBeNull();

    await phone.signIn();
    expect(await savedInAccount(ADDRESS)).toEqual([1]);
  });
});

describe('when another account signs in', () => {
  beforeEach(async () => {
    const theirs = createPhone(server);
    theirs.save(9);
    await theirs.signIn(OTHER);

    phone.save(1);
    await phone.syncNow();
    phone.save(2);
    await phone.session().signOut();
    await phone.signIn(OTHER);
  });

  test('nothing moves either way until the reader chooses, even after a restart', async () => {
    phone.restart();
    await phone.syncNow();

    expect(awaitsChoice(phone.session())).toBe(true);
    expect(phone.sync().countUnsent()).toBe(1);
    expect(phone.listed('saved')).toEqual([1, 2]);
    expect(await savedInAccount(OTHER)).toEqual([9]);
  });

  test.each([
    ['fresh', [9]],
    ['merge', [1, 2, 9]],
  ] as const)('choosing %s leaves %j, and the first account as it was', async (choice, saved) => {
    phone.session().takeOver(choice);
    await settle();

    expect(phone.listed('saved')).toEqual(saved);
    expect(await savedInAccount(OTHER)).toEqual(saved);
    expect(await savedInAccount(ADDRESS)).toEqual([1]);
  });

  test.each([
    ['fresh', [1]],
    ['merge', [1, 2, 3]],
  ] as const)(
    'and backs out, it is not signed in, and the first is asked too: %s leaves %j',
    async (choice, saved) => {
      phone.form().leave();
      expect(phone.session().user).toBeNull();
      phone.save(3);
      phone.remove('saved', 1);
      phone.restart();

      await phone.signIn();
      expect(await savedInAccount(ADDRESS)).toEqual([1]);

      phone.form().choose(choice);
      await phone.syncNow();
      expect(phone.listed('saved')).toEqual(saved);
      expect(await savedInAccount(ADDRESS)).toEqual(saved);
      expect(await savedInAccount(OTHER)).toEqual([9]);
    },
  );
});

test('an account that comes back to its own device is not asked', async () => {
  await phone.session().signOut();
  phone.save(1);
  await phone.signIn();

  expect(await savedInAccount(ADDRESS)).toEqual([1]);
});

test.each(['GET /sync', REFRESH])(
  'a reply to %s that outlasts its sign-in is dropped',
  async (route) => {
    const tablet = createPhone(server);
    tablet.save(1);
    await tablet.signIn();
    passTime(HOUR);

    let deliver = () => {};
    interceptOnce(route, async (_route, send) => {
      const reply = await send();
      return new Promise((resolve) => (deliver = () => resolve(reply)));
    });
    void phone.syncNow();
    await settle();

    await phone.session().signOut();
    const signedIn = phone.signIn(OTHER);
    await settle();
    deliver();
    await signedIn;
    phone.form().choose('merge');
    await phone.syncNow();

    expect(phone.session().user?.address).toBe(OTHER);
    expect(phone.listed('saved')).toEqual([]);
    expect(await savedInAccount(OTHER)).toEqual([]);
  },
);

test('tokens are in the keychain and nowhere else', async () => {
  const records = phone.services.openStore('records');

  expect(await phone.services.secrets.read()).toMatch(/access-.*refresh-/);
  expect(records.keys().map(records.get).join()).not.toMatch(/access-|refresh-/);
});

test('tokens that outlived an uninstall sign nobody in, and are revoked', async () => {
  const { secrets } = phone.services;
  const reinstalled = createPhone(server, { secrets });
  await settle();

  expect(reinstalled.session().user).toBeNull();
  expect(reinstalled.requests).toEqual(['POST /auth/logout']);
  expect(await secrets.read()).toBeNull();
});

test('a phone restored without its keychain asks to sign in again, and keeps its reading', async () => {
  phone.save(1);
  const restored = createPhone(server, { openStore: phone.services.openStore });
  await restored.syncNow();

  expect(restored.session()).toMatchObject({ user: null, expired: ADDRESS });
  expect(restored.listed('saved')).toEqual([1]);
});

test('deleting the account keeps the reading, and uploads it again only if the reader says so', async () => {
  phone.save(1);
  await phone.syncNow();

  expect(await phone.session().deleteAccount()).toBe(true);
  expect(phone.session()).toMatchObject({ user: null, expired: null });
  expect(phone.listed('saved')).toEqual([1]);

  await phone.signIn();
  expect(await savedInAccount(ADDRESS)).toEqual([]);
  phone.session().takeOver('merge');
  await phone.syncNow();
  expect(await savedInAccount(ADDRESS)).toEqual([1]);
});

describe('a deletion', () => {
  const cut = () => Promise.reject(new TypeError('Network request failed'));
  const loseReply: Phone['network'] = (_route, send) => send().then(cut);
  const notice = () => phone.notices.getState().notice?.text(en);

  test('that does not reach the server leaves the reader signed in', async () => {
    phone.network = cut;

    expect(await phone.session().deleteAccount()).toBe(false);
    expect(phone.session().user?.address).toBe(ADDRESS);
  });

  test('whose reply is lost is still reported as done', async () => {
    interceptOnce('DELETE /account', loseReply);

    expect(await phone.session().deleteAccount()).toBe(true);
    expect(phone.session()).toMatchObject({ user: null, expired: null, ownerDeleted: true });
    expect(notice()).toMatch(/^Account deleted/);
  });

  test('whose every reply is lost is reported at the next contact, days later', async () => {
    phone.network = loseReply;
    expect(await phone.session().deleteAccount()).toBe(false);

    passTime(72 * HOUR);
    phone.network = (_route, send) => send();
    phone.restart();
    await phone.syncNow();
    expect(notice()).toMatch(/^Account deleted/);
  });

  test('after the sign-in has ended says that nothing was deleted', async () => {
    phone.save(1);
    await phone.syncNow();
    passTime(91 * 24 * HOUR);

    expect(await phone.session().deleteAccount()).toBe(false);
    expect(notice()).toBe('Not deleted: sign in again.');
    expect(await savedInAccount(ADDRESS)).toEqual([1]);
  });
});
