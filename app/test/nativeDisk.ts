import { Platform } from 'react-native';

/** The native half of react-native-fs, in memory, with the refusals that its source makes. */
export function createNativeDisk() {
  const files = new Map<string, Buffer>();
  const folders = new Set<string>();

  const exists = (path: string) => files.has(path) || folders.has(path);

  function put(path: string, bytes: Buffer) {
    if (!folders.has(path.replace(/\/[^/]*$/, ''))) throw new Error(`No folder for ${path}`);
    files.set(path, bytes);
  }

  const module = {
    getConstants: () => ({ DocumentDirectoryPath: '/documents', CachesDirectoryPath: '/caches' }),
    exists: async (path: string) => exists(path),
    mkdir: jest.fn(async (path: string) => void folders.add(path)),
    readFile: async (path: string) => files.get(path)!.toString('base64'),
    writeFile: async (path: string, base64: string) => put(path, Buffer.from(base64, 'base64')),
    appendFile: jest.fn(async (path: string, base64: string) =>
      put(path, Buffer.concat([files.get(path)!, Buffer.from(base64, 'base64')])),
    ),
    downloadFile: jest.fn(),
    onDownloadResumable: jest.fn(() => ({ remove() {} })),

    async moveFile(from: string, to: string) {
      if (!files.has(from)) throw new Error(`No ${from}`);
      if (Platform.OS === 'ios' && exists(to)) throw new Error(`${to} exists`);
      put(to, files.get(from)!);
      files.delete(from);
    },

    async unlink(path: string) {
      if (!exists(path)) throw new Error(`No ${path}`);
      for (const held of [files, folders]) {
        for (const key of held.keys()) if (`${key}/`.startsWith(`${path}/`)) held.delete(key);
      }
    },
  };

  return { files, module };
}
