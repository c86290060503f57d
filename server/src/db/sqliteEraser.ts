import type Sqlite from 'better-sqlite3';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from './database';

/** A file of this size is rewritten in a fraction of a second. */
const QUICK_BYTES = 32_000_000;
const RETRY_MS = 250;

/** `secure_delete` zeroes a row where it lies, but the log and the file's pages keep older copies. */
export function createEraser(
  sqlite: Sqlite.Database,
  inTurn: (work: () => void) => Promise<void>,
): Database['eraseDeleted'] {
  const read = (pragma: string): number => Number(sqlite.pragma(pragma, { simple: true }));
  const deletions = sqlite.prepare('select count(*) from revoked where expires_at is null').pluck();
  let retry: Promise<void> | undefined;

  /** A row that moved between pages left a copy in the old page's unused part. */
  function rewriteFile(): void {
    // `user_version` holds how many accounts had been deleted at the last rewrite.
    const deleted = Number(deletions.get());
    if (deleted === read('user_version')) return;

    sqlite.exec('vacuum');
    sqlite.pragma(`user_version = ${deleted}`);
  }

  /** A backup that is reading keeps the log in use, and waiting for it would stop every request. */
  function emptyLog(): void {
    const patience = read('busy_timeout');
    sqlite.pragma('busy_timeout = 0');
    try {
      const inUse = read('wal_checkpoint(TRUNCATE)') === 1;
      if (inUse) retry ??= emptyLogLater();
    } finally {
      sqlite.pragma(`busy_timeout = ${patience}`);
    }
  }

  async function emptyLogLater(): Promise<void> {
    await sleep(RETRY_MS, null, { ref: false });
    retry = undefined;
    // If it fails, as after closing, the next sweep takes it up.
    await inTurn(emptyLog).catch(() => null);
  }

  return (effort) =>
    inTurn(() => {
      const isSmall = read('page_count') * read('page_size') <= QUICK_BYTES;
      try {
        if (effort === 'thorough' || isSmall) rewriteFile();
      } finally {
        emptyLog();
      }
    });
}
