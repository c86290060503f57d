import type { FastifyInstance } from 'fastify';

const PICTURE_HOSTS =
  /(?:https?:)?\/\/(?:(?:upload|thumb|maps)\.wikimedia\.org(?=\/)|wikimedia\.org(?=\/api\/rest_v1\/media\/))/g;
const PLAIN_HOST = /^[\w.:[\]-]+$/;

/** Points every picture in every reply at this server, by whatever name the client reached it. */
export function keepPicturesLocal(app: FastifyInstance): void {
  app.addHook('onSend', async ({ host }, reply, payload) => {
    if (typeof payload !== 'string') return payload;

    // Recorded pages name Wikimedia's scripts and styles, which a browser must not fetch either.
    reply.header(
      'content-security-policy',
      "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    );
    return payload.replace(
      PICTURE_HOSTS,
      PLAIN_HOST.test(host) ? `http://${host}` : app.listeningOrigin,
    );
  });
}
