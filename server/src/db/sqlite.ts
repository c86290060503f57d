import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Connection, Database, Work } from './database';
import { createEraser } from './sqliteEraser';
import * as tables from './sqliteSchema';

export function openSqlite(path: string, migrationsFolder: string): Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });

  const sqlite = new Sqlite(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Otherwise a deleted account stays readable in the file's free pages.
  sqlite.pragma('secure_delete = ON');

  const db = drizzle(sqlite);
  migrate(db, { migrationsFolder });

  // Requests share one connection, so each waits its turn rather than join another's transaction.
  const turn = new Mutex();
  const connection = { db, tables } as unknown as Connection;
  const run = <T>(work: Work<T>): Promise<T> => turn.runExclusive(() => work(connection));

  // The driver's own transactions cannot span an await.
  async function atomically<T>(begin: string, work: Work<T>): Promise<T> {
    sqlite.exec(begin);
    try {
      const result = await work(connection);
      sqlite.exec('commit');
      return result;
    } finally {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    }
  }

  return {
    run,
    transaction: (work) => run(() => atomically('begin immediate', work)),
    snapshot: (work) => run(() => atomically('begin deferred', work)),
    eraseDeleted: createEraser(sqlite, (work) => turn.runExclusive(work)),
    close: () => run(async () => void sqlite.close()),
  };
}
