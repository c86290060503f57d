import type { Block } from '@learning-feed/core/article/model';
import {
  offlineAddress,
  offlineAddresses,
  picturesOf,
} from '@learning-feed/core/article/offlinePictures';
import type { Card } from '@learning-feed/core/model/card';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import { inTurns } from '../../platform/inTurns';
import { DownloadRefusal } from '../../platform/transfer';
import { isWikipediaImage } from '../../wikipedia/images';
import { fileOf, PARTS, type ArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';

/** One picture may be one that the server cannot draw. Several mean that it is busy. */
const MOST_REFUSALS = 3;

/** `refused` is the server's doing, and `cut` the connection's or the device's. */
export type PicturesOutcome = 'whole' | 'refused' | 'cut' | 'interrupted';

/** The pictures of the articles that are wanted offline. */
export interface KeptPictures {
  /** Of the picture that the article shows from `url`, or without one of its lead picture. */
  uri(id: string, url?: string): Promise<string | null>;
  /** Fetches those that are lacking, one at a time, and removes those that the text has lost. */
  download(card: Card, blocks: readonly Block[], mayGoOn: () => boolean): Promise<PicturesOutcome>;
}

export function createKeptPictures(
  { services }: ArticleNeeds,
  articleFiles: ArticleFiles,
): KeptPictures {
  const { files, clock } = services;

  /** By part. */
  async function addressesIn(card: Card, blocks: readonly Block[]): Promise<Map<string, string>> {
    const body = offlineAddresses((await inTurns(blocks, clock, picturesOf)).flat());
    const parts = [
      [PARTS.lead, pictureAt(card, PICTURE_WIDTHS.offlineLead) ?? ''] as const,
      ...body.map((address) => [PARTS.picture(address), address] as const),
    ];
    return new Map(parts.filter(([, address]) => isWikipediaImage(address, services.wikipedia)));
  }

  return {
    async uri(id, url) {
      if (url === undefined) return files.uri(fileOf(id, PARTS.lead));

      const part = PARTS.picture(offlineAddress(url));
      return articleFiles.partsOf(id).includes(part) ? files.uri(fileOf(id, part)) : null;
    },

    async download(card, blocks, mayGoOn) {
      const { id } = card;
      const addresses = await addressesIn(card, blocks);
      const held = articleFiles.partsOf(id);
      let refusals = 0;

      for (const [part, address] of [...addresses].filter(([one]) => !held.includes(one))) {
        if (!mayGoOn()) break;
        try {
          const kept = await articleFiles.add(id, part, (file) => files.download(file, address));
          if (!kept) return 'cut';
        } catch (error) {
          if (!(error instanceof DownloadRefusal)) return 'cut';
          if (error.mayPass && ++refusals === MOST_REFUSALS) return 'refused';
        }
      }
      if (!mayGoOn()) return 'interrupted';

      const lost = held.filter((part) => part !== PARTS.text && !addresses.has(part));
      await articleFiles.remove(id, lost);
      return refusals === 0 ? 'whole' : 'refused';
    },
  };
}
