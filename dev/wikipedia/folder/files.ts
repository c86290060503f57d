import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';

/** The paths in a folder, in order. A folder that is not there is empty. */
export async function filesIn(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  return (await readdir(folder, { withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => join(folder, entry.name))
    .sort();
}

/** A file that is not there is empty. */
export async function textOf(path: string): Promise<string> {
  return existsSync(path) ? new TextDecoder().decode(await readFile(path)) : '';
}

/** Null unless the text is JSON of this shape. */
export function parsed<T>(json: string, schema: v.GenericSchema<unknown, T>): T | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : null;
}
