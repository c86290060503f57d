import { SYNC_LIMITS } from '@learning-feed/core/sync/protocol';
import jwt from 'jsonwebtoken';
import crypto from 'node:crypto';
import { makeSaved } from '../../core/test/rows';
import { apiClient, NOON, refusal, wrongCode } from '../test/apiClient';
import { serverForTest } from '../test/forTest';

const ADDRESS = 'reader@example.com';
const SILENT = { level: 'error', stream: { write() {} } } as const;

const post = (body: string, headers = {}) => ({
  method: 'POST',
  body,
  headers: { 'content-type': 'application/json', ...headers },
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['/auth/otp/request', '{"email":', /JSON/],
  ['/auth/otp/request', 'null', /JSON object/],
  ['/auth/otp/request', '[]', /JSON object/],
  ['/auth/otp/request', '{"email":["a@example.com"]}', /email must be a string/],
  ['/auth/otp/request', '{"email":"a@example.com","language":"de"}', /language .* en, tr/],
  ['/auth/otp/verify', '{"email":"a@example.com","code":123456}', /code must be a string/],
  ['/auth/refresh', '{}', /refreshToken must be a string/],
  ['/auth/logout', '{"refreshToken":null}', /refreshToken/],
  ['/sync', '{"changes":{}}', /changes must be a list/],
])('%s refuses %s, naming the cause', async (path, body, cause) => {
  const { api, fetch } = await serverForTest();
  const { accessToken } = await api.signIn(ADDRESS);
  const response = await fetch(path, post(body, { authorization: `Bearer ${accessToken}` }));

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: 'invalid_request',
    message: expect.stringMatching(cause),
  });
});

test('a wrong route, cursor or size gets a refusal of the same shape', async () => {
  const { api } = await serverForTest();
  const reader = await api.signIn(ADDRESS);

  expect(await api.send('GET', '/profile')).toEqual(refusal(404, 'not_found'));
  expect(await api.send('GET', '/%zz')).toEqual(refusal(400, 'invalid_request'));
  expect(await api.pull(reader, '2027-05-20')).toEqual(refusal(400, 'invalid_request'));
  expect(await api.requestCode('a'.repeat(5000))).toEqual(refusal(413, 'body_too_large'));
  expect(await api.push(reader, ['a'.repeat(SYNC_LIMITS.pushBytes)])).toEqual(
    refusal(413, 'body_too_large'),
  );
});

test('a code keeps its leading zeros', async () => {
  jest.spyOn(crypto, 'randomInt').mockImplementation(() => 58);
  const { api } = await serverForTest();

  expect(await api.mailedCode(ADDRESS)).toBe('000058');
  expect((await api.verify(ADDRESS, '000058')).status).toBe(200);
});

test('an altered token is refused, and ends no sign-in', async () => {
  const { api } = await serverForTest();
  const first = await api.signIn(ADDRESS);
  const { body: reader } = await api.refresh((await api.refresh(first)).body);
  const claims = jwt.decode(reader.accessToken)!;

  for (const accessToken of [
    jwt.sign(claims, 'another key'),
    jwt.sign(claims, '', { algorithm: 'none' }),
  ]) {
    expect((await api.pull({ accessToken })).status).toBe(401);
  }
  for (const generation of ['.0.', '.9.']) {
    const refreshToken = reader.refreshToken.replace('.2.', generation);
    expect((await api.refresh({ refreshToken })).status).toBe(401);
    await api.logout({ refreshToken });
  }
  expect((await api.refresh(reader)).status).toBe(200);
});

describe('when the mail fails', () => {
  const sendCode = jest.fn();

  test('the earlier code still works, and the reader may ask again at once', async () => {
    let now = NOON;
    const { api } = await serverForTest({ mailer: { sendCode }, now: () => now, log: SILENT });
    await api.requestCode(ADDRESS);
    const [, code] = sendCode.mock.lastCall;

    now += 60_000;
    sendCode.mockRejectedValueOnce(new Error('refused'));
    expect(await api.requestCode(ADDRESS)).toEqual(refusal(502, 'mail_failed'));
    expect((await api.verify(ADDRESS, code)).status).toBe(200);
    expect((await api.requestCode(ADDRESS)).status).toBe(204);
  });

  test('a code that was guessed at meanwhile stays counted', async () => {
    const { api } = await serverForTest({ mailer: { sendCode }, log: SILENT });
    sendCode.mockImplementationOnce(async (address, code) => {
      await api.verify(address, wrongCode(code));
      throw new Error('refused');
    });

    expect((await api.requestCode(ADDRESS)).body.error).toBe('mail_failed');
    expect((await api.requestCode(ADDRESS)).body.error).toBe('code_too_soon');
  });
});

test('a request is given up after ten seconds, also once its body has been read', async () => {
  const lines: string[] = [];
  let finishLate;
  async function sendCode() {
    // By then Node has closed the request's stream, which it does only on a real socket.
    await new Promise(setImmediate);
    jest.advanceTimersByTime(10_000);
    await new Promise((resolve) => (finishLate = resolve));
  }
  const log = { level: 'info', stream: { write: (line) => lines.push(line) } } as const;
  const server = await serverForTest({ mailer: { sendCode }, log });
  const api = apiClient({ ...server, url: await server.listen(), fetch });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  expect(await api.send('POST', '/auth/otp/request?private', { email: ADDRESS })).toEqual(
    refusal(503, 'unavailable'),
  );

  finishLate();
  expect((await api.send('GET', '/health')).status).toBe(200);
  expect(lines.join()).not.toContain('private');
});

test('a pull is compressed for a device that takes gzip', async () => {
  const { api, listen } = await serverForTest();
  const reader = await api.signIn(ADDRESS);
  const rows = Array.from({ length: 20 }, (_, n) => makeSaved(n + 1));
  await api.push(reader, rows);

  const headers = { authorization: `Bearer ${reader.accessToken}`, 'accept-encoding': 'gzip' };
  const response = await fetch(`${await listen()}/sync`, { headers });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).changes).toEqual(rows);
});

describe('the limit per IP address', () => {
  let readers = 0;

  async function requestFrom(server, ips: string[]) {
    const responses: Response[] = [];
    for (const ip of ips) {
      const body = JSON.stringify({ email: `reader${++readers}@example.com` });
      responses.push(
        await server.fetch('/auth/otp/request', post(body, { 'x-forwarded-for': ip })),
      );
    }
    return responses;
  }

  test('believes no X-Forwarded-For by default', async () => {
    const server = await serverForTest({ codesPerIpHour: 2 });
    const responses = await requestFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 429]);
    expect(await responses[2].json()).toMatchObject({
      error: 'too_many_requests',
      retryAfter: Number(responses[2].headers.get('retry-after')),
    });
  });

  test('counts each reader apart behind a trusted proxy', async () => {
    const server = await serverForTest({ codesPerIpHour: 1, trustedProxies: ['127.0.0.1'] });
    const responses = await requestFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1']);

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 429]);
  });

  test('allows three tries for each code', async () => {
    const { api } = await serverForTest({ codesPerIpHour: 1 });
    for (const status of [401, 401, 401, 429]) {
      expect((await api.verify(ADDRESS, '000000')).status).toBe(status);
    }
  });
});

test('only the listed sites may call from a browser, and they can read a refusal', async () => {
  const server = await serverForTest({ corsOrigins: ['https://preview.example.com'] });
  const allowed = async (origin) =>
    (await server.fetch('/sync', { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );

  expect(await allowed('https://preview.example.com')).toBe('https://preview.example.com');
  expect(await allowed('https://other.example.com')).toBeNull();
});
