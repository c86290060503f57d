import { buildServer } from '../src/buildServer';
import { DEFAULT_CODES_PER_IP_HOUR } from '../src/config';
import { openDatabase } from '../src/db/openDatabase';

// Fixed, so that sign-ins outlast a restart. Production refuses it as too short.
const SECRET = 'development';

interface DevServerOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** A PostgreSQL address, an SQLite file's path or `:memory:`. */
  databaseUrl: string;
  onCode?(address: string, code: string): void;
  now?(): number;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

function printCode(address: string, code: string): void {
  console.log(`Sign-in code for ${address}: ${code}`);
}

/** The real server, open to any page, with codes printed rather than mailed. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host, port, databaseUrl, onCode = printCode, now = Date.now } = options;

  const server = buildServer({
    database: await openDatabase(databaseUrl),
    mailer: { sendCode: async (address, code) => onCode(address, code) },
    secret: SECRET,
    now,
    log: { level: 'error', stream: process.stderr },
    corsOrigins: ['*'],
    trustedProxies: [],
    codesPerIpHour: DEFAULT_CODES_PER_IP_HOUR,
  });

  try {
    return { url: await server.listen({ host, port }), close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
