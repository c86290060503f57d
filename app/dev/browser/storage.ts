import { clear, createStore, del, get, set } from 'idb-keyval';
import type { FileStore, KeyValueStore, SecretStore } from '../../src/platform/services';

export function localStore(prefix: string): KeyValueStore {
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function localSecret(key: string): SecretStore {
  return {
    read: async () => localStorage.getItem(key),
    write: async (secret) => localStorage.setItem(key, secret),
    clear: async () => localStorage.removeItem(key),
  };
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
    read: async (name) => (await get<Blob>(name, files))?.text() ?? null,
    write: (name, text) => set(name, new Blob([text]), files),
    remove: (name) => del(name, files).then(() => revoke(name)),
    clear: () => clear(files).then(() => [...addresses.keys()].forEach(revoke)),

    async download(name, url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      await set(name, await response.blob(), files);
      revoke(name);
    },

    async uri(name) {
      const file = await get<Blob>(name, files);
      if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
      return addresses.get(name) ?? null;
    },
  };
}
