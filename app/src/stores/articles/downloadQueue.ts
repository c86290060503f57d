import * as v from 'valibot';
import type { ArticleNeeds } from './articleNeeds';
import { createDownloadLine, type DownloadLine, type Waiting } from './downloadLine';

/** More than this at once, as when removed saves are restored, is a bulk download too. */
const MOST_ASKED = 20;

/** Weeks of downloads, and all that an account can hold. A launch queues more once there is room. */
const MOST_IN_BULK = 50_000;

const ENDS = ['whole', 'missing', 'removed'] as const;

/** Why an article needs no download: it is here, Wikipedia has lost it, or the reader freed its space. */
type End = (typeof ENDS)[number];

/** Every article that is wanted offline either waits in one of two lines, or has an end. */
export interface DownloadQueue {
  /** What the reader asked for on this device. */
  asked: DownloadLine;
  /** What came by sync or from a backup. It can be long, so saving an article does not touch it. */
  bulk: DownloadLine;
  has(id: string): boolean;
  ask(articles: readonly Waiting[]): void;
  /** Leaves alone those that are waiting or have an end. */
  addInBulk(articles: readonly Waiting[]): void;
  end(id: string, end: End): void;
  endOf(id: string): End | undefined;
  endedIds(): string[];
  forget(id: string): void;
}

export function createDownloadQueue({ storage }: ArticleNeeds): DownloadQueue {
  const asked = createDownloadLine(storage, 'askedDownloads');
  const bulk = createDownloadLine(storage, 'downloads');
  const ends = storage.table('downloadEnds', {
    owner: 'account',
    version: 1,
    schema: v.picklist(ENDS),
  });

  const has = (id: string): boolean => asked.has(id) || bulk.has(id);

  function addInBulk(articles: readonly Waiting[]): void {
    if (articles.length === 0 || bulk.length() >= MOST_IN_BULK) return;
    bulk.add(articles.filter(({ id }) => !has(id) && !ends.read(id)));
  }

  function leave(id: string): void {
    asked.remove(id);
    bulk.remove(id);
  }

  return {
    asked,
    bulk,
    has,
    addInBulk,
    endOf: ends.read,
    endedIds: ends.ids,

    ask(articles) {
      for (const { id } of articles) {
        if (ends.read(id)) ends.remove(id);
        asked.remove(id);
      }

      const room = Math.max(0, MOST_ASKED - asked.length());
      asked.add(articles.slice(0, room));
      addInBulk(articles.slice(room));
    },

    end(id, end) {
      leave(id);
      ends.write(id, end);
    },

    forget(id) {
      leave(id);
      ends.remove(id);
    },
  };
}
