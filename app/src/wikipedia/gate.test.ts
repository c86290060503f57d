import { fakeServices } from '../../test/fakeServices';
import { createDeviceStore } from '../platform/deviceStore';
import { createWikipedia } from './client';

const NO_HITS = '{"batchcomplete":true}';
let lifetime: AbortController;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 1) });
  lifetime = new AbortController();
});
afterEach(() => lifetime.abort());

/** The real client, over a network on which the test answers each request. */
function connect() {
  const sent = [];
  const services = fakeServices({
    fetch: (url, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
        const answer = (status = 200, headers = {}, body = NO_HITS) => {
          resolve({
            status,
            ok: status === 200,
            headers: new Headers(headers),
            text: async () => body,
          });
          return jest.advanceTimersByTimeAsync(0);
        };
        sent.push({ title: new URL(url).searchParams.get('titles'), answer });
      }),
  });
  const needs = { services, lifetime: lifetime.signal };
  const wikipedia = createWikipedia({ ...needs, device: createDeviceStore(needs) });
  const ask = (title, options = {}) =>
    wikipedia.byTitles('en', [title], options).catch(({ fault }) => fault);

  return { services, wikipedia, ask, sent, titles: () => sent.map(({ title }) => title) };
}

test('three requests go at once, and the reader goes before background work', async () => {
  const { ask, sent, titles } = connect();
  for (const title of ['a', 'b', 'c']) ask(title);
  for (const title of ['X', 'Y']) ask(title, { urgent: true });
  expect(titles()).toEqual(['a', 'b', 'X']);

  await sent[0].answer();
  expect(titles()).toEqual(['a', 'b', 'X', 'Y']);
});

test('a request gives up after ten seconds', async () => {
  const settled = jest.fn();
  connect().ask('a').then(settled);

  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('unreachable');
});

test.each(['45', 'Mon, 01 Mar 2027 00:00:45 GMT'])(
  'Retry-After: %s silences everything',
  async (retryAfter) => {
    const { ask, sent, titles } = connect();
    ask('a');
    await sent[0].answer(429, { 'Retry-After': retryAfter });

    ask('b');
    expect(await ask('X', { urgent: true })).toBe('busy');
    await jest.advanceTimersByTimeAsync(44_999);
    expect(titles()).toEqual(['a']);
    await jest.advanceTimersByTimeAsync(1);
    expect(titles()).toEqual(['a', 'b']);
  },
);

test('the pause grows from one second to thirty, and a success resets it', async () => {
  const { wikipedia, ask, sent } = connect();
  const pauses = [];
  for (const status of [503, 503, 503, 503, 503, 503, 503, 200, 503]) {
    ask('a');
    await sent.at(-1).answer(status);
    pauses.push(wikipedia.pausedFor());
    await jest.advanceTimersByTimeAsync(30_000);
  }

  expect(pauses[0]).toBeGreaterThanOrEqual(1000);
  expect(pauses[2]).toBeGreaterThanOrEqual(4000);
  expect(pauses[6]).toBeGreaterThanOrEqual(20_000);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(30_000);
  expect(pauses[8]).toBeLessThanOrEqual(1500);
});

test('a busy search under HTTP 200 holds back background work, but not the reader', async () => {
  const { ask, sent, titles } = connect();
  const first = ask('a');
  await sent[0].answer(200, {}, '{"error":{"code":"cirrussearch-too-busy-error"}}');
  expect(await first).toBe('busy');

  ask('b');
  ask('X', { urgent: true });
  expect(titles()).toEqual(['a', 'X']);
});

test('reconnecting ends a backoff, and setting the clock back does not stretch a pause', async () => {
  const { services, wikipedia, ask, sent } = connect();
  ask('a');
  await sent[0].answer(502);
  services.setOnline(false);
  services.setOnline(true);
  expect(wikipedia.pausedFor()).toBe(0);

  ask('b');
  await sent[1].answer(429);
  jest.setSystemTime(Date.UTC(2020, 0, 1));
  expect(wikipedia.pausedFor()).toBe(0);
});

test('a cancelled request is not sent, and is no reason to back off', async () => {
  const { wikipedia, ask, titles } = connect();
  const leaving = new AbortController();
  const asked = ['a', 'b', 'c'].map((title) => ask(title, { signal: leaving.signal }));
  leaving.abort();

  expect(await Promise.all(asked)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  expect(titles()).toEqual(['a', 'b']);
  expect(wikipedia.pausedFor()).toBe(0);
});

test('a rate limit is no reason to settle for Parsoid HTML', async () => {
  const { wikipedia, sent } = connect();
  const article = wikipedia.articleHtml('en', 'Moss').catch(({ fault }) => fault);
  await sent[0].answer(429);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sent).toHaveLength(1);
  expect(await article).toBe('busy');
});

test('a rate limit is obeyed even when the body of its reply is lost', async () => {
  const { wikipedia, ask, sent } = connect();
  ask('a');
  await sent[0].answer(429, { 'Retry-After': '45' }, { then: (_, cut) => cut(new Error('Cut')) });

  expect(wikipedia.pausedFor()).toBe(45_000);
});
