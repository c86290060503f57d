import type { FastifyInstance } from 'fastify';
import { tooManyRequests } from './behaviour';
import { logged } from './requestLog';

const MINUTE_MS = 60_000;
const ANONYMOUS_A_MINUTE = 10;
const BANNED = /^(okhttp\/|$)/i;
const BROWSER_OR_CONTACT = /^Mozilla\/5\.0 |https?:\/\/\S|\S@\S+\.\S/;

/**
 * Wikimedia's User-Agent policy. Its limit of 200 a minute for agents that do name themselves is
 * left to `behave`, because tests swipe far faster than people.
 */
export function enforceUserAgent(app: FastifyInstance): void {
  let anonymous: number[] = [];

  app.addHook('onRequest', async (request, reply) => {
    const { userAgent, kind, at } = logged(request);
    if (BROWSER_OR_CONTACT.test(userAgent)) return;
    if (BANNED.test(userAgent) || kind === 'picture') {
      return reply
        .code(403)
        .send('Please set a User-Agent with a contact, and respect our robot policy.');
    }

    anonymous = anonymous.filter((earlier) => at - earlier < MINUTE_MS);
    if (anonymous.length >= ANONYMOUS_A_MINUTE) {
      return tooManyRequests(reply, Math.ceil((Math.min(...anonymous) + MINUTE_MS - at) / 1000));
    }
    anonymous.push(at);
  });
}
