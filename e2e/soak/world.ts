import cors from '@fastify/cors';
import type { Page } from '@playwright/test';
import { fastify } from 'fastify';
import type { PullReply } from '../../core/src/sync/protocol';
import { allowMisbehaviour, type Behaviour } from '../../dev/wikipedia/edge/behaviour';
import { logRequests } from '../../dev/wikipedia/edge/requestLog';
import { endlessContent } from '../../dev/wikipedia/endless/endlessContent';
import { startStandIn } from '../../dev/wikipedia/standIn';
import { startDevServer } from '../../server/dev/start';

export type World = Awaited<ReturnType<typeof startWorld>>;

const LOOPBACK = { host: '127.0.0.1', port: 0 };
/**
 * The rest of a longer skip only sets the date. Once Playwright's clock has been run on by 2³¹ ms
 * in all, which is 25 days, its timers stop at the next restart.
 */
const LONGEST_RUN_MS = 20 * 60_000;

export const TROUBLES: Behaviour[] = [
  { delayMs: 1500 },
  { fault: 'limited', retryAfter: 20 },
  { fault: 'busy' },
  { fault: 'failing' },
  { fault: 'missing' },
  { fault: 'dropped' },
  { fault: 'cut' },
  { fault: 'misshapen' },
  // Here pictures and pages share a host with the API, whose six connections they would hold for ever.
  { fault: 'hanging', match: /^\/(\w+\/(w|api)\/|auth|sync|account)/ },
];

/** Stands before the account server, and gives it the stand-in Wikipedia's faults. */
async function startGateway(server: string) {
  const gateway = fastify({ forceCloseConnections: true });
  await gateway.register(cors, { methods: ['GET', 'POST', 'DELETE'] });
  logRequests(gateway, Date.now);
  const behave = allowMisbehaviour(gateway);

  gateway.route({
    method: ['GET', 'POST', 'DELETE'],
    url: '/*',
    async handler({ url, method, headers, body }, reply) {
      const answer = await fetch(server + url, {
        method,
        headers: headers as Record<string, string>,
        body: JSON.stringify(body),
      });
      return reply.code(answer.status).send(await answer.text());
    },
  });

  return { url: await gateway.listen(LOOPBACK), behave, close: () => gateway.close() };
}

/** All that lies outside the app: Wikipedia, the account server, the connection and the time. */
export async function startWorld(page: Page) {
  let skippedMs = 0;
  let mailedCode = '';
  const now = () => Date.now() + skippedMs;

  const wiki = await startStandIn({ content: endlessContent(), now });
  const server = await startDevServer({
    ...LOOPBACK,
    databaseUrl: ':memory:',
    onCode: (_address, code) => (mailedCode = code),
    now,
  });
  const gateway = await startGateway(server.url);
  const setOffline = (offline: boolean) => page.context().setOffline(offline);
  await page.clock.install();

  /** The account's rows, asked past the gateway. None for a token that it refuses. */
  async function rowsOnServer(token: string, since = ''): Promise<PullReply['changes']> {
    const headers = { Authorization: `Bearer ${token}` };
    const answer = await fetch(`${server.url}/sync?since=${since}`, { headers });
    if (!answer.ok) return [];

    const { changes, cursor, more }: PullReply = await answer.json();
    return more ? [...changes, ...(await rowsOnServer(token, cursor))] : changes;
  }

  return {
    wiki,
    gateway,
    setOffline,
    rowsOnServer,
    mailedCode: () => mailedCode,

    async heal() {
      wiki.behave();
      gateway.behave();
      await setOffline(false);
    },

    async skip(ms: number) {
      skippedMs += ms;
      const run = Math.min(ms, LONGEST_RUN_MS);
      if (run < ms) await page.clock.setSystemTime(now() - run);
      await page.clock.fastForward(run);
    },

    async close() {
      for (const each of [wiki, gateway, server]) await each.close();
    },
  };
}
