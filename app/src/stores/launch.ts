import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../platform/services';
import { createStores, type Stores } from './stores';

export type Launch = StoreApi<{ stores: Stores; restarts: number }>;

/** Starts the stores. A restart builds them anew from what is stored, as a cold launch would. */
export function launchApp(services: Services): Launch {
  const launch: Launch = createStore(() => ({ stores: start(), restarts: 0 }));

  function start(): Stores {
    const lifetime = new AbortController();
    const stop = (): void => lifetime.abort();
    const restart = (): void => {
      stop();
      launch.setState(({ restarts }) => ({ stores: start(), restarts: restarts + 1 }));
    };

    return createStores({ services, lifetime: lifetime.signal, stop, restart });
  }

  return launch;
}
