import { LANGUAGES } from '@learning-feed/core/model/language';
import { createStore } from 'zustand/vanilla';
import type { WikipediaAddress } from '../../app/src/platform/services';
import { systemClock } from '../../app/src/platform/systemClock';
import { createWikipedia } from '../../app/src/wikipedia/client';
import { nodeFetch } from '../../dev/nodeFetch';
import { assumptions } from './assumptions';
import type { Finding } from './finding';

/** Tries each assumption through the app's own client, and gives how many do not hold. */
export async function report(
  address: WikipediaAddress,
  print: (line: string) => void,
): Promise<number> {
  const wikipedia = createWikipedia({
    services: { wikipedia: address, fetch: nodeFetch, clock: systemClock, random: Math.random },
    device: createStore(() => ({ online: true, metered: false, inFront: true, today: '' })),
    lifetime: new AbortController().signal,
  });
  let broken = 0;

  for (const lang of LANGUAGES) {
    for (const [claim, check] of assumptions(wikipedia, address, lang)) {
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
