import { smtpMailer } from './auth/mailer';
import { buildServer } from './buildServer';
import { readConfig } from './config';
import { openDatabase } from './db/openDatabase';

export async function serve(): Promise<void> {
  const config = readConfig(process.env);

  const database = await openDatabase(config.DATABASE_URL).catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be opened', { cause });
  });

  // A line that cannot be written, as on a full disk, is dropped. Unheard, it would end the process.
  process.stdout.on('error', () => undefined);

  const server = buildServer({
    database,
    mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
    secret: config.AUTH_SECRET,
    now: Date.now,
    log: { level: 'info', stream: process.stdout },
    corsOrigins: config.CORS_ORIGINS,
    trustedProxies: config.TRUST_PROXY,
    codesPerIpHour: config.CODES_PER_IP_HOUR,
  });

  // Not `once`: under npm a Ctrl-C arrives twice, and the second must not cut requests short.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  try {
    await server.listen({ host: config.HOST, port: config.PORT }).catch((cause: unknown) => {
      throw new Error('The server cannot start on HOST and PORT', { cause });
    });
    await stopAsked;
  } finally {
    await server.close();
  }
}
