import { DrizzleQueryError } from 'drizzle-orm';
import { resolve } from 'node:path';
import { ValidationError } from 'yup';
import { backUp, restore } from './backup/backup';
import { readDatabaseUrl } from './config';
import type { Database } from './db/database';
import { withDatabase } from './db/openDatabase';
import { serve } from './serve';
import { renewEpoch } from './sync/epoch';

const USAGE = 'Usage: npm start, or npm run -w server backup FILE | restore FILE | resync';
const RESYNC = 'Devices will send everything they hold at their next sync.';

// npm runs this in server/. Settings are relative to the repository, and FILE to where it was typed.
const typedIn = process.env.INIT_CWD ?? process.cwd();
process.chdir(resolve(import.meta.dirname, '../..'));
// The files that it creates hold readers' data.
process.umask(0o077);

function withLive<T>(use: (database: Database) => Promise<T>): Promise<T> {
  // Left to itself, a signal would skip the exit handler that removes a partial copy.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
  return withDatabase(readDatabaseUrl(process.env), use);
}

async function main([command, file]: string[]): Promise<void> {
  if (command === undefined) {
    await serve();
  } else if (command === 'backup' && file) {
    const accounts = await withLive((database) => backUp(database, resolve(typedIn, file)));
    console.log(`Accounts backed up: ${accounts}.`);
  } else if (command === 'restore' && file) {
    const accounts = await withLive((database) => restore(database, resolve(typedIn, file)));
    console.log(`Accounts restored: ${accounts}. ${RESYNC}`);
  } else if (command === 'resync') {
    await withLive((database) => database.run(renewEpoch));
    console.log(RESYNC);
  } else {
    throw new Error(USAGE);
  }
}

function explain(error: unknown): string {
  if (error instanceof ValidationError) return error.errors.join('\n');
  if (error instanceof AggregateError) return error.errors.map(explain).join(', ');
  if (!(error instanceof Error)) return String(error);
  // Its message lists the query's values, which are readers' data.
  if (error instanceof DrizzleQueryError) return explain(error.cause);
  return error.cause ? `${error.message}: ${explain(error.cause)}` : error.message;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(explain(error));
  process.exitCode = 1;
});
