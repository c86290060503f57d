import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../platform/services';
import { DownloadRefusal, STALL_MS } from '../platform/transfer';
import { readBytes, readText, removePath, writeBytes } from './disk';

/** On both systems these limit the wait for the next byte, not the whole download. */
const STALL_LIMITS = { connectionTimeout: STALL_MS, readTimeout: STALL_MS };

async function download(
  fromUrl: string,
  toFile: string,
  headers: Record<string, string>,
): Promise<number> {
  const { statusCode, bytesWritten } = await new Promise<DownloadResultT>((resolve, reject) => {
    // On iOS, a download that is cut short but could be resumed never settles its own promise.
    const resumable = (): void => reject(new Error('The download was cut short'));
    const { promise } = downloadFile({ fromUrl, toFile, headers, resumable, ...STALL_LIMITS });
    promise.then(resolve, reject);
  });

  if (statusCode !== 200) throw new DownloadRefusal(statusCode);
  return bytesWritten;
}

export function folderFiles(folder: string, headers: Record<string, string>): FileStore {
  const pathOf = (name: string): string => `${folder}/${name}`;
  const drafts = `${folder}.drafts`;
  let draftCount = 0;

  // iOS moves no file over another, so a replacement is two steps, and nothing may come between.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(step: () => Promise<T>): Promise<T> {
    const result = lastTurn.then(step);
    lastTurn = Promise.allSettled([result]);
    return result;
  }

  async function uri(name: string): Promise<string | null> {
    return (await exists(pathOf(name))) ? `file://${pathOf(name)}` : null;
  }

  async function read<T>(name: string, from: (uri: string) => Promise<T>): Promise<T | null> {
    const address = await uri(name);
    return address === null ? null : from(address);
  }

  async function replace<T>(name: string, fill: (draft: string) => Promise<T>): Promise<T> {
    const draft = `${drafts}/${++draftCount}`;
    await inTurn(() => mkdir(drafts));

    try {
      const filled = await fill(draft);
      await inTurn(async () => {
        await mkdir(folder);
        await removePath(pathOf(name));
        await moveFile(draft, pathOf(name));
      });
      return filled;
    } catch (error) {
      await removePath(draft);
      throw error;
    }
  }

  // An earlier run may have been killed while writing.
  void inTurn(() => removePath(drafts));

  return {
    read: (name) => inTurn(() => read(name, readBytes)),
    readText: (name) => inTurn(() => read(name, readText)),
    uri: (name) => inTurn(() => uri(name)),
    write: (name, bytes) => replace(name, (draft) => writeBytes(draft, bytes)),
    download: (name, url) => replace(name, (draft) => download(url, draft, headers)),
    remove: (name) => inTurn(() => removePath(pathOf(name))),
    clear: () => inTurn(() => removePath(folder)),
  };
}
