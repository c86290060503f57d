import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from './storesContext';

/** The file of the picture that an article shows from `url`, or without one of its lead picture. */
export function useKeptPicture(articleId: string | undefined, url?: string): string | null {
  const { articles, device } = useStores();
  const online = useStore(device, (state) => state.online);
  const [kept, setKept] = useState<{ of: string; uri: string }>();
  const picture = `${articleId} ${url}`;

  // It may have been downloaded since, so it is looked for again when the connection changes.
  useEffect(() => {
    if (articleId === undefined) return;

    articles
      .getState()
      .pictureUri(articleId, url)
      .then((uri) => uri && setKept({ of: picture, uri }))
      .catch(() => null);
  }, [articles, articleId, url, picture, online]);

  return kept?.of === picture ? kept.uri : null;
}
