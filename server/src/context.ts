import type { Keys } from './auth/keys';
import type { Database } from './db/database';

/** What the server's rules work with. */
export interface Context {
  database: Database;
  keys: Keys;
  now(): number;
}
