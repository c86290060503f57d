import type { Fetch } from './services';

/**
 * React Native's own `fetch` tells nothing until the last byte, and then resolves through a timer,
 * which Android stops in the background. The `XMLHttpRequest` under it has neither fault.
 */
export const xhrFetch: Fetch = (url, { method = 'GET', headers, body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    // Unlike a browser, React Native keeps and sends every site's cookies unless told not to.
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);

    const text = new Promise<string>((arrive, fail) => {
      xhr.addEventListener('load', () => arrive(xhr.responseText));
      for (const end of ['error', 'timeout', 'abort'] as const)
        xhr.addEventListener(end, () => fail(new TypeError(`The request ended with ${end}`)));
    });
    text.catch(reject);

    // Fires for the headers and each piece of the body. Without a listener, a phone sends no pieces.
    xhr.onreadystatechange = (): void => {
      onProgress();
      if (xhr.readyState !== xhr.HEADERS_RECEIVED) return;

      resolve({
        ok: xhr.status >= 200 && xhr.status < 300,
        status: xhr.status,
        headers: { get: (name) => xhr.getResponseHeader(name) },
        text: () => text,
      });
    };

    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
