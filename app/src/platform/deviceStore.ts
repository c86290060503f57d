import { localDate, msUntilMidnight, type CalendarDate } from '@learning-feed/core/model/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connection, Services } from './services';

interface DeviceState extends Connection {
  inFront: boolean;
  /** Moves on at midnight and on return to the app. */
  today: CalendarDate;
}

export type DeviceStore = StoreApi<DeviceState>;

export function hasReconnected(now: DeviceState, before: DeviceState): boolean {
  return now.online === true && before.online === false;
}

/** Back online or back in front: the moment to try again whatever failed. */
export function isBack(now: DeviceState, before: DeviceState): boolean {
  return hasReconnected(now, before) || (now.inFront && !before.inFront);
}

/** A timer does not notice the clock or the time zone being changed, so the date is checked this often. */
const DATE_CHECK_MS = 60_000;

interface Needs {
  services: Services;
  lifetime: AbortSignal;
}

export function createDeviceStore({ services, lifetime }: Needs): DeviceStore {
  const { clock, device } = services;
  const today = (): CalendarDate => localDate(clock.now(), clock.utcOffset());
  const store = createStore<DeviceState>(() => ({
    online: null,
    metered: false,
    inFront: true,
    today: today(),
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function watchDate(inFront: boolean): void {
    clearTimeout(timer);
    const before = store.getState();
    if (before.inFront !== inFront || before.today !== today())
      store.setState({ inFront, today: today() });
    if (!inFront) return;

    const wait = Math.min(DATE_CHECK_MS, msUntilMidnight(clock.now(), clock.utcOffset()));
    timer = setTimeout(() => watchDate(true), wait);
  }

  watchDate(true);
  const stopConnection = device.onConnection((connection) => store.setState(connection));
  const stopForeground = device.onForeground(watchDate);

  lifetime.addEventListener('abort', () => {
    clearTimeout(timer);
    stopConnection();
    stopForeground();
  });

  return store;
}
