import { createFakeServer } from '../../../../server/test/fakeServer';
import {
  ADDRESS,
  createPhone,
  freezeTime,
  HOUR,
  MINUTE,
  passTime,
  type Phone,
} from '../../../test/accountRig';
import { ageOf } from './mail';

let server: ReturnType<typeof createFakeServer>;
let phone: Phone;

beforeEach(() => {
  freezeTime();
  server = createFakeServer({ now: () => Date.now() });
  phone = createPhone(server);
});

const countdown = () => ageOf(phone.form().mail!, Date.now()).secondsUntilResend;

test.each([
  ['Okur@Example.com ', 'okur@example.com'],
  ['BİLGİ@example.com', 'bilgi@example.com'],
  ['INFO@example.com', 'info@example.com'],
])('"%s" signs in as %s', async (typed, address) => {
  await phone.form().requestCode(typed);
  await phone.form().verify(server.codeFor(address)!);

  expect(phone.session().user?.address).toBe(address);
});

test.each([
  [' ', 'empty'],
  ['kıtap@example.com', 'dotless_i'],
  ['reader.example.com', 'malformed'],
])('"%s" is refused as %s without a request', async (typed, cause) => {
  await phone.form().requestCode(typed);

  expect(phone.form()).toMatchObject({ mail: null, problem: { cause } });
  expect(phone.requests).toEqual([]);
});

test("the mail is asked for in the reader's language, and a code keeps its leading zeros", async () => {
  const bodies: unknown[] = [];
  phone.network = (_route, send, { body }) => {
    bodies.push(body && JSON.parse(body as string));
    return send();
  };
  phone.settings.getState().update({ language: 'tr' });
  await phone.signIn();

  expect(bodies.slice(0, 2)).toEqual([
    { email: ADDRESS, language: 'tr' },
    { email: ADDRESS, code: '004217' },
  ]);
});

test('the code of an earlier mail is named as such, and the newest works', async () => {
  await phone.form().requestCode(ADDRESS);
  const first = server.codeFor(ADDRESS)!;
  passTime(MINUTE);
  await phone.form().requestCode(ADDRESS);

  expect(await phone.form().verify(first)).toBe(false);
  expect(phone.form().problem).toEqual({ cause: 'superseded_code', triesLeft: 2 });
  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(true);
});

test('a double tap spends one try', async () => {
  await phone.form().requestCode(ADDRESS);
  await Promise.all([phone.form().verify('999999'), phone.form().verify('999999')]);

  expect(phone.form().problem).toEqual({ cause: 'wrong_code', triesLeft: 2 });
});

test('a wrong code spends one try, however often it is sent', async () => {
  await phone.form().requestCode(ADDRESS);
  for (const code of ['999999', '999999', '888888', '999999']) await phone.form().verify(code);

  expect(phone.form().problem).toEqual({ cause: 'wrong_code', triesLeft: 1 });
  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(true);
});

test('a code that never reached the server can be sent again', async () => {
  await phone.form().requestCode(ADDRESS);
  jest.spyOn(phone, 'network').mockRejectedValueOnce(new TypeError('Network request failed'));

  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(false);
  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(true);
});

test('a code is "just sent" for a minute, and awaited for ten', async () => {
  await phone.form().requestCode(ADDRESS);
  await phone.form().requestCode(ADDRESS);
  const after = (ms: number) => {
    passTime(ms);
    phone.form().dropOutdated();
    return phone.form();
  };

  expect(after(MINUTE - 1).problem?.cause).toBe('code_too_soon');
  expect(after(1)).toMatchObject({ mail: { address: ADDRESS }, problem: null });
  expect(after(9 * MINUTE - 1).lapsed).toBe(false);
  expect(after(1)).toMatchObject({ mail: null, lapsed: true });
});

test('the code can be entered after the app was ended, and the countdown has run on', async () => {
  await phone.form().requestCode(ADDRESS);
  passTime(45_000);
  phone.restart();

  expect(countdown()).toBe(15);
  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(true);
});

test.each([
  ['whose code has expired', () => passTime(11 * MINUTE)],
  ['that the reader left', () => phone.form().leave()],
])('a sign-in %s is not taken up at launch', async (_kind, end) => {
  await phone.form().requestCode(ADDRESS);
  end();
  phone.restart();

  expect(phone.form().mail).toBeNull();
});

test('asking too soon leads to the field for the code that was sent', async () => {
  await createPhone(server).form().requestCode(ADDRESS);
  passTime(20_000);
  await phone.form().requestCode(ADDRESS);

  expect(phone.form().problem?.cause).toBe('code_too_soon');
  expect(countdown()).toBe(40);
  expect(await phone.form().verify(server.codeFor(ADDRESS)!)).toBe(true);
});

test('setting the clock back does not lock resending', async () => {
  await phone.form().requestCode(ADDRESS);
  passTime(-HOUR);

  expect(countdown()).toBe(0);
});

test('a keychain that refuses the tokens leaves the reader signed out, and told', async () => {
  jest.spyOn(phone.services.secrets, 'write').mockRejectedValue(new Error('Locked'));
  await phone.form().requestCode(ADDRESS);
  await phone.form().verify(server.codeFor(ADDRESS)!);

  expect(phone.form().problem?.cause).toBe('not_kept');
  expect(phone.session().user).toBeNull();
});

test('tokens that arrive after the local data was cleared are not kept', async () => {
  await phone.form().requestCode(ADDRESS);
  const verifying = phone.form().verify(server.codeFor(ADDRESS)!);
  phone.stop();

  expect(await verifying).toBe(false);
  expect(await phone.services.secrets.read()).toBeNull();
});
