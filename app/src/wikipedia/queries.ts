import { QueryClient } from '@tanstack/react-query';
import { isBack } from '../shell/deviceStore';
import type { Stores } from '../stores';
import { isFault } from './contentSource';

const FRESH_MS = 10 * 60_000;

/** Caches what the reader and search fetch, and asks again for what failed once the device is back. */
export function createQueries({
  device,
  lifetime,
}: Pick<Stores, 'device' | 'lifetime'>): QueryClient {
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        // The system's "offline" can be stale, so a request is always tried.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        staleTime: FRESH_MS,
        retry: (failures, error) => failures === 0 && isFault(error, 'busy'),
      },
    },
  });

  device.subscribe((now, before) => {
    if (!isBack(now, before)) return;
    void queries.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  });
  lifetime.addEventListener('abort', () => queries.clear());

  return queries;
}
