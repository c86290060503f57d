import { createFakeServer } from '../../../../server/test/fakeServer';
import { createPhone, freezeTime, HOUR, settle, type Phone } from '../../../test/accountRig';

const ONE_RUN = ['POST /sync', 'GET /sync'];
const dead = () => Promise.reject(new TypeError('Network request failed'));

let phone: Phone;
let working: Phone['network'];

beforeEach(async () => {
  freezeTime();
  phone = createPhone(createFakeServer({ now: () => Date.now() }));
  working = phone.network;
  await phone.signIn();
  phone.requests.length = 0;
});

test('a burst of edits goes out by itself, in one push, and then all is quiet', async () => {
  [1, 2, 3].forEach((pageId) => phone.save(pageId));
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(phone.requests).toEqual(ONE_RUN);
  expect(phone.sync().countUnsent()).toBe(0);
});

test('what was pending when the app was ended goes out after the next launch', async () => {
  phone.save(1);
  phone.restart();
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.requests).toEqual(ONE_RUN);
});

test('an edit made during a run, or just after leaving, goes out with no timer', async () => {
  phone.network = (route, send, init) => {
    phone.network = working;
    phone.save(1);
    phone.services.setInFront(false);
    return working(route, send, init);
  };
  await phone.syncNow();
  await settle();
  expect(phone.sync().countUnsent()).toBe(0);

  phone.save(2);
  await settle();
  expect(phone.sync().countUnsent()).toBe(0);
});

test('leaving the app sends at once, and returning pulls', async () => {
  phone.save(1);
  phone.services.setInFront(false);
  await settle();
  expect(phone.requests).toEqual(ONE_RUN);

  phone.services.setInFront(true);
  await settle();
  expect(phone.requests).toEqual([...ONE_RUN, 'GET /sync']);
});

test('reconnecting does not wait for the backoff', async () => {
  phone.services.setOnline(false);
  phone.network = dead;
  phone.save(1);
  await phone.syncNow();

  phone.network = working;
  phone.services.setOnline(true);
  await settle();

  expect(phone.sync().countUnsent()).toBe(0);
});

test('runs never overlap, and an edit made during one is sent by the next', async () => {
  let open = 0;
  let mostOpen = 0;
  phone.network = async (_route, send) => {
    mostOpen = Math.max(mostOpen, ++open);
    await new Promise((resolve) => setTimeout(resolve, 3000));
    open -= 1;
    return send();
  };

  phone.save(1);
  await jest.advanceTimersByTimeAsync(2000);
  void phone.syncNow();
  await jest.advanceTimersByTimeAsync(6000);
  phone.save(2);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(mostOpen).toBe(1);
  expect(phone.sync().countUnsent()).toBe(0);
});

test('it backs off, and never gives up', async () => {
  const tries: number[] = [];
  phone.network = () => {
    tries.push(Date.now());
    return dead();
  };
  phone.save(1);
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(tries[1]! - tries[0]!).toBeLessThan(2000);
  expect(tries.at(-1)! - tries.at(-2)!).toBeGreaterThan(15_000);

  phone.network = working;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(phone.sync().countUnsent()).toBe(0);
});

test('it waits as long as the server asks', async () => {
  phone.network = async () =>
    Response.json({ error: 'too_many_requests', message: '', retryAfter: 120 }, { status: 429 });
  await phone.syncNow();

  await jest.advanceTimersByTimeAsync(119_000);
  expect(phone.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.requests).toHaveLength(2);
});

test.each([200, 401, 410, 429, 503])(
  "a proxy's page with status %i drops nothing",
  async (status) => {
    phone.network = async () => new Response('<h1>Guest network</h1>', { status });
    phone.save(1);
    await phone.syncNow();

    expect(phone.sync().phase).toBe('failed');
    expect(phone.replica.unsent().pending).toHaveLength(1);
    expect(phone.session().user).not.toBeNull();
  },
);

test('a reader who signed out contacts the server no more', async () => {
  phone.save(1);
  await phone.session().signOut();
  phone.save(2);
  phone.restart();
  phone.services.setInFront(false);
  phone.services.setInFront(true);
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(phone.requests).toEqual(['POST /auth/logout']);
});

test('a failed run is not repeated in the background, but on return', async () => {
  phone.network = dead;
  phone.save(1);
  await phone.syncNow();
  phone.services.setInFront(false);
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(phone.requests).toHaveLength(1);

  phone.network = working;
  phone.services.setInFront(true);
  await settle();
  expect(phone.sync().countUnsent()).toBe(0);
});
