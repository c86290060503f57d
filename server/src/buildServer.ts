import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, sendError } from './apiError';
import { deriveKeys } from './auth/keys';
import type { Mailer } from './auth/mailer';
import { accountRoutes, requireSignIn, signInRoutes } from './auth/routes';
import type { Database } from './db/database';
import { loggingOptions, type LogStream } from './logging';
import { allowRateLimits } from './rateLimit';
import { sweepRegularly } from './sweep';
import { ensureEpoch, readEpoch } from './sync/epoch';
import { syncRoutes } from './sync/routes';
import { answerInTime, TIME_LIMIT_MS } from './timeLimit';

const BODY_BYTES = 4096;

export interface ServerOptions {
  /** The server closes it when it closes itself. */
  database: Database;
  mailer: Mailer;
  secret: string;
  now(): number;
  log: { level: 'info' | 'error'; stream: LogStream };
  /** The sites whose pages may call the server. Phones need none. */
  corsOrigins: string[];
  /** The addresses of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  codesPerIpHour: number;
}

/** Requests under way finish, but no connection is kept alive after them to hold up the exit. */
function closePromptly(server: FastifyInstance): void {
  let closing = false;

  server.addHook('preClose', async () => {
    closing = true;
    void sleep(TIME_LIMIT_MS, null, { ref: false }).then(() => server.server.closeAllConnections());
  });
  server.addHook('onSend', async (_request, reply) => {
    if (closing) reply.header('connection', 'close');
  });
}

export function buildServer(options: ServerOptions): FastifyInstance {
  const { database, mailer, now, log, codesPerIpHour } = options;
  const context = { database, now, keys: deriveKeys(options.secret) };

  const server = Fastify({
    ...loggingOptions(log.level, log.stream),
    bodyLimit: BODY_BYTES,
    requestTimeout: TIME_LIMIT_MS,
    // Left alone, Node waits a minute for headers and looks for late requests twice a minute.
    http: { headersTimeout: TIME_LIMIT_MS, connectionsCheckingInterval: 1000 },
    trustProxy: options.trustedProxies,
    frameworkErrors: sendError,
  });

  server.addHook('onReady', () => database.run(ensureEpoch));
  server.addHook('onClose', () => database.close());
  answerInTime(server);
  closePromptly(server);
  sweepRegularly(server, context);

  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });

  server.register(cors, {
    origin: options.corsOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  server.get('/health', async () => {
    await database.run(readEpoch);
    return { status: 'ok' };
  });

  allowRateLimits(server);
  server.register(signInRoutes, { context, mailer, codesPerIpHour });
  server.register(async (signedIn) => {
    await signedIn.register(compress, { encodings: ['gzip'], globalDecompression: false });
    requireSignIn(signedIn, context);
    accountRoutes(signedIn, context);
    syncRoutes(signedIn, context);
  });

  return server;
}
