import type { FileStore, KeyValueStore, SecretStore } from '../src/platform/services';

/** Key-value stores in memory. While `full` is set, every write fails. */
export function memoryDisk() {
  const stores = new Map<string, Map<string, string>>();

  const disk = {
    full: false,
    /** Everything stored, as `store/key=value`. */
    contents: () =>
      [...stores].flatMap(([name, values]) =>
        [...values].map((pair) => `${name}/${pair.join('=')}`),
      ),
    openStore(name: string): KeyValueStore {
      const values = stores.get(name) ?? new Map<string, string>();
      stores.set(name, values);

      return {
        get: (key) => values.get(key),
        set(key, value) {
          if (disk.full) throw new Error('No space left on device');
          values.set(key, value);
        },
        remove: (key) => void values.delete(key),
        keys: () => [...values.keys()],
      };
    },
  };
  return disk;
}

/** A downloaded file holds its address. */
export function memoryFiles(files = new Map<string, string | Uint8Array>()): FileStore {
  const bytesOf = (name: string) => (files.has(name) ? Buffer.from(files.get(name)!) : null);

  return {
    read: async (name) => bytesOf(name),
    readText: async (name) => bytesOf(name)?.toString() ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    download: async (name, url) => files.set(name, url) && url.length,
    uri: async (name) => (files.has(name) ? `file:///${name}` : null),
    remove: async (name) => void files.delete(name),
    clear: async () => files.clear(),
  };
}

export function memorySecret(secret: string | null = null): SecretStore {
  return {
    read: async () => secret,
    write: async (value) => void (secret = value),
    clear: async () => void (secret = null),
  };
}
