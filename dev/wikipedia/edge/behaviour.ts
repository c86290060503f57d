import { byteSlicesOf } from '@learning-feed/core/text/slices';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { unescape } from 'node:querystring';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { ApiError } from '../action/apiCall';
import { MISSING_PAGE } from '../rest/restRoutes';
import { logged, type LoggedRequest } from './requestLog';

export type Fault =
  /** 429. */
  | 'limited'
  /** Full-text searches get the too-busy error, under HTTP 200. Other requests are left alone. */
  | 'busy'
  /** 503, as an HTML page. */
  | 'failing'
  /** 404. */
  | 'missing'
  /** No reply, ever. */
  | 'hanging'
  /** The connection closes with no reply. */
  | 'dropped'
  /** The connection closes halfway through the body. */
  | 'cut'
  /** 200, with JSON of the wrong shape. */
  | 'misshapen';

export interface Behaviour {
  fault?: Fault;
  /** The seconds of `Retry-After` on a 429 or a 503. Without it, the header is not sent. */
  retryAfter?: number;
  delayMs?: number;
  /** Replies share one link of this speed, a second at a time. */
  bitsPerSecond?: number;
  /** Which requests it applies to; a pattern is tried on the decoded URL. Without it, all. */
  match?: RegExp | ((request: LoggedRequest) => boolean);
  /** It ends after this many requests. */
  times?: number;
}

/** Replaces all earlier behaviours, so a call with none heals the server. Earlier arguments win. */
export type Behave = (...behaviours: Behaviour[]) => void;

const BUSY = new ApiError(
  'cirrussearch-too-busy-error',
  'Search is currently too busy. Please try again later.',
);
const MISSHAPEN = { query: { pages: 'none' }, pageid: 'seven', title: 7, tfa: [] };

const wait = (ms: number): Promise<void> => setTimeout(ms, undefined, { ref: false });

function withRetryAfter(reply: FastifyReply, seconds: number | undefined): FastifyReply {
  return seconds === undefined ? reply : reply.header('retry-after', seconds);
}

export function tooManyRequests(reply: FastifyReply, retryAfter: number | undefined): FastifyReply {
  return withRetryAfter(reply, retryAfter)
    .code(429)
    .send('You are making too many requests to the API.');
}

function applies({ fault, match, times }: Behaviour, request: LoggedRequest): boolean {
  if (times === 0 || (fault === 'busy' && !/[?&]gsrsearch=/.test(request.url))) return false;
  return typeof match === 'function'
    ? match(request)
    : unescape(request.url).search(match ?? '') >= 0;
}

function fail(reply: FastifyReply, { fault, retryAfter }: Behaviour): FastifyReply | undefined {
  switch (fault) {
    case 'limited':
      return tooManyRequests(reply, retryAfter);
    case 'busy':
      return reply.send(BUSY.reply());
    case 'failing':
      return withRetryAfter(reply, retryAfter)
        .code(503)
        .type('text/html')
        .send('<!DOCTYPE html><title>Error</title><p>Our servers have a technical problem.');
    case 'missing':
      return reply.code(404).send(MISSING_PAGE);
    case 'misshapen':
      return reply.send(MISSHAPEN);
    case 'dropped':
      reply.raw.destroy();
      return reply.hijack();
    case 'hanging':
      return reply.hijack();
    default:
      return undefined;
  }
}

export function allowMisbehaviour(app: FastifyInstance): Behave {
  const plans = new WeakMap<FastifyRequest, Behaviour>();
  let behaviours: Behaviour[] = [];
  let linkFreeAt = 0;

  async function* overLink(body: Buffer, bitsPerSecond: number): AsyncGenerator<Uint8Array> {
    for (const piece of byteSlicesOf(body, Math.ceil(bitsPerSecond / 8))) {
      linkFreeAt = Math.max(linkFreeAt, performance.now()) + (8000 * piece.length) / bitsPerSecond;
      await wait(linkFreeAt - performance.now());
      yield piece;
    }
  }

  app.addHook('onRequest', async (request, reply) => {
    const applying = behaviours.filter((behaviour) => applies(behaviour, logged(request)));
    for (const behaviour of applying) if (behaviour.times) behaviour.times -= 1;

    const plan = applying.reduce<Behaviour>((earlier, later) => ({ ...later, ...earlier }), {});
    plans.set(request, plan);
    if (plan.delayMs) await wait(plan.delayMs);
    return fail(reply, plan);
  });

  app.addHook('onSend', async (request, reply, payload) => {
    const { fault, bitsPerSecond } = plans.get(request) ?? {};
    if (typeof payload !== 'string' && !Buffer.isBuffer(payload)) return payload;
    if (fault !== 'cut' && !bitsPerSecond) return payload;

    const whole = Buffer.from(payload);
    const sent = fault === 'cut' ? whole.subarray(0, whole.length / 2) : whole;

    // Fastify corrects a wrong length, except on a stream.
    reply.header('content-length', whole.length);
    if (fault === 'cut') reply.header('connection', 'close');
    return Readable.from(bitsPerSecond ? overLink(sent, bitsPerSecond) : sent);
  });

  return (...next) => {
    behaviours = next.map((behaviour) => ({ ...behaviour }));
  };
}
