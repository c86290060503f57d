import { transfer, type Transferred } from '../platform/transfer';
import { ContentError } from './contentSource';
import { RateLimit, type ClientNeeds } from './gate';

const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs(header: string, now: number): number {
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Math.min(ms || 0, LONGEST_RETRY_AFTER_MS);
}

function faultOf({ status, headers }: Transferred, url: string, now: number): ContentError {
  const retryAfter = headers.get('Retry-After') ?? '';

  if (status === 429 || (status >= 500 && retryAfter !== ''))
    return new RateLimit(retryAfterMs(retryAfter, now));
  if (status >= 500) return new ContentError('busy', `HTTP ${status}`);

  // The Action API tells of a missing page under HTTP 200, so its 404 is a fault of the site.
  const isMissing = status === 404 && !url.includes('/w/api.php');
  return new ContentError(isMissing ? 'missing' : 'refused', `HTTP ${status}`);
}

/** One attempt at one address. */
export async function fetchText(
  { services, lifetime }: ClientNeeds,
  url: string,
  asker?: AbortSignal,
): Promise<string> {
  const cancellers = asker ? [lifetime, asker] : [lifetime];

  try {
    const { headers } = services.wikipedia;
    const reply = await transfer(services.fetch, url, { headers }, cancellers);
    if (!reply.ok) throw faultOf(reply, url, services.clock.now());
    return reply.text;
  } catch (error) {
    if (error instanceof ContentError) throw error;

    const cancelled = cancellers.some(({ aborted }) => aborted);
    throw new ContentError(cancelled ? 'cancelled' : 'unreachable', String(error));
  }
}
