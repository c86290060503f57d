import { useCallback } from 'react';
import { useStores } from './storesContext';

/** Hands a web address to the system's browser. No other kind of address leaves the app. */
export function useOpenUrl(): (url: string) => void {
  const { services, notices } = useStores();

  return useCallback(
    (url) => {
      if (!/^https?:\/\//i.test(url)) return;
      services.device
        .openUrl(url)
        .catch(() => notices.getState().show({ text: (t) => t.reader.linkFailed }));
    },
    [services, notices],
  );
}
