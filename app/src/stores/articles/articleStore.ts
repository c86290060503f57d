import { DAY_MS } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { Ask, ContentSource } from '../../wikipedia/contentSource';
import type { NoticeStore } from '../notices/noticeStore';
import { createCopies, type Copies } from './copies';
import { createDownloads } from './downloads';

interface ArticleState extends Pick<Copies, 'pictureUri'> {
  isReadyOffline(id: string): boolean;
  /** The card of an article that is on this device. */
  storedCard(lang: Language, title: string): Card | undefined;
  /** The article's HTML: the device's copy, or else Wikipedia's, which is then kept. */
  open(card: Card, signal?: AbortSignal): Promise<string>;
}

export type ArticleStore = StoreApi<ArticleState>;

interface Needs {
  services: Services;
  storage: Storage;
  replica: Replica;
  wikipedia: ContentSource;
  device: DeviceStore;
  notices: NoticeStore;
  lifetime: AbortSignal;
}

/** An older copy still opens at once, and is renewed for the next time. */
const FRESH_MS = 7 * DAY_MS;

export function createArticleStore(needs: Needs): ArticleStore {
  const { services, replica, wikipedia } = needs;
  const copies = createCopies(needs, () => store.setState({}));
  const downloads = createDownloads(needs, copies);

  async function fetchAndKeep(card: Card, ask: Ask): Promise<string> {
    const html = await wikipedia.articleHtml(card.lang, card.title, ask);
    void copies.keep(card, html);
    return html;
  }

  const store = createStore<ArticleState>(() => ({
    pictureUri: copies.pictureUri,
    isReadyOffline: (id) => copies.get(id) !== undefined,
    storedCard: (lang, title) => copies.named(lang, title)?.card,

    async open(card, signal) {
      const html = await copies.html(card.id).catch(() => null);
      if (html === null) return fetchAndKeep(card, { urgent: true, signal });

      copies.touch([card.id]);
      const age = services.clock.now() - (copies.get(card.id)?.storedAt ?? 0);
      // If this fails, the old copy stays and the next opening tries again.
      if (age > FRESH_MS) fetchAndKeep(card, {}).catch(() => null);
      return html;
    },
  }));

  replica.subscribe(({ kind, ids, source }) => {
    if (kind !== 'saved') return;

    const rows = ids.flatMap((id) => replica.get('saved', id) ?? []);
    const saves = rows.filter((row) => !row.deleted);

    // What is no longer saved goes back to the cache, so that Undo costs no request.
    copies.touch(rows.filter((row) => row.deleted).map(({ id }) => id));
    if (saves.length === 0) return;

    if (source === 'edit') downloads.addNew(saves);
    else downloads.addArrived(saves);
  });

  return store;
}
