import { replaceAccounts } from '../src/backup/replaceAccounts';
import { buildServer, type ServerOptions } from '../src/buildServer';
import type { Database } from '../src/db/database';
import { openDatabase } from '../src/db/openDatabase';
import { SETTINGS } from './productionServer';

type Options = Partial<Omit<ServerOptions, 'database'>> & { databaseUrl?: string };

/** The real server in this process. Its `fetch` opens no socket, and takes any host. */
export async function startRealServer({ databaseUrl = ':memory:', ...options }: Options = {}) {
  const codes = new Map<string, string>();
  const database = await openDatabase(databaseUrl);

  const server = buildServer({
    database,
    mailer: { sendCode: async (address, code) => void codes.set(address, code) },
    secret: SETTINGS.AUTH_SECRET,
    now: Date.now,
    log: { level: 'error', stream: process.stderr },
    corsOrigins: [],
    trustedProxies: [],
    codesPerIpHour: 1_000_000,
    ...options,
  });
  await server.ready();

  async function fetch(url: string, { method = 'GET', headers, body }: RequestInit = {}) {
    const reply = await server.inject({
      url,
      method: method as 'GET',
      headers: Object.fromEntries(new Headers(headers)),
      body: body as string | undefined,
    });
    return new Response(reply.body || null, {
      status: reply.statusCode,
      headers: reply.headers as Record<string, string>,
    });
  }

  async function backup() {
    const copy = await openDatabase(':memory:');
    await replaceAccounts(database, copy);
    return copy;
  }

  /** Every row of every table. */
  const dump = () =>
    database.run(async ({ db, tables }) => {
      const rows: Record<string, object[]> = {};
      for (const [name, table] of Object.entries(tables))
        rows[name] = await db.select().from(table);
      return rows;
    });

  return {
    fetch,
    /** For what only a real socket shows. Resolves to the server's address. */
    listen: () => server.listen({ host: '127.0.0.1', port: 0 }),
    codeFor: (address: string) => codes.get(address),
    backup,
    restore: (copy: Database) => replaceAccounts(copy, database),
    database,
    dump,
    close: () => server.close(),
  };
}
