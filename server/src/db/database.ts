import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type * as schema from './postgresSchema';

export type Tables = typeof schema;

/**
 * Typed for PostgreSQL. Queries keep to what SQLite understands too, and the tests run on both.
 * Building a query costs more than running it, so the busy routes memoize theirs by connection.
 */
export interface Connection {
  db: Pick<NodePgDatabase, 'select' | 'insert' | 'update' | 'delete'>;
  tables: Tables;
}

export type Work<T> = (connection: Connection) => Promise<T>;

export interface Database {
  /** Each statement stands alone. */
  run<T>(work: Work<T>): Promise<T>;
  /** All or nothing, and on disk when it resolves. Writing a row locks it until the end. */
  transaction<T>(work: Work<T>): Promise<T>;
  /** Reads the database as it was at one moment, while other processes go on writing. */
  snapshot<T>(work: Work<T>): Promise<T>;
  /** Makes deleted rows unreadable in the database's files. `quick` leaves out what would hold up requests. */
  eraseDeleted(effort: 'quick' | 'thorough'): Promise<void>;
  close(): Promise<void>;
}
