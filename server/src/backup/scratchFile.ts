import Sqlite from 'better-sqlite3';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const PREFIX = '.learning-feed-';
const COPY = 'copy.sqlite';

const remove = (folder: string): void => rmSync(folder, { recursive: true, force: true });

/** Throws if the folder is in use. The system frees a lock however its process ends. */
function lock(folder: string): Sqlite.Database {
  const file = new Sqlite(join(folder, 'lock'), { timeout: 0 });
  try {
    return file.exec('begin exclusive');
  } catch (error) {
    file.close();
    throw error;
  }
}

/** Removes the copies that killed commands left in a folder. */
export function removeAbandoned(parent: string): void {
  for (const entry of readdirSync(parent, { withFileTypes: true })) {
    if (!entry.isDirectory() || !entry.name.startsWith(PREFIX)) continue;

    const folder = join(parent, entry.name);
    // Without a copy, it may be about to be locked.
    if (!existsSync(join(folder, COPY))) continue;

    try {
      lock(folder).close();
      remove(folder);
    } catch {
      // Its command is still running, or is another user's.
    }
  }
}

/** Lends a path in a private folder under `parent`, which goes when the work or the process ends. */
export async function withScratchFile<T>(
  parent: string,
  use: (path: string) => Promise<T>,
): Promise<T> {
  const folder = mkdtempSync(join(parent, PREFIX));
  const held = lock(folder);

  function cleanUp(): void {
    process.off('exit', cleanUp);
    held.close();
    remove(folder);
  }

  process.on('exit', cleanUp);
  return use(join(folder, COPY)).finally(cleanUp);
}
