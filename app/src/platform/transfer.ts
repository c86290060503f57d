import type { Fetch, HttpReply, HttpRequest } from './services';

/** A transfer ends after this long without a byte, however long it has run. */
export const STALL_MS = 10_000;
/** 32 kbit/s. Systems report an upload as done once it is buffered, so its time is allowed for. */
const SLOWEST_UPLOAD_PER_MS = 4;

export interface Transferred extends Omit<HttpReply, 'text'> {
  text: string;
}

export class DownloadRefusal extends Error {
  /** The server is busy or failing, so the file may yet come. */
  readonly mayPass: boolean;

  constructor(status: number) {
    super(`HTTP ${status}`);
    this.mayPass = status === 429 || status >= 500;
  }
}

/** Gives `run` a signal that ends once it stops reporting progress, or is cancelled. */
export async function untilStalled<T>(
  run: (watch: Pick<HttpRequest, 'signal' | 'onProgress'>) => Promise<T>,
  cancellers: readonly AbortSignal[] = [],
  uploadMs = 0,
): Promise<T> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  let timer = setTimeout(abort, STALL_MS + uploadMs);

  function onProgress(): void {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
  }

  for (const canceller of cancellers) canceller.addEventListener('abort', abort);
  try {
    return await run({ signal: attempt.signal, onProgress });
  } finally {
    clearTimeout(timer);
    for (const canceller of cancellers) canceller.removeEventListener('abort', abort);
  }
}

/** Makes a request and reads its reply. Rejects if it stalls, fails or is cancelled. */
export function transfer(
  fetch: Fetch,
  url: string,
  request: Pick<HttpRequest, 'method' | 'headers' | 'body'>,
  cancellers: readonly AbortSignal[] = [],
): Promise<Transferred> {
  return untilStalled(
    async (watch) => {
      const reply = await fetch(url, { ...request, ...watch });
      const { ok, status, headers } = reply;
      // A refusal, such as a rate limit, stands even if its body is lost.
      const text = await (ok ? reply.text() : reply.text().catch(() => ''));
      return { ok, status, headers, text };
    },
    cancellers,
    (request.body?.length ?? 0) / SLOWEST_UPLOAD_PER_MS,
  );
}
