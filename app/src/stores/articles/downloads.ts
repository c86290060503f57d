import { backoffMs } from '@learning-feed/core/model/backoff';
import type { Card } from '@learning-feed/core/model/card';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import type { SavedArticle } from '@learning-feed/core/sync/rows';
import * as v from 'valibot';
import { isBack, type DeviceStore } from '../../platform/deviceStore';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import { isFault, type ContentSource } from '../../wikipedia/contentSource';
import { isWikipediaImage } from '../../wikipedia/images';
import type { Copies } from './copies';

/** Lets the launch, and the feed's first requests, go first. */
const AFTER_LAUNCH_MS = 3000;
/** Every install shares one request quota, so a whole library comes at three articles a minute. */
const PACE = { few: 10, fewMs: 1000, manyMs: 20_000 };
/** A failed download does not say whether the picture is gone for good. */
const PICTURE_TRIES = 5;

type Outcome = 'done' | 'later' | 'no-room';

interface Downloads {
  /** What the reader has just saved here. It goes first, and at once. */
  addNew(saves: readonly SavedArticle[]): void;
  /** What came by sync or from a backup. */
  addArrived(saves: readonly SavedArticle[]): void;
}

/** Keys sort by the time of saving, so the queue is put in order without reading a row. */
const keyOf = ({ id, savedAt }: SavedArticle): string =>
  `${String(savedAt).padStart(16, '0')}/${id}`;
const idOf = (key: string): string => key.slice(key.indexOf('/') + 1);

interface Needs {
  services: Services;
  storage: Storage;
  replica: Replica;
  wikipedia: ContentSource;
  device: DeviceStore;
  lifetime: AbortSignal;
}

/** Fetches saved articles with their lead pictures: one at a time, the newest first. */
export function createDownloads(
  { services, storage, replica, wikipedia, device, lifetime }: Needs,
  copies: Copies,
): Downloads {
  const table = storage.table('downloads', {
    owner: 'account',
    version: 1,
    schema: v.object({ pictureTries: v.number() }),
  });
  let sortedKeys: string[] | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working = false;
  let savedMeanwhile = false;
  let failures = 0;

  const queue = (): string[] => (sortedKeys ??= table.ids().sort());
  const enter = (save: SavedArticle): boolean => table.write(keyOf(save), { pictureTries: 0 });

  function nextSave(): { key: string; card: Card } | null {
    for (let key = queue().pop(); key !== undefined; key = queue().pop()) {
      const row = replica.get('saved', idOf(key));
      if (row?.deleted === false) return { key, card: row.card };
      table.remove(key);
    }
    return null;
  }

  async function fetchText(card: Card): Promise<Outcome> {
    if (copies.get(card.id)) return 'done';
    try {
      const html = await wikipedia.articleHtml(card.lang, card.title);
      // The save may have gone meanwhile, and with it the account that it belonged to.
      if (replica.get('saved', card.id)?.deleted !== false) return 'later';
      return (await copies.keep(card, html)) ? 'done' : 'no-room';
    } catch (error) {
      return isFault(error, 'missing') ? 'done' : 'later';
    }
  }

  async function fetchPicture(key: string, card: Card): Promise<Outcome> {
    const { id } = card;
    const imageUrl = pictureAt(card, PICTURE_WIDTHS.card);
    if (!copies.get(id) || !imageUrl || !isWikipediaImage(imageUrl, services.wikipedia))
      return 'done';
    try {
      if ((await copies.pictureUri(id)) === null) await copies.keepPicture(id, imageUrl);
      return 'done';
    } catch {
      const pictureTries = (table.read(key)?.pictureTries ?? 0) + 1;
      table.write(key, { pictureTries });
      return pictureTries < PICTURE_TRIES ? 'later' : 'done';
    }
  }

  async function work(): Promise<void> {
    timer = undefined;
    const { online, inFront } = device.getState();
    const save = working || online === false || !inFront ? null : nextSave();
    if (!save) return;

    const { key, card } = save;
    working = true;
    savedMeanwhile = false;
    const text = await fetchText(card);
    const outcome = text === 'done' ? await fetchPicture(key, card) : text;
    working = false;

    const others = queue().filter((other) => other !== key);
    if (outcome === 'done') table.remove(key);
    // One that failed goes to the back, so that it holds up no other.
    sortedKeys = outcome === 'done' ? others : [key, ...others];
    failures = outcome === 'done' ? 0 : failures + 1;

    // A full device is tried again when the reader saves another or comes back to the app.
    if (outcome !== 'no-room' && sortedKeys.length > 0) workIn(savedMeanwhile ? 0 : pause());
  }

  function pause(): number {
    const pace = queue().length > PACE.few ? PACE.manyMs : PACE.fewMs;
    // Nobody is waiting, so failures go on lengthening the pause past the backoff's limit.
    return Math.max(pace, failures * backoffMs(failures, services.random));
  }

  function workIn(ms: number): void {
    clearTimeout(timer);
    if (!lifetime.aborted) timer = setTimeout(() => void work(), ms);
  }

  workIn(AFTER_LAUNCH_MS);
  storage.onWipe(() => (sortedKeys = undefined));
  lifetime.addEventListener('abort', () => clearTimeout(timer));
  device.subscribe((now, before) => {
    if (isBack(now, before)) workIn(0);
  });

  return {
    addNew(saves) {
      saves.forEach(enter);
      sortedKeys?.push(...saves.map(keyOf));
      savedMeanwhile = true;
      workIn(0);
    },

    addArrived(saves) {
      // The first write that fails has told the reader.
      saves.every(enter);
      sortedKeys = undefined;
      if (timer === undefined) workIn(PACE.fewMs);
    },
  };
}
