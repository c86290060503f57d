import { setMaxListeners } from 'node:events';
import { seededRandom } from '../../core/test/random';
import { nodeFetch } from '../../dev/nodeFetch';
import type { Connection, Services } from '../src/platform/services';
import { LIVE_WIKIPEDIA } from '../src/wikipedia/address';
import { memoryDisk, memoryFiles, memorySecret } from './memory';

// More than ten stores listen for the end of a launch, which Node would take for a leak.
setMaxListeners(50);

function emitter<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    emit: (value: T) => listeners.forEach((listener) => listener(value)),
    listen(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A device in memory, with no network unless one is given. Launch twice on it to restart. */
export function fakeServices(overrides: Partial<Services> = {}) {
  const disk = memoryDisk();
  const connection = emitter<Connection>();
  const links = emitter<string>();
  const foreground = emitter<boolean>();

  const services: Services = {
    wikipedia: { ...LIVE_WIKIPEDIA, headers: {} },
    accountServer: null,
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    openStore: disk.openStore,
    files: memoryFiles(),
    secrets: memorySecret(),
    clock: { now: () => Date.now(), utcOffset: () => 180 },
    random: seededRandom(1),
    device: {
      language: 'en',
      onConnection: connection.listen,
      onForeground: foreground.listen,
      onLink: links.listen,
      haptic() {},
      async openUrl() {},
      async copyText() {},
    },
    sharing: {
      capture: async () => 'file:///card.png',
      shareImage: async () => 'shared',
      shareLink: async () => 'shared',
    },
    documents: { save: async () => true, pick: async () => null },
    renderer: {
      typefaces: { serif: 'serif', monospace: 'monospace' },
      linesGrow: false,
      nativeDriver: true,
      listUnderKeyboard: {},
      listOfTexts: {},
      longPress: (onLongPress) => ({ onLongPress, accessibilityRole: 'text' }),
    },
    WebPage: () => null,
    PagerTrack: null,
    ...overrides,
  };

  return {
    ...services,
    disk,
    handLink: links.emit,
    setOnline: (online: boolean | null, metered = false) => connection.emit({ online, metered }),
    setInFront: foreground.emit,
  };
}

/** The services that lead the real client to a running stand-in. */
export function reaching({
  site,
  origin,
}: {
  site: string;
  origin: string;
}): Pick<Services, 'wikipedia' | 'fetch'> {
  const headers = { 'User-Agent': 'LearningFeed/1.0 (https://example.org/contact)' };
  return { wikipedia: { site, imageOrigins: [origin], headers }, fetch: nodeFetch };
}
