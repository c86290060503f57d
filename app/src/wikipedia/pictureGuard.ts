import { isFitPicture, needsLookup } from '@learning-feed/core/feed/pictures';
import { DAY_MS } from '@learning-feed/core/model/calendar';
import type { Card } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { Services } from '../platform/services';
import type { Storage } from '../storage/storage';
import type { Ask, ContentSource } from './contentSource';
import { fileOf } from './images';

const LIST_LASTS_MS = 7 * DAY_MS;
const RETRY_MS = 60_000;

/** Learns what it can of some cards' pictures, and gives what takes a doubtful one off its card. */
export type PictureGuard = (cards: readonly Card[], ask: Ask) => Promise<(card: Card) => Card>;

interface Needs {
  services: Pick<Services, 'clock'>;
  storage: Storage;
  wikipedia: ContentSource;
}

const fileNameOf = ({ imageUrl }: Card): string | undefined =>
  fileOf(imageUrl ?? '')?.name.replaceAll('_', ' ');

export function createPictureGuard({ services, storage, wikipedia }: Needs): PictureGuard {
  const { clock } = services;
  const record = storage.record('listedPictures', {
    owner: 'device',
    version: 1,
    // Some thousands of names, each between bars: one text is far quicker to read than a list.
    schema: v.object({ fetchedAt: v.number(), names: v.string() }),
  });
  let list = { checkedAt: -Infinity, names: Promise.resolve('') };

  async function freshNames(ask: Ask): Promise<string> {
    const kept = record.read();
    if (kept && Math.abs(clock.now() - kept.fetchedAt) < LIST_LASTS_MS) return kept.names;

    try {
      const names = `|${(await wikipedia.listedPictures(ask)).join('|')}|`;
      record.write({ fetchedAt: clock.now(), names });
      return names;
    } catch {
      return kept?.names ?? '';
    }
  }

  return async (cards, ask) => {
    const [first] = cards.filter(({ imageUrl }) => imageUrl);
    if (!first) return (card) => card;

    if (Math.abs(clock.now() - list.checkedAt) >= RETRY_MS) {
      list = { checkedAt: clock.now(), names: freshNames({ urgent: ask.urgent }) };
    }

    const asked = cards.flatMap((card) => (needsLookup(card.topic) && fileNameOf(card)) || []);
    const [listed, files] = await Promise.all([
      list.names,
      asked.length > 0 ? wikipedia.files(first.lang, asked, ask).catch(() => []) : [],
    ]);

    function isSafe(card: Card, name: string): boolean {
      if (listed.includes(`|${name}|`) || listed.includes(`|${card.title}|`)) return false;
      if (!asked.includes(name)) return isFitPicture(name);

      const file = files.find((known) => known.name === name);
      return file !== undefined && !file.isListed && isFitPicture(`${name} ${file.categories}`);
    }

    return (card) => {
      const name = fileNameOf(card);
      return !name || isSafe(card, name) ? card : { ...card, imageUrl: null, imageSize: null };
    };
  };
}
