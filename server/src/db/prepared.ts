import type { Connection } from './database';

/** Building a query costs more than running it, so the busy routes build theirs once a connection. */
export function prepared<T>(build: (connection: Connection) => T): (connection: Connection) => T {
  const built = new WeakMap<Connection, T>();

  return (connection) => {
    const statements = built.get(connection) ?? build(connection);
    built.set(connection, statements);
    return statements;
  };
}
