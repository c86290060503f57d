import { readingMinutes } from '@learning-feed/core/article/reading';
import type { Card } from '@learning-feed/core/model/card';
import { isFault } from '../../wikipedia/contentSource';
import { PARTS, type ArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';
import type { Copies } from './copies';
import type { DownloadQueue } from './downloadQueue';
import type { Fetching } from './fetching';
import type { KeptPictures, PicturesOutcome } from './keptPictures';
import { parseText } from './parseText';

/** The reader may be swiping meanwhile. */
const PARSE_TURN_MS = 4;

export type Outcome = PicturesOutcome | 'missing' | 'noRoom';

export interface DownloadParts {
  articleFiles: ArticleFiles;
  copies: Copies;
  pictures: KeptPictures;
  fetching: Fetching;
  queue: DownloadQueue;
}

/** Brings whatever one article lacks: its packed text, and then its pictures. */
export async function downloadArticle(
  { services, lengths }: ArticleNeeds,
  { articleFiles, copies, pictures, fetching, queue }: DownloadParts,
  card: Card,
  mayGoOn: () => boolean,
): Promise<Outcome> {
  try {
    const text = (await copies.read(card.id)) ?? (await fetching.forDownload(card));
    await copies.whenKept();
    // The save may have gone meanwhile, and with it the account that it belonged to.
    if (!queue.has(card.id)) return 'interrupted';

    const isPacked = copies.get(card.id) && articleFiles.partsOf(card.id).includes(PARTS.text);
    if (!isPacked && !(await copies.keep(text)))
      return queue.has(card.id) ? 'noRoom' : 'interrupted';

    if (!mayGoOn()) return 'interrupted';
    const { blocks = [] } = (await parseText(text, 'whole', services.clock, PARSE_TURN_MS)) ?? {};
    if (!mayGoOn()) return 'interrupted';

    if (blocks.length > 0) lengths.getState().note(card.id, readingMinutes(blocks));
    return await pictures.download(card, blocks, mayGoOn);
  } catch (error) {
    if (isFault(error, 'cancelled')) return 'interrupted';
    return isFault(error, 'missing') ? 'missing' : 'cut';
  }
}
