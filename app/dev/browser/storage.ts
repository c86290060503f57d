import { clear, createStore, del, get, set } from 'idb-keyval';
import type { FileStore, KeyValueStore, SecretStore } from '../../src/platform/services';
import { DownloadRefusal, untilStalled } from '../../src/platform/transfer';

/** `localStorage` can only list all its keys, so they are sorted into stores once, at launch. */
export function localStores(dataName: string): (name: string) => KeyValueStore {
  const keysByStore: Record<string, Set<string>> = {};
  const keysOf = (name: string): Set<string> => (keysByStore[name] ??= new Set());

  for (const path of Object.keys(localStorage)) {
    const [data, name = '', ...key] = path.split('/');
    if (data === dataName) keysOf(name).add(key.join('/'));
  }

  return (name) => {
    const prefix = `${dataName}/${name}/`;

    return {
      get: (key) => localStorage.getItem(prefix + key) ?? undefined,
      keys: () => [...keysOf(name)],

      set(key, value) {
        localStorage.setItem(prefix + key, value);
        keysOf(name).add(key);
      },

      remove(key) {
        localStorage.removeItem(prefix + key);
        keysOf(name).delete(key);
      },
    };
  };
}

export function localSecret(key: string): SecretStore {
  return {
    read: async () => localStorage.getItem(key),
    write: async (secret) => localStorage.setItem(key, secret),
    clear: async () => localStorage.removeItem(key),
  };
}

function fetchBlob(url: string): Promise<Blob> {
  return untilStalled(async ({ signal, onProgress }) => {
    const response = await fetch(url, { signal });
    if (response.status !== 200) throw new DownloadRefusal(response.status);

    const watched = new TransformStream<Uint8Array, Uint8Array>({
      transform(piece, body): void {
        onProgress();
        body.enqueue(piece);
      },
    });
    return new Response(response.body?.pipeThrough(watched), response).blob();
  });
}

export function indexedFiles(database: string): FileStore {
  const files = createStore(database, 'files');
  /** An address keeps its file alive until it is revoked. */
  const addresses = new Map<string, string>();

  function revoke(name: string): void {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  }

  return {
    readText: async (name) => (await get<Blob>(name, files))?.text() ?? null,
    write: (name, bytes) => set(name, new Blob([bytes.slice()]), files),
    remove: (name) => del(name, files).then(() => revoke(name)),
    clear: () => clear(files).then(() => [...addresses.keys()].forEach(revoke)),

    async read(name) {
      const file = await get<Blob>(name, files);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },

    async download(name, url) {
      const file = await fetchBlob(url);
      await set(name, file, files);
      revoke(name);
      return file.size;
    },

    async uri(name) {
      const file = await get<Blob>(name, files);
      if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
      return addresses.get(name) ?? null;
    },
  };
}
