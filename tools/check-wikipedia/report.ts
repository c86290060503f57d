import { LANGUAGES } from '@learning-feed/core/model/language';
import { createStore } from 'zustand/vanilla';
import type { Fetch, WikipediaAddress } from '../../app/src/platform/services';
import { systemClock } from '../../app/src/platform/systemClock';
import { createWikipedia } from '../../app/src/wikipedia/client';
import { nodeFetch } from '../../dev/nodeFetch';
import { assumptions } from './assumptions';
import type { Finding } from './finding';
import { replyAssumptions } from './replyAssumptions';

/** Tries each assumption through the app's own client, and gives how many do not hold. */
export async function report(
  address: WikipediaAddress,
  print: (line: string) => void,
): Promise<number> {
  let replies: string[] = [];
  const fetch: Fetch = async (url, request) => {
    const reply = await nodeFetch(url, request);
    if (reply.status !== 200 || !url.includes('/w/api.php')) return reply;

    const text = await reply.text();
    replies.push(text);
    return { ok: true, status: 200, headers: reply.headers, text: async () => text };
  };
  const wikipedia = createWikipedia({
    services: { wikipedia: address, fetch, clock: systemClock, random: Math.random },
    device: createStore(() => ({ online: true, metered: false, inFront: true, today: '' })),
    lifetime: new AbortController().signal,
  });
  let broken = 0;

  for (const lang of LANGUAGES) {
    replies = [];
    const claims = [...assumptions(wikipedia, address, lang), ...replyAssumptions(lang, replies)];

    for (const [claim, check] of claims) {
      const { holds, seen } = await check().catch((error: unknown): Finding => ({
        holds: false,
        seen: String(error),
      }));
      print(`${holds ? 'holds' : 'FAILS'}  ${lang}  ${claim} (${seen})`);
      if (!holds) broken += 1;
    }
  }
  return broken;
}
