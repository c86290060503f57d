import type { Fetch, HttpReply, HttpRequest } from './services';

/** A transfer ends after this long without a byte, however long it has run. */
const STALL_MS = 10_000;
/** 32 kbit/s. Systems report an upload as done once it is buffered, so its time is allowed for. */
const SLOWEST_UPLOAD_PER_MS = 4;

export interface Transferred extends Omit<HttpReply, 'text'> {
  text: string;
}

/** Makes a request and reads its reply. Rejects if it stalls, fails or is cancelled. */
export async function transfer(
  fetch: Fetch,
  url: string,
  request: Pick<HttpRequest, 'method' | 'headers' | 'body'>,
  cancellers: readonly AbortSignal[] = [],
): Promise<Transferred> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const uploadMs = (request.body?.length ?? 0) / SLOWEST_UPLOAD_PER_MS;
  let timer = setTimeout(abort, STALL_MS + uploadMs);

  function onProgress(): void {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
  }

  for (const canceller of cancellers) canceller.addEventListener('abort', abort);
  try {
    const reply = await fetch(url, { ...request, signal: attempt.signal, onProgress });
    const { ok, status, headers } = reply;
    // A refusal, such as a rate limit, stands even if its body is lost.
    const text = await (ok ? reply.text() : reply.text().catch(() => ''));
    return { ok, status, headers, text };
  } finally {
    clearTimeout(timer);
    for (const canceller of cancellers) canceller.removeEventListener('abort', abort);
  }
}
