import { memoized } from '@learning-feed/core/model/memoized';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';
import type { Connection, Database, Work } from './database';
import * as tables from './postgresSchema';

async function applyMigrations(pool: Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together take turns.
    const { rows } = await client.query<{ schema: string }>(
      'select current_schema() as schema, pg_advisory_lock(hashtext(current_schema()))',
    );
    await migrate(drizzle(client), { migrationsFolder, migrationsSchema: rows[0]?.schema });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, migrationsFolder: string): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // A frozen instance must not hold an account's lock against the others.
    idle_in_transaction_session_timeout: 30_000,
  });

  // A lost connection fails its query and leaves the pool. Unheard, it would end the process too.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  await applyMigrations(pool, migrationsFolder);

  // Statements are prepared once for each connection, so a client keeps the same one.
  const connectionOf = memoized((client: PoolClient) => ({ db: drizzle(client), tables }));

  async function run<T>(
    work: (connection: Connection, client: PoolClient) => Promise<T>,
  ): Promise<T> {
    const client = await pool.connect();
    try {
      return await work(connectionOf(client), client);
    } finally {
      client.release();
    }
  }

  const atomically = <T>(begin: string, work: Work<T>): Promise<T> =>
    run(async (connection, client) => {
      await client.query(begin);
      try {
        const result = await work(connection);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(ignore);
        throw error;
      }
    });

  return {
    run,
    transaction: (work) => atomically('begin isolation level read committed', work),
    snapshot: (work) => atomically('begin isolation level repeatable read read only', work),
    // Its files are out of a client's reach, and autovacuum reuses their space.
    eraseDeleted: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
