import type { Connection, Device, Unsubscribe } from '../../src/platform/services';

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
/** Only Chromium has this, and only on Android does it name the type. */
const { connection: network = new EventTarget() } = navigator as { connection?: EventTarget };

function onConnection(listener: (connection: Connection) => void): Unsubscribe {
  function report(): void {
    const { type, saveData } = network as { type?: string; saveData?: boolean };
    listener({ online: navigator.onLine, metered: type === 'cellular' || saveData === true });
  }

  const stops = [
    listen(window, ['online', 'offline'], report),
    listen(network, ['change'], report),
  ];
  return () => stops.forEach((stop) => stop());
}

export const device: Device = {
  language: navigator.language.startsWith('tr') ? 'tr' : 'en',
  onConnection,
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
