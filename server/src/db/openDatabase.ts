import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import type { Database } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

// Found by package name, since this file runs bundled, as an ES module and as CommonJS.
function migrations(dialect: string): string {
  const manifest = createRequire(resolve('package.json')).resolve(
    '@learning-feed/server/package.json',
  );
  return join(dirname(manifest), 'migrations', dialect);
}

export function isPostgresUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url);
}

/** Takes a PostgreSQL address, an SQLite file's path or `:memory:`, and applies the migrations. */
export async function openDatabase(url: string): Promise<Database> {
  return isPostgresUrl(url)
    ? openPostgres(url, migrations('postgres'))
    : openSqlite(url, migrations('sqlite'));
}

export async function withDatabase<T>(
  url: string,
  use: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openDatabase(url);
  return use(database).finally(() => database.close());
}
