import { retitled, type Card } from '@learning-feed/core/model/card';
import { ContentError, type Ask } from '../../wikipedia/contentSource';
import type { ArticleNeeds } from './articleNeeds';
import type { ArticleText } from './copies';
import { fetchOwnPage } from './ownPage';

/** Brings texts from Wikipedia. On a slow link, the reader and a download must not fetch the same one at once. */
export interface Fetching {
  /** Ends a download of the same text, which may be waiting its turn. */
  forReader(card: Card, ask: Ask, held?: string): Promise<ArticleText>;
  /** Shares what the reader is fetching. */
  forDownload(card: Card): Promise<ArticleText>;
}

export function createFetching({ wikipedia, services, storage }: ArticleNeeds): Fetching {
  const read = new Map<string, Promise<ArticleText>>();
  let download: { id: string; attempt: AbortController } | undefined;

  async function fetchText(card: Card, ask: Ask, held?: string): Promise<ArticleText> {
    const untilWipe = storage.untilWipe();
    const { title, html } = await fetchOwnPage(wikipedia, card, held, ask);
    if (untilWipe.aborted) throw new ContentError('cancelled', 'its reader is gone');

    return { card: retitled(card, title), html, storedAt: services.clock.now() };
  }

  return {
    forReader(card, ask, held) {
      if (download?.id === card.id) download.attempt.abort();

      const coming = fetchText(card, ask, held).finally(() => read.delete(card.id));
      read.set(card.id, coming);
      return coming;
    },

    forDownload(card) {
      download = { id: card.id, attempt: new AbortController() };
      return read.get(card.id) ?? fetchText(card, { signal: download.attempt.signal });
    },
  };
}
