import { makeCard } from '../../core/test/cards';
import { createDeviceStore } from '../src/platform/deviceStore';
import type { Services } from '../src/platform/services';
import { createReplica } from '../src/storage/replica';
import { createStorage } from '../src/storage/storage';
import { createAccount } from '../src/stores/account/account';
import { createNoticeStore } from '../src/stores/notices/noticeStore';
import { createSettingsStore } from '../src/stores/settings/settingsStore';
import { fakeServices } from './fakeServices';

export const ADDRESS = 'reader@example.com';
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const EIGHT_YEARS = 8 * 365 * 24 * HOUR;

interface Server {
  fetch: Services['fetch'];
  codeFor(address: string): string | undefined;
}

export type Phone = ReturnType<typeof createPhone>;

/** Stops the clock and the app's timers, and leaves running what an in-process server needs. */
export function freezeTime() {
  jest.useFakeTimers({
    now: Date.parse('2027-03-10T09:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'],
  });
}

/** Moves the clock without firing any timer. */
export const passTime = (ms: number) => jest.setSystemTime(Date.now() + ms);

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A device with only the stores that accounts need. Replace `network` to come between it and the server. */
export function createPhone(server: Server, overrides: Partial<Services> = {}) {
  const services = fakeServices({
    accountServer: 'http://localhost',
    clock: { now: () => Date.now() + conditions.skew, utcOffset: () => 0 },
    fetch(url, init = {}) {
      const route = `${init.method} ${new URL(url).pathname}`;
      conditions.requests.push(route);
      return conditions.network(route, () => server.fetch(url, init), init);
    },
    ...overrides,
  });

  const conditions = {
    skew: 0,
    requests: [] as string[],
    network: ((_route, send) => send()) as (
      route: string,
      send: () => Promise<Response>,
      init: RequestInit,
    ) => Promise<Response>,
  };

  function launch() {
    const lifetime = new AbortController();
    const given = { services, lifetime: lifetime.signal, notices: createNoticeStore() };
    const base = {
      ...given,
      storage: createStorage({ ...given, onWriteFailure() {} }),
      device: createDeviceStore(given),
    };
    const stores = { ...base, replica: createReplica(base), settings: createSettingsStore(base) };
    const { session, signIn, sync } = createAccount(stores)!;

    return {
      ...stores,
      session: session.getState,
      form: signIn.getState,
      sync: sync.getState,
      stop: () => lifetime.abort(),
    };
  }

  const phone = Object.assign(conditions, launch(), {
    restart() {
      phone.stop();
      Object.assign(phone, launch());
    },

    syncNow: (): Promise<void> => phone.sync().syncNow(),

    async signIn(address = ADDRESS) {
      passTime(MINUTE);
      await phone.form().requestCode(address);
      expect(await phone.form().verify(server.codeFor(address)!)).toBe(true);
      await phone.syncNow();
    },

    save(pageId: number, card = makeCard(pageId)): boolean {
      return phone.replica.edit({
        kind: 'saved',
        id: card.id,
        deleted: false,
        card,
        savedAt: services.clock.now(),
      });
    },

    read(pageId: number, card = makeCard(pageId)): boolean {
      const read = { card, readAt: services.clock.now(), progress: 1, counted: true };
      return phone.replica.edit({ kind: 'recent', id: card.id, deleted: false, ...read });
    },

    remove: (kind: 'saved' | 'recent', pageId: number): boolean =>
      phone.replica.edit({ kind, id: `en:${pageId}`, deleted: true }),

    /** The page ids of a list, in rising order. */
    listed(kind: 'saved' | 'recent'): number[] {
      return phone.replica
        .list(kind)
        .flatMap((row) => (row.deleted ? [] : row.card.pageId))
        .sort((a, b) => a - b);
    },
  });
  return phone;
}
