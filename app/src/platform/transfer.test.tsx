import { network } from '../../test/nativeModules';
import { transfer } from './transfer';
import { xhrFetch } from './xhrFetch';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Through React Native's own `XMLHttpRequest`, with the test as its native half. */
function send(request = {}, cancellers = []) {
  const url = 'https://accounts.example/sync';
  const outcome = transfer(xhrFetch, url, { headers: {}, ...request }, cancellers).catch(
    () => 'failed',
  );
  const sent = network.requests.at(-1);
  const wasAborted = () => network.module.abortRequest.mock.calls.flat().includes(sent.id);
  return { outcome, sent, wasAborted };
}

test('a reply is read with no timer running, as in the background on Android', async () => {
  const { outcome, sent } = send({ method: 'POST', headers: { 'X-Key': 'a' }, body: '{}' });
  expect(sent).toMatchObject({ method: 'POST', headers: { 'x-key': 'a' }, data: { string: '{}' } });

  sent.begin(429, { 'retry-after': '7' });
  sent.receive('Yavaş');
  sent.end();

  const reply = await outcome;
  expect(reply).toMatchObject({ ok: false, status: 429, text: 'Yavaş' });
  expect(reply.headers.get('Retry-After')).toBe('7');
  expect(jest.getTimerCount()).toBe(0);
});

test('3 MB arrive whole at 128 kbit/s', async () => {
  const { outcome, sent } = send();
  sent.begin(200);
  for (let second = 0; second < 188; second++) {
    jest.advanceTimersByTime(1000);
    sent.receive('x'.repeat(16_000));
  }
  sent.end();

  expect((await outcome).text.length).toBe(3_008_000);
});

test.each([
  ['before the reply', []],
  ['after its headers', [(sent) => sent.begin(200)]],
  ['within its body', [(sent) => sent.begin(200), (sent) => sent.receive('<p>')]],
])('ten silent seconds %s end a transfer', async (_, steps) => {
  const { outcome, sent, wasAborted } = send();
  for (const step of steps) {
    jest.advanceTimersByTime(9000);
    step(sent);
  }

  jest.advanceTimersByTime(9999);
  expect(wasAborted()).toBe(false);
  jest.advanceTimersByTime(1);
  expect(wasAborted()).toBe(true);
  expect(await outcome).toBe('failed');
});

test('an upload has the time that a slow line needs, and no more', () => {
  const { wasAborted } = send({ method: 'POST', body: 'x'.repeat(200_000) });

  jest.advanceTimersByTime(59_000);
  expect(wasAborted()).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(wasAborted()).toBe(true);
});

test.each([false, true])('a reply cut short fails (timed out: %s)', async (timedOut) => {
  const { outcome, sent } = send();
  sent.begin(200);
  sent.receive('<p>Half');
  sent.end('The connection was lost', timedOut);

  expect(await outcome).toBe('failed');
});

test('cancelling ends the native request', async () => {
  const asker = new AbortController();
  const { outcome, wasAborted } = send({}, [asker.signal]);
  asker.abort();

  expect(wasAborted()).toBe(true);
  expect(await outcome).toBe('failed');
});
