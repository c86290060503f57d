import { articleIdSchema } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { Services } from '../../platform/services';
import type { Storage } from '../../storage/storage';

/** A few megabytes: the next cards, and a good way back. */
export const KEPT_PICTURES = 40;

const entrySchema = v.object({ id: articleIdSchema, width: v.number() });

type Entry = v.InferOutput<typeof entrySchema>;

export interface PictureFile {
  uri: string;
  width: number;
}

/** The pictures of the feed's latest cards, by card. */
interface PictureFiles {
  has(id: string): boolean;
  /** The card's latest file. Null when it is lost. */
  find(id: string): Promise<PictureFile | null>;
  /** Null when it could not be fetched or stored. */
  download(entry: Entry, url: string): Promise<PictureFile | null>;
}

interface Needs {
  services: Services;
  storage: Storage;
  lifetime: AbortSignal;
}

const nameOf = ({ id, width }: Entry): string => `${id.replace(':', '-')}.${width}.picture`;

export function createPictureFiles(
  { services: { files }, storage, lifetime }: Needs,
  onDrop: (id: string) => void,
): PictureFiles {
  const record = storage.record('cardPictures', {
    owner: 'account',
    version: 1,
    schema: v.array(entrySchema),
  });
  /** The newest first. */
  let entries = record.read() ?? [];

  // A file that stays behind costs some space, and is nothing to tell the reader of.
  const erase = (entry: Entry): void => void files.remove(nameOf(entry)).catch(() => null);

  function keepOnly(kept: Entry[]): void {
    for (const entry of entries.filter((one) => !kept.includes(one))) {
      erase(entry);
      onDrop(entry.id);
    }
    entries = kept;
  }

  async function open(entry: Entry): Promise<PictureFile | null> {
    const uri = await files.uri(nameOf(entry)).catch(() => null);
    if (uri) return { uri, width: entry.width };

    entries = entries.filter((other) => other !== entry);
    return null;
  }

  storage.onWipe(() => keepOnly([]));

  return {
    has: (id) => entries.some((entry) => entry.id === id),

    async find(id) {
      const latest = entries.find((entry) => entry.id === id);
      return latest ? open(latest) : null;
    },

    async download(entry, url) {
      // It is listed first, since nothing would ever remove a file that no entry names.
      const kept = [entry, ...entries].slice(0, KEPT_PICTURES);
      if (!record.write(kept)) return null;
      keepOnly(kept);

      await files.download(nameOf(entry), url).catch(() => null);
      if (!lifetime.aborted && entries.includes(entry)) return open(entry);

      erase(entry);
      return null;
    },
  };
}
