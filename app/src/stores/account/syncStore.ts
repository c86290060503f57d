import { backoffMs } from '@learning-feed/core/model/backoff';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isBack, type DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import { refusalOf, type AccountApi } from './accountApi';
import { awaitsChoice } from './session';
import type { SessionStore } from './sessionStore';
import { retryRefused, runSync, type Remote } from './syncRun';
import type { Authorize } from './tokens';

/** Gathers a burst of edits into one push, and lets a launch show its first card first. */
const SOON_MS = 1000;

interface SyncState {
  /** `due` and `failed` both wait for a timer: `failed` for one that grows with each failure. */
  phase: 'idle' | 'due' | 'running' | 'failed';
  /** How many rows the server refused. They stay on the device and block nothing. */
  setAside: number;
  /** Some of them were refused for want of room. */
  accountFull: boolean;
  /** Resolves when a run that began after the call is over, whatever its outcome. */
  syncNow(): Promise<void>;
  /** How many changes the account that owns the device's reading has not received. */
  countUnsent(): number;
}

export type SyncStore = StoreApi<SyncState>;

interface Needs {
  services: Services;
  replica: Replica;
  device: DeviceStore;
  lifetime: AbortSignal;
  api: AccountApi;
  session: SessionStore;
}

export function createSyncStore({
  api,
  session,
  services,
  replica,
  device,
  lifetime,
}: Needs): SyncStore {
  const store = createStore<SyncState>(() => ({
    phase: 'idle',
    setAside: 0,
    accountFull: false,
    syncNow,
    countUnsent,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();
  let nextRun: Promise<void> | undefined;
  let failures = 0;
  let hasRetriedRefused = false;

  const permitOf = (state = session.getState()): Authorize | null =>
    lifetime.aborted || awaitsChoice(state) ? null : state.authorize;

  function enter(phase: SyncState['phase'], runAfterMs?: number): void {
    clearTimeout(timer);
    // In the background nothing waits for a timer: the return to the app starts the next run.
    if (runAfterMs !== undefined && device.getState().inFront)
      timer = setTimeout(() => void syncNow(), runAfterMs);
    store.setState({ phase });
  }

  async function run(): Promise<void> {
    nextRun = undefined;
    const authorize = permitOf();
    if (!authorize) return;

    let accountFull = false;
    const remote: Remote = {
      async push(rows) {
        const reply = await authorize((token) => api.push(token, rows));
        accountFull ||= reply.refused.some(({ reason }) => reason === 'account_full');
        return reply;
      },
      pull: (cursor) => authorize((token) => api.pull(token, cursor)),
      cursor: () => session.getState().user?.cursor ?? null,
      keepCursor: session.getState().keepCursor,
    };

    enter('running');
    try {
      await runSync(replica, remote);
      if (!hasRetriedRefused || store.getState().accountFull) await retryRefused(replica, remote);
      hasRetriedRefused = true;
    } catch (error) {
      if (permitOf() !== authorize) return;

      failures += 1;
      const askedMs = (refusalOf(error)?.retryAfter ?? 0) * 1000;
      enter('failed', Math.max(askedMs, backoffMs(failures, services.random)));
      return;
    }

    const { pending, refused } = replica.unsent();
    failures = 0;
    store.setState({ setAside: refused.length, accountFull });
    if (pending.length > 0) enter('due', SOON_MS);
    else enter('idle');
  }

  // One run at a time, and at most one waiting behind it.
  function syncNow(): Promise<void> {
    nextRun ??= lastRun.then(run);
    lastRun = nextRun;
    return nextRun;
  }

  function countUnsent(): number {
    if (session.getState().ownerId === null) return 0;
    const { pending, refused } = replica.unsent();
    return pending.length + refused.length;
  }

  replica.subscribe(({ source }) => {
    if (source === 'server' || !permitOf()) return;
    if (!device.getState().inFront) void syncNow();
    else if (store.getState().phase === 'idle') enter('due', SOON_MS);
  });
  device.subscribe((now, before) => {
    // Timers stop in the background, so what is due goes now.
    if (!now.inFront) clearTimeout(timer);
    const leaving = !now.inFront && ['due', 'running'].includes(store.getState().phase);
    if (leaving || isBack(now, before)) void syncNow();
  });
  session.subscribe((now, before) => {
    if (permitOf(now) === permitOf(before)) return;
    failures = 0;
    enter('idle');
    void syncNow();
  });
  lifetime.addEventListener('abort', () => clearTimeout(timer));

  if (permitOf()) enter('due', SOON_MS);
  return store;
}
