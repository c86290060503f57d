import type { Card } from '@learning-feed/core/model/card';
import { afterDownload, afterStay, UNKNOWN_PACE, widthFor } from '@learning-feed/core/picture/pace';
import { PICTURE_WIDTHS, pictureAt, thumbnailWidth } from '@learning-feed/core/picture/thumbnail';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';
import { isWikipediaImage } from '../../wikipedia/images';
import type { FeedStore } from '../feed/feedStore';
import { createPictureFiles, type PictureFile } from './pictureFiles';

/** From the card on screen, the most urgent first. */
const NEAR = [0, 1, 2, 3, -1];
const MOST_AT_ONCE = 2;
/** A download that has taken this long holds up no other. */
const STALLED_MS = 3000;
export const SHARPEN_AFTER_MS = 1200;

/** By card: the copies of its picture that can be shown, the sharpest last. */
type Pictures = Partial<Record<string, readonly PictureFile[]>>;

export type PictureStore = StoreApi<Pictures>;

interface Needs {
  services: Services;
  storage: Storage;
  device: DeviceStore;
  feed: FeedStore;
  lifetime: AbortSignal;
}

/** Fetches the pictures of the cards around the reader, as wide as the link can bring them in time. */
export function createPictureStore(needs: Needs): PictureStore {
  const { services, device, feed, lifetime } = needs;
  const { clock } = services;
  const store = createStore<Pictures>(() => ({}));
  const files = createPictureFiles(needs, (id) =>
    store.setState(({ [id]: dropped, ...others }) => others, true),
  );

  /** When each card's picture began to load, until it has. */
  const loading = new Map<string, number>();
  let pace = UNKNOWN_PACE;
  let stay: { id: string | undefined; since: number } | undefined;
  let toSharpen: Card | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cardAt(step: number): Card | undefined {
    const { pages, position } = feed.getState();
    const page = pages[position + step];
    return page?.kind === 'card' ? page.card : undefined;
  }

  async function download(card: Card, wanted: number): Promise<PictureFile | null> {
    const url = pictureAt(card, wanted) ?? '';
    const width = thumbnailWidth(url) ?? PICTURE_WIDTHS.card;
    const held = store.getState()[card.id]?.at(-1);
    if (held && held.width >= width) return null;

    const begun = clock.now();
    const file = await files.download({ id: card.id, width }, url);
    if (file) pace = afterDownload(pace, width, clock.now() - begun);

    // On a full device, or if that width is refused, the address that Wikipedia gave may still load.
    return file ?? (held || !card.imageUrl ? null : { uri: card.imageUrl, width: Infinity });
  }

  async function show({ id }: Card, coming: Promise<PictureFile | null>): Promise<void> {
    loading.set(id, clock.now());
    const file = await coming;
    loading.delete(id);

    if (file) store.setState(({ [id]: held = [] }) => ({ [id]: [...held, file] }));
    advance();
  }

  function isLacking(card: Card | undefined): card is Card {
    if (!card?.imageUrl || loading.has(card.id) || store.getState()[card.id]) return false;
    return isWikipediaImage(card.imageUrl, services.wikipedia);
  }

  function mayDownload(mostAtOnce: number): boolean {
    const underWay = [...loading.values()].filter((begun) => clock.now() - begun < STALLED_MS);
    return device.getState().online !== false && underWay.length < mostAtOnce;
  }

  function advance(): void {
    if (lifetime.aborted) return;

    for (const card of NEAR.map(cardAt).filter(isLacking)) {
      if (files.has(card.id)) void show(card, files.find(card.id));
      else if (mayDownload(MOST_AT_ONCE)) void show(card, download(card, widthFor(pace)));
    }

    // Sharpening waits for an idle link, so that it makes no coming picture late.
    if (toSharpen && store.getState()[toSharpen.id] && mayDownload(1)) {
      if (!loading.has(toSharpen.id))
        void show(toSharpen, download(toSharpen, PICTURE_WIDTHS.card));
      toSharpen = undefined;
    }
  }

  function follow(): void {
    const card = cardAt(0);

    if (card?.id !== stay?.id) {
      if (stay) pace = afterStay(pace, clock.now() - stay.since);
      stay = { id: card?.id, since: clock.now() };
      toSharpen = undefined;

      clearTimeout(timer);
      timer = setTimeout(() => {
        toSharpen = card;
        advance();
      }, SHARPEN_AFTER_MS);
    }
    advance();
  }

  const unsubscribe = feed.subscribe(follow);
  device.subscribe(advance);
  lifetime.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });

  follow();
  return store;
}
