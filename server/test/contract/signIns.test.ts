import { DAY_MS } from '@learning-feed/core/model/calendar';
import { makeSaved } from '../../../core/test/rows';
import { refusal } from '../apiClient';
import { eachServer } from './eachServer';

const MINUTE = 60_000;
const UNAUTHORIZED = refusal(401, 'unauthorized');
const DELETED = refusal(401, 'unauthorized', { accountDeleted: true });

eachServer(({ api, clock, newAddress }) => {
  async function twoDevices() {
    const address = newAddress();
    const phone = await api.signIn(address);
    clock.now += MINUTE;
    return { address, phone, tablet: await api.signIn(address) };
  }

  test('a missing or made-up token opens nothing', async () => {
    const { accessToken, refreshToken } = await api.signIn(newAddress());

    for (const bearer of [undefined, { accessToken: 'made-up' }, { accessToken: refreshToken }]) {
      expect(await api.send('GET', '/sync', undefined, bearer)).toEqual(UNAUTHORIZED);
      expect(await api.send('POST', '/sync', { changes: [] }, bearer)).toEqual(UNAUTHORIZED);
      expect(await api.send('DELETE', '/account', undefined, bearer)).toEqual(UNAUTHORIZED);
    }
    expect(await api.refresh({ refreshToken: accessToken })).toEqual(UNAUTHORIZED);
  });

  test('an access token lasts fifteen minutes, and a refresh gives another', async () => {
    const reader = await api.signIn(newAddress());

    clock.now += 15 * MINUTE - 1000;
    expect((await api.pull(reader)).status).toBe(200);
    clock.now += 1000;
    expect(await api.pull(reader)).toEqual(UNAUTHORIZED);

    const { body: renewed } = await api.refresh(reader);
    expect(renewed.refreshToken).not.toBe(reader.refreshToken);
    expect((await api.pull(renewed)).status).toBe(200);
  });

  test('a refresh whose reply was lost gives the same token hours later', async () => {
    const reader = await api.signIn(newAddress());
    const [lost, doubled] = await Promise.all([api.refresh(reader), api.refresh(reader)]);
    clock.now += 300 * MINUTE;
    const { body: retried } = await api.refresh(reader);

    expect(doubled.body.refreshToken).toBe(lost.body.refreshToken);
    expect(retried.refreshToken).toBe(lost.body.refreshToken);
    expect((await api.pull(retried)).status).toBe(200);
    expect((await api.refresh(retried)).status).toBe(200);
  });

  test('an older refresh token ends that sign-in and no other', async () => {
    const { phone, tablet } = await twoDevices();
    const { body: second } = await api.refresh(phone);
    const { body: third } = await api.refresh(second);

    expect(await api.refresh(phone)).toEqual(UNAUTHORIZED);
    expect(await api.refresh(third)).toEqual(UNAUTHORIZED);
    expect(await api.pull(third)).toEqual(UNAUTHORIZED);
    expect((await api.refresh(tablet)).status).toBe(200);
  });

  test('a sign-in ends after ninety idle days', async () => {
    let tokens = await api.signIn(newAddress());

    for (let visit = 0; visit < 2; visit++) {
      clock.now += 89 * DAY_MS;
      const reply = await api.refresh(tokens);
      expect(reply.status).toBe(200);
      tokens = reply.body;
    }
    clock.now += 90 * DAY_MS;
    expect(await api.refresh(tokens)).toEqual(UNAUTHORIZED);
  });

  test('signing out ends that sign-in at once, and may be repeated', async () => {
    const { phone, tablet } = await twoDevices();

    expect((await api.logout(phone)).status).toBe(204);
    expect((await api.logout(phone)).status).toBe(204);
    expect(await api.pull(phone)).toEqual(UNAUTHORIZED);
    expect(await api.refresh(phone)).toEqual(UNAUTHORIZED);
    expect((await api.pull(tablet)).status).toBe(200);
  });

  test('deleting an account kills all its tokens, and its address starts afresh', async () => {
    const { address, phone, tablet } = await twoDevices();
    await api.push(phone, [makeSaved(1)]);

    expect((await api.deleteAccount(phone)).status).toBe(204);
    clock.now += MINUTE;
    const again = await api.signIn(address);

    expect(again.userId).not.toBe(phone.userId);
    for (const device of [phone, tablet]) {
      expect(await api.push(device, [makeSaved(2)])).toEqual(DELETED);
      expect(await api.refresh(device)).toEqual(UNAUTHORIZED);
    }
    expect((await api.pullAll(again)).rows).toEqual([]);

    clock.now += 200 * DAY_MS;
    expect(await api.deleteAccount(phone)).toEqual(DELETED);
  });
});
