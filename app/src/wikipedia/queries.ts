import type { Language } from '@learning-feed/core/model/language';
import { QueryClient } from '@tanstack/react-query';
import { isBack, type DeviceStore } from '../platform/deviceStore';
import { isFault } from './contentSource';

const FRESH_MS = 10 * 60_000;

interface Needs {
  device: DeviceStore;
  lifetime: AbortSignal;
}

/** With an id the key is that page's, and without one that of whichever page has the title. */
export function cardKey({
  lang,
  title,
  id,
}: {
  lang: Language;
  title: string;
  id?: string;
}): string[] {
  return ['card', lang, title, id ?? ''];
}

/** Caches what the reader and search fetch, and asks again for what failed once the device is back. */
export function createQueries({ device, lifetime }: Needs): QueryClient {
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
