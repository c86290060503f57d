import { DAY_MS } from '@learning-feed/core/model/calendar';
import { NOON, refusal, wrongCode } from '../apiClient';
import { eachServer } from './eachServer';

const MINUTE = 60_000;

const atOnce = <T>(length: number, send: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length }, (_, n) => send(n)));

function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = body?.error ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

eachServer(({ api, clock, newAddress }) => {
  test('a mailed code signs in, and the same address finds the same account', async () => {
    const address = newAddress();
    const first = await api.signIn(address);
    clock.now += MINUTE;
    const second = await api.signIn(address);

    expect(Object.keys(first).sort()).toEqual(['accessToken', 'refreshToken', 'userId']);
    expect(second.userId).toBe(first.userId);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await api.signIn(newAddress())).userId).not.toBe(first.userId);
  });

  test('capitals and spaces change neither the account nor its count of tries', async () => {
    const code = await api.mailedCode(' İLKIN@Example.com ');

    expect(await api.verify('Ilkin@example.com', wrongCode(code))).toEqual(
      refusal(401, 'wrong_code', { triesLeft: 2 }),
    );
    expect(await api.verify('ilkin@EXAMPLE.com\n', wrongCode(code))).toEqual(
      refusal(401, 'wrong_code', { triesLeft: 1 }),
    );
    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    expect((await api.verify('ilkin@example.com', pasted)).status).toBe(200);
  });

  test.each(['', 'reader', 'ılkın@example.com', 'a@example.com, b@example.com'])(
    'the address %j is refused',
    async (address) => {
      expect(await api.requestCode(address)).toEqual(refusal(400, 'invalid_address'));
    },
  );

  test('what is not six digits costs no try', async () => {
    const address = newAddress();
    const code = await api.mailedCode(address);

    for (const typed of ['', '12345', `${code}7`, 'abcdef']) {
      expect(await api.verify(address, typed)).toEqual(refusal(400, 'invalid_code'));
    }
    expect((await api.verify(address, code)).status).toBe(200);
  });

  test('a code works for ten minutes, and only for its address', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const [earlyCode, lateCode] = [await api.mailedCode(early), await api.mailedCode(late)];

    clock.now += 10 * MINUTE - 1;
    expect(await api.verify(newAddress(), earlyCode)).toEqual(refusal(401, 'expired_code'));
    expect((await api.verify(early, earlyCode)).status).toBe(200);
    clock.now += 1;
    expect(await api.verify(late, lateCode)).toEqual(refusal(401, 'expired_code'));
  });

  test('a code sent ten times at once is used once', async () => {
    const address = newAddress();
    const code = await api.mailedCode(address);

    const replies = await atOnce(10, () => api.verify(address, code));
    expect(tally(replies)).toEqual({ 200: 1, expired_code: 9 });
  });

  test('fifty wrong codes at once use up three tries, no more', async () => {
    const address = newAddress();
    const code = await api.mailedCode(address);

    const replies = await atOnce(50, (n) => api.verify(address, wrongCode(code, n + 1)));
    expect(tally(replies)).toEqual({ wrong_code: 2, no_tries_left: 48 });
    expect(await api.verify(address, code)).toEqual(refusal(401, 'no_tries_left'));

    clock.now += MINUTE;
    expect((await api.verify(address, await api.mailedCode(address))).status).toBe(200);
  });

  test('after a resend, the first code points to the newest mail', async () => {
    const address = newAddress();
    const first = await api.mailedCode(address);
    clock.now += MINUTE;
    const second = await api.mailedCode(address);

    expect(await api.verify(address, first)).toEqual(
      refusal(401, 'superseded_code', { triesLeft: 2 }),
    );
    expect((await api.verify(address, second)).status).toBe(200);
  });

  test('codes are a minute apart, even when asked for at once', async () => {
    const address = newAddress();
    const replies = await atOnce(10, () => api.requestCode(address));
    expect(tally(replies)).toEqual({ 204: 1, code_too_soon: 9 });

    clock.now += 45_000;
    expect(await api.requestCode(address)).toEqual(
      refusal(429, 'code_too_soon', { retryAfter: 15 }),
    );
  });

  test('an address gets ten codes in any 24 hours', async () => {
    const address = newAddress();
    for (let sent = 0; sent < 10; sent++, clock.now += 60 * MINUTE) await api.mailedCode(address);

    expect(await api.requestCode(address)).toEqual(
      refusal(429, 'too_many_codes', { retryAfter: 14 * 3600 }),
    );
    clock.now = NOON + DAY_MS;
    expect((await api.requestCode(address)).status).toBe(204);
    clock.now += MINUTE;
    expect((await api.requestCode(address)).body.error).toBe('too_many_codes');
  });
});
