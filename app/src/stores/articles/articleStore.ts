import { STEP_MS } from '@learning-feed/core/article/step';
import { DAY_MS } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ask } from '../../wikipedia/contentSource';
import { createArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';
import { createCache } from './cache';
import { createCopies, type ArticleText } from './copies';
import { createDownloadQueue } from './downloadQueue';
import { createDownloads, type Downloads, type DownloadState } from './downloads';
import { createFetching } from './fetching';
import { findCard, type ArticleName } from './findCard';
import { createKeptPictures, type KeptPictures } from './keptPictures';
import { orAfter } from './orAfter';
import { createQueueing, type Queueing } from './queueing';
import { createSpace, type Space } from './space';
import { createWanted } from './wanted';

/** An older copy is renewed when it is opened. */
const FRESH_MS = 7 * DAY_MS;
/** If that takes longer than this, the old copy opens, and the new one is kept for the next time. */
export const RENEWAL_WAIT_MS = 1000;

interface ArticleState
  extends DownloadState, Space, Pick<Downloads, 'allowMobileData'>, Pick<Queueing, 'keepOffline'> {
  /** Its text is on this device, and no picture of it is still on its way. */
  isReadyOffline(id: string): boolean;
  /** Its pictures have not been downloaded, as with an article that was only opened. */
  isTextOnly(id: string): boolean;
  /** The card of an article that is on this device. */
  storedCard(lang: Language, title: string): Card | undefined;
  findCard(name: ArticleName, signal?: AbortSignal): Promise<Card>;
  pictureUri: KeptPictures['uri'];
  /** The device's copy, or else Wikipedia's, which is then kept. */
  open(card: Card, signal?: AbortSignal): Promise<ArticleText>;
  /** Wikipedia's text of today, which takes the place of this one. */
  renew(held: ArticleText): Promise<ArticleText>;
}

export type ArticleStore = StoreApi<ArticleState>;

const IDLE: DownloadState = { bulk: null, coming: [] };

export function createArticleStore(needs: ArticleNeeds): ArticleStore {
  const { services, storage, device } = needs;
  const articleFiles = createArticleFiles(needs);
  const copies = createCopies(needs, articleFiles, () => store.setState({}));
  const pictures = createKeptPictures(needs, articleFiles);
  const wanted = createWanted(needs);
  const cache = createCache(needs, copies, wanted);
  const fetching = createFetching(needs);
  const queue = createDownloadQueue(needs);

  const parts = { articleFiles, copies, pictures, wanted, cache, fetching, queue };
  const downloads = createDownloads(needs, parts, (state) => store.setState(state));
  const queueing = createQueueing(needs, { ...parts, downloads });

  async function fetchAndKeep(card: Card, ask: Ask, held?: string): Promise<ArticleText> {
    const text = await fetching.forReader(card, ask, held);

    void copies.keep(text).then(() => cache.touch([card.id]));
    if (wanted.cardOf(card.id)) queueing.ask([card]);
    return text;
  }

  const store = createStore<ArticleState>((_set, get) => ({
    ...IDLE,
    ...createSpace(needs, { ...parts, downloads, queueing }),
    allowMobileData: downloads.allowMobileData,
    keepOffline: queueing.keepOffline,
    isReadyOffline: (id) => !get().coming.includes(id) && copies.get(id) !== undefined,
    isTextOnly: (id) => queue.endOf(id) !== 'whole',
    storedCard: (lang, title) => copies.named(lang, title)?.card,
    findCard: (name, signal) => findCard(needs, parts, name, { urgent: true, signal }),
    pictureUri: async (id, url) => (url || copies.get(id) ? pictures.uri(id, url) : null),
    renew: (held) => fetchAndKeep(held.card, { urgent: true }, held.html),

    async open(card, signal) {
      // The reader is waiting, so unpacking takes turns as long as the parser's.
      const held = await copies.read(card.id, STEP_MS).catch(() => null);
      // Its file was lost, and must come again even if this fetch fails.
      if (!held && queue.endOf(card.id) === 'whole') queueing.ask([card]);
      if (!held) return fetchAndKeep(card, { urgent: true, signal });

      cache.touch([card.id]);
      const isOld = services.clock.now() - held.storedAt > FRESH_MS;
      if (!isOld || device.getState().online === false) return held;
      return orAfter(RENEWAL_WAIT_MS, fetchAndKeep(held.card, {}, held.html), held);
    },
  }));

  storage.onWipe(() => store.setState(IDLE));
  return store;
}
