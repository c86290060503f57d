import type { Block } from '@learning-feed/core/article/model';
import { readingMinutes } from '@learning-feed/core/article/reading';
import type { Card } from '@learning-feed/core/model/card';
import { nextTurn } from '../../platform/inTurns';
import type { Clock } from '../../platform/services';
import { isFault } from '../../wikipedia/contentSource';
import { PARTS, type ArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';
import type { ArticleText, Copies } from './copies';
import type { DownloadQueue } from './downloadQueue';
import type { Fetching } from './fetching';
import type { KeptPictures, PicturesOutcome } from './keptPictures';
import { loadParser } from './loadParser';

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

async function blocksOf({ card, html }: ArticleText, clock: Clock): Promise<readonly Block[]> {
  const { createArticleParser } = await loadParser();
  const parser = createArticleParser(html, card);

  for (;;) {
    const state = parser.step(clock.now, PARSE_TURN_MS);
    if (state.status !== 'parsing') return state.status === 'done' ? state.article.blocks : [];
    await nextTurn();
  }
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

    const blocks = mayGoOn() ? await blocksOf(text, services.clock) : null;
    if (!blocks || !mayGoOn()) return 'interrupted';

    if (blocks.length > 0) lengths.getState().note(card.id, readingMinutes(blocks));
    return await pictures.download(card, blocks, mayGoOn);
  } catch (error) {
    if (isFault(error, 'cancelled')) return 'interrupted';
    return isFault(error, 'missing') ? 'missing' : 'cut';
  }
}
