import { backoffMs } from '@learning-feed/core/model/backoff';
import { hasReconnected, type DeviceStore } from '../platform/deviceStore';
import type { Services } from '../platform/services';
import { ContentError, isFault, type Ask } from './contentSource';

const AT_ONCE = 3;
/** The reader sits out a rate limit this short; of a longer one they are told at once. */
const PATIENCE_MS = 3000;

/** Wikipedia asked for silence, so even what the reader asks for has to wait. */
export class RateLimit extends ContentError {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super('busy', 'rate limited');
    this.retryAfterMs = retryAfterMs;
  }
}

export interface ClientNeeds {
  device: DeviceStore;
  lifetime: AbortSignal;
  services: Pick<Services, 'wikipedia' | 'fetch' | 'clock' | 'random'>;
}

interface Gate {
  pass<T>(request: () => Promise<T>, ask: Ask): Promise<T>;
  pausedFor(): number;
}

interface Waiter extends Ask {
  start(): void;
  refuse(error: ContentError): void;
}

interface Pause {
  from: number;
  ms: number;
}

const NO_PAUSE: Pause = { from: 0, ms: 0 };

/** Paces all API requests: a few at once, the reader's first, and none while Wikipedia says wait. */
export function createGate({ services, device, lifetime }: ClientNeeds): Gate {
  const { clock, random } = services;
  const waiting = new Set<Waiter>();
  let running = 0;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Any failure holds back background work; only a rate limit holds back the reader too.
  let backoff = NO_PAUSE;
  let limit = NO_PAUSE;

  function left({ from, ms }: Pause): number {
    const passed = clock.now() - from;
    // A clock that was set back must not stretch the pause.
    return passed < 0 ? 0 : Math.max(0, ms - passed);
  }

  const pausedFor = (): number => Math.max(left(backoff), left(limit));

  function admit(): void {
    clearTimeout(timer);
    const readerFirst = [...waiting].sort((a, b) => Number(!a.urgent) - Number(!b.urgent));

    for (const waiter of readerFirst) {
      if (lifetime.aborted || waiter.signal?.aborted) {
        waiter.refuse(new ContentError('cancelled'));
      } else if (!waiter.urgent) {
        // One place stays free, so that hanging background work never delays the reader.
        if (pausedFor() === 0 && running < AT_ONCE - 1) waiter.start();
      } else if (left(limit) > PATIENCE_MS) {
        waiter.refuse(new RateLimit(left(limit)));
      } else if (left(limit) === 0 && running < AT_ONCE) {
        waiter.start();
      }
    }

    const wait = left(limit) || left(backoff);
    if (waiting.size > 0 && (wait > 0 || running === 0)) timer = setTimeout(admit, wait);
  }

  function noteFailure(error: unknown, failuresAtStart: number): void {
    if (!isFault(error, 'busy', 'unreachable', 'unreadable', 'refused')) return;

    // Requests that were in flight together fail together, and count once.
    failures = Math.max(failures, failuresAtStart + 1);
    backoff = { from: clock.now(), ms: backoffMs(failures, random) };
    if (error instanceof RateLimit) {
      limit = { from: clock.now(), ms: Math.max(backoff.ms, error.retryAfterMs, left(limit)) };
    }
  }

  async function run<T>(request: () => Promise<T>): Promise<T> {
    const failuresAtStart = failures;
    running += 1;
    try {
      const result = await request();
      if (pausedFor() === 0) failures = 0;
      return result;
    } catch (error) {
      noteFailure(error, failuresAtStart);
      throw error;
    } finally {
      running -= 1;
      admit();
    }
  }

  lifetime.addEventListener('abort', admit);
  device.subscribe((now, before) => {
    if (!hasReconnected(now, before)) return;
    failures = 0;
    backoff = NO_PAUSE;
    admit();
  });

  return {
    pausedFor,
    pass: (request, ask) =>
      new Promise((resolve, reject) => {
        const waiter: Waiter = {
          ...ask,
          start() {
            waiting.delete(waiter);
            resolve(run(request));
          },
          refuse(error) {
            waiting.delete(waiter);
            reject(error);
          },
        };
        waiting.add(waiter);
        admit();
      }),
  };
}
