import type { Fetch } from '../app/src/platform/services';

/** Node's `fetch`, reporting its progress as a phone's does. For the app's client in tools and tests. */
export const nodeFetch: Fetch = async (url, { onProgress, ...request }) => {
  const response = await fetch(url, request);
  onProgress();

  const watched = new TransformStream<Uint8Array, Uint8Array>({
    transform(piece, body): void {
      onProgress();
      body.enqueue(piece);
    },
  });
  return new Response(response.body?.pipeThrough(watched), response);
};
