import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';
import type { Database } from '../db/database';
import { withDatabase } from '../db/openDatabase';
import { readEpoch } from '../sync/epoch';
import { replaceAccounts } from './replaceAccounts';
import { removeAbandoned, withScratchFile } from './scratchFile';

const OWNER_ONLY = 0o600;

/** Writes an SQLite file, whichever database is live. Resolves to the number of accounts. */
export async function backUp(live: Database, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} exists already, and a backup overwrites nothing`);
  if (!(await live.run(readEpoch)))
    throw new Error('No server has used the database at DATABASE_URL');
  await mkdir(dirname(file), { recursive: true });
  [dirname(file), tmpdir()].forEach(removeAbandoned);

  // The file gets its name only once it is whole.
  return withScratchFile(dirname(file), async (draft) => {
    const accounts = await withDatabase(draft, (backup) => replaceAccounts(live, backup));
    await chmod(draft, OWNER_ONLY);
    await rename(draft, file);
    return accounts;
  });
}

/** Resolves to the number of accounts that came back. */
export function restore(live: Database, file: string): Promise<number> {
  removeAbandoned(tmpdir());

  // Opening an older backup migrates it, so a copy is opened.
  return withScratchFile(tmpdir(), async (copy) => {
    await copyFile(file, copy);
    await chmod(copy, OWNER_ONLY);

    return withDatabase(copy, async (backup) => {
      if (!(await backup.run(readEpoch))) throw new Error('it is not a backup of this server');
      return replaceAccounts(backup, live);
    });
  }).catch((cause: unknown) => {
    throw new Error(`${file} cannot be restored`, { cause });
  });
}
