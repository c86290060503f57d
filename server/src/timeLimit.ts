import type { FastifyInstance } from 'fastify';
import { ApiError } from './apiError';

export const TIME_LIMIT_MS = 10_000;

/** Fastify's own `handlerTimeout` stops counting once a request's body has been read. */
export function answerInTime(server: FastifyInstance): void {
  server.addHook('onRequest', async (_request, reply) => {
    const timer = setTimeout(() => {
      // A reply that is on its way down a slow line is left to finish.
      if (reply.raw.headersSent) return;
      reply.send(new ApiError('unavailable', 'The request took too long. Try again.'));
    }, TIME_LIMIT_MS);

    const stop = (): void => clearTimeout(timer);
    reply.raw.once('finish', stop).once('close', stop);
  });
}
