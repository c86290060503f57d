import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { byteSlicesOf, slicesOf } from '@learning-feed/core/text/slices';
import { strFromU8, strToU8 } from 'fflate';
import { nextTurn } from '../platform/inTurns';

// Files cross to the native side as base64, which the file library would make in JavaScript.
// Hermes has these two natively, though React Native's types leave them out.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** This much takes Hermes a few milliseconds. */
const SLICE_LENGTH = 131_072;

const append = (path: string, bytes: Uint8Array): Promise<void> =>
  appendFile(path, btoa(strFromU8(bytes, true)), 'base64');

/** `fetch` decodes natively, and opens Android's `content:` addresses as well as files. */
export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

/** `fetch` would decode an array of bytes from base64 in JavaScript. */
export async function readBytes(path: string): Promise<Uint8Array> {
  const text = atob(await readFile(path, 'base64'));
  const bytes = new Uint8Array(text.length);

  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    if (start > 0) await nextTurn();
    bytes.set(strToU8(text.slice(start, start + SLICE_LENGTH), true), start);
  }
  return bytes;
}

export async function writeText(path: string, text: string): Promise<void> {
  await writeFile(path, '');
  for (const slice of slicesOf(text, SLICE_LENGTH)) await append(path, strToU8(slice));
}

export async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, '');
  for (const slice of byteSlicesOf(bytes, SLICE_LENGTH)) await append(path, slice);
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
