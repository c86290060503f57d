import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Any page may read any reply, but the Action API allows it only when the URL says `origin=*`. */
export async function allowOrigins(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    delegator: async ({ url }: FastifyRequest) => ({
      origin: !url.includes('/w/api.php') || /[?&]origin=(\*|%2A)(&|$)/i.test(url) ? '*' : false,
      methods: ['GET', 'HEAD'],
      allowedHeaders: ['Accept', 'Accept-Language', 'Api-User-Agent', 'User-Agent'],
      exposedHeaders: ['Retry-After'],
    }),
  });
}
