import { downloadFile, exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../platform/services';
import { readText, removePath, writeText } from './disk';

async function download(
  fromUrl: string,
  toFile: string,
  headers: Record<string, string>,
): Promise<void> {
  const { statusCode } = await new Promise<{ statusCode: number }>((resolve, reject) => {
    // On iOS, a download that is cut short but could be resumed never settles its own promise.
    const resumable = (): void => reject(new Error('The download was cut short'));
    downloadFile({ fromUrl, toFile, headers, resumable }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) throw new Error(`HTTP ${statusCode}`);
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

  async function read(name: string): Promise<string | null> {
    const address = await uri(name);
    return address === null ? null : readText(address);
  }

  async function replace(name: string, fill: (draft: string) => Promise<void>): Promise<void> {
    const draft = `${drafts}/${++draftCount}`;
    await inTurn(() => mkdir(drafts));

    try {
      await fill(draft);
      await inTurn(async () => {
        await mkdir(folder);
        await removePath(pathOf(name));
        await moveFile(draft, pathOf(name));
      });
    } catch (error) {
      await removePath(draft);
      throw error;
    }
  }

  // An earlier run may have been killed while writing.
  void inTurn(() => removePath(drafts));

  return {
    read: (name) => inTurn(() => read(name)),
    uri: (name) => inTurn(() => uri(name)),
    write: (name, text) => replace(name, (draft) => writeText(draft, text)),
    download: (name, url) => replace(name, (draft) => download(url, draft, headers)),
    remove: (name) => inTurn(() => removePath(pathOf(name))),
    clear: () => inTurn(() => removePath(folder)),
  };
}
