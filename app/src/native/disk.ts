import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

/** The file library encodes text in JavaScript. This much takes Hermes a few milliseconds. */
const SLICE_LENGTH = 16_384;

/** `fetch` decodes natively, and opens Android's `content:` addresses as well as files. */
export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

export async function writeText(path: string, text: string): Promise<void> {
  await writeFile(path, '');

  let start = 0;
  while (start < text.length) {
    const splitsPair = (text.codePointAt(start + SLICE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + SLICE_LENGTH + (splitsPair ? 1 : 0);
    await appendFile(path, text.slice(start, end));
    start = end;
  }
}

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/**
 * A place for a file that is handed to another app, which shows its name. On Android, the
 * FileProvider of react-native-share covers this cache and not the external one.
 */
export async function outgoingPath(fileName: string): Promise<string> {
  const folder = `${CachesDirectoryPath}/outgoing`;
  await removePath(folder);
  await mkdir(folder);
  return `${folder}/${fileName}`;
}
