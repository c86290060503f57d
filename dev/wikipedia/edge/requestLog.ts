import type { FastifyInstance, FastifyRequest } from 'fastify';

type RequestKind = 'api' | 'picture' | 'page';

export interface LoggedRequest {
  /** The path and query, as sent. */
  url: string;
  kind: RequestKind;
  at: number;
  userAgent: string;
  /** Null until a reply has gone out whole. */
  status: number | null;
}

function kindOf({ url }: FastifyRequest): RequestKind {
  if (/^\/\w+\/(w|api)\//.test(url)) return 'api';
  return /^\/(wikipedia|img|api)\//.test(url) ? 'picture' : 'page';
}

export function logged(request: FastifyRequest): LoggedRequest {
  return request.getDecorator<LoggedRequest>('logged');
}

export function logRequests(app: FastifyInstance, now: () => number): LoggedRequest[] {
  const log: LoggedRequest[] = [];
  app.decorateRequest('logged');

  app.addHook('onRequest', async (request) => {
    const userAgent = request.headers['user-agent'] ?? '';
    const entry = { url: request.url, kind: kindOf(request), at: now(), userAgent, status: null };
    request.setDecorator('logged', entry);
    log.push(entry);
  });

  app.addHook('onResponse', async (request, reply) => {
    if (request.method !== 'OPTIONS') logged(request).status = reply.statusCode;
  });

  return log;
}
