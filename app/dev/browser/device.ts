import type { Device, Unsubscribe } from '../../src/platform/services';

function listen(target: EventTarget, events: string[], listener: () => void): Unsubscribe {
  const listening = new AbortController();
  for (const event of events)
    target.addEventListener(event, listener, { signal: listening.signal });
  listener();
  return () => listening.abort();
}

/** `?link=ADDRESS` stands in for a link that launches the app. It counts once. */
const launchLink = new URLSearchParams(location.search).get('link');
if (launchLink) history.replaceState(null, '', location.pathname);

export const device: Device = {
  language: navigator.language.startsWith('tr') ? 'tr' : 'en',
  onConnection: (listener) =>
    listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
  onForeground: (listener) =>
    listen(document, ['visibilitychange'], () => listener(document.visibilityState === 'visible')),
  onLink(listener) {
    if (launchLink) listener(launchLink);
    return () => {};
  },
  haptic() {},
  copyText: async (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
};
