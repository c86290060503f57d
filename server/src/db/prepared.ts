import { memoized } from '@learning-feed/core/model/memoized';
import type { Connection } from './database';

/** Building a query costs more than running it, so the busy routes build theirs once a connection. */
export function prepared<T>(build: (connection: Connection) => T): (connection: Connection) => T {
  return memoized(build);
}
