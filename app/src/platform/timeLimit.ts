const TIME_LIMIT_MS = 10_000;

/** Runs a request, its body included, with a signal that aborts after ten seconds or with any canceller. */
export async function withTimeLimit<T>(
  request: (signal: AbortSignal) => Promise<T>,
  cancellers: readonly AbortSignal[] = [],
): Promise<T> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const timer = setTimeout(abort, TIME_LIMIT_MS);
  for (const canceller of cancellers) canceller.addEventListener('abort', abort);

  try {
    return await request(attempt.signal);
  } finally {
    clearTimeout(timer);
    for (const canceller of cancellers) canceller.removeEventListener('abort', abort);
  }
}
