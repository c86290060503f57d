import type { FastifyInstance, FastifyReply } from 'fastify';
import { LruMap } from 'toad-cache';
import type { Content } from '../content';
import { THUMBNAIL_WIDTHS, type Artwork } from './mediaFile';

const DRAWING_WIDTH = 500;

// A formula's address is only a hash, so every one gets the same black-on-clear drawing.
const FORMULA =
  '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20" viewBox="0 0 40 20">' +
  '<text x="20" y="15" text-anchor="middle" font-family="serif" font-style="italic">f(x)</text></svg>';

const resized = new LruMap<Promise<Buffer>>(400);

function pixels(artwork: Artwork, width: number): Promise<Buffer> {
  const key = `${width} ${artwork.key}`;
  const copy =
    resized.get(key) ??
    artwork.open().then((image) => image.resize({ width }).toFormat(artwork.format).toBuffer());
  resized.set(key, copy);
  return copy;
}

/** The paths of upload.wikimedia.org and thumb.wikimedia.org, and of the map and formula services. */
export function pictureRoutes(app: FastifyInstance, content: Content): void {
  async function send(reply: FastifyReply, name: string, width = Infinity): Promise<FastifyReply> {
    const artwork = content.file(name)?.artwork;
    if (!artwork) return reply.code(404).send('File not found');

    const body = await pixels(artwork, Math.min(width, artwork.width));
    return reply.type(`image/${artwork.format}`).header('cache-control', 'max-age=3600').send(body);
  }

  app.get<{ Params: { name: string } }>('/wikipedia/:wiki/:a/:ab/:name', (request, reply) =>
    send(reply, request.params.name),
  );

  app.get<{ Params: { name: string; leaf: string } }>(
    '/wikipedia/:wiki/thumb/:a/:ab/:name/:leaf',
    (request, reply) => {
      const width = Number(/(\d+)px-/.exec(request.params.leaf)?.[1]);
      return THUMBNAIL_WIDTHS.includes(width)
        ? send(reply, request.params.name, width)
        : reply
            .code(400)
            .send(`Use one of these thumbnail widths: ${THUMBNAIL_WIDTHS.join(', ')}.`);
    },
  );

  // Maps, musical scores and timelines.
  for (const path of ['/img/*', '/score/*', '/wikipedia/:wiki/timeline/*']) {
    app.get<{ Params: { '*': string } }>(path, (request, reply) =>
      send(reply, request.params['*'], DRAWING_WIDTH),
    );
  }

  app.get('/api/rest_v1/media/math/render/:format/:hash', (_request, reply) =>
    reply.type('image/svg+xml').send(FORMULA),
  );
}
