import { ContentError } from './contentSource';
import { RateLimit, type ClientNeeds } from './gate';

const TIMEOUT_MS = 10_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs(header: string, now: number): number {
  const ms = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Math.min(ms || 0, LONGEST_RETRY_AFTER_MS);
}

function faultOf({ status, headers }: Response, now: number): ContentError {
  const retryAfter = headers.get('Retry-After') ?? '';

  if (status === 429 || (status >= 500 && retryAfter !== ''))
    return new RateLimit(retryAfterMs(retryAfter, now));
  if (status >= 500) return new ContentError('busy', `HTTP ${status}`);
  return new ContentError(status === 404 ? 'missing' : 'refused', `HTTP ${status}`);
}

/** One attempt at one address. The time limit covers the body as well. */
export async function fetchText(
  { services, lifetime }: ClientNeeds,
  url: string,
  signal?: AbortSignal,
): Promise<string> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  const cancellers = signal ? [lifetime, signal] : [lifetime];
  for (const canceller of cancellers) canceller.addEventListener('abort', abort);

  try {
    const response = await services.fetch(url, {
      headers: services.wikipedia.headers,
      signal: attempt.signal,
    });
    if (!response.ok) throw faultOf(response, services.clock.now());
    return await response.text();
  } catch (error) {
    if (error instanceof ContentError) throw error;
    throw new ContentError(
      cancellers.some(({ aborted }) => aborted) ? 'cancelled' : 'unreachable',
      String(error),
    );
  } finally {
    clearTimeout(timer);
    for (const canceller of cancellers) canceller.removeEventListener('abort', abort);
  }
}
