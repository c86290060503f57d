import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

export type Dialect = 'SQLite' | 'PostgreSQL';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? '';

/** Those that can be tried here. */
export const DIALECTS: Dialect[] = POSTGRES_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export async function onPostgres(statement: string): Promise<void> {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a file in a new folder, or a schema of its own on the PostgreSQL server. */
export async function createTestDatabase(dialect: Dialect): Promise<TestDatabase> {
  if (dialect === 'SQLite') {
    const folder = await mkdtemp(join(tmpdir(), 'learning-feed-test-'));
    return { url: join(folder, 'test.sqlite'), drop: () => rm(folder, { recursive: true }) };
  }

  const schema = `learning_feed_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  url.searchParams.set('application_name', schema);

  await onPostgres(`create schema ${schema}`);
  return { url: url.href, drop: () => onPostgres(`drop schema ${schema} cascade`) };
}
