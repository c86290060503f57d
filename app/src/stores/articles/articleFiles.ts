import { hashOf } from '@learning-feed/core/text/hash';
import * as v from 'valibot';
import type { ArticleNeeds } from './articleNeeds';

/** The parts of an article, each of which is a file. */
export const PARTS = {
  text: 'deflated',
  /** The text as version 1 stored it. */
  plainText: 'html',
  lead: 'picture',
  picture: (address: string): string => `${hashOf(address).toString(36)}.body`,
};

export const fileOf = (id: string, part: string): string => `${id.replace(':', '-')}.${part}`;

/** Knows each article's files and their sizes, so that the folder is never listed. */
export interface ArticleFiles {
  ids(): string[];
  /** Those that were written whole. */
  partsOf(id: string): string[];
  /** Undefined for an article that version 1 stored. */
  bytesOf(id: string): number | undefined;
  /** `write` gives the file's size. False when there is no room to list it, or the article was removed meanwhile. */
  add(id: string, part: string, write: (file: string) => Promise<number>): Promise<boolean>;
  remove(id: string, parts: readonly string[]): Promise<void>;
  removeAll(id: string): Promise<void>;
}

type Sizes = Record<string, number>;

export function createArticleFiles({ services, storage, lifetime }: ArticleNeeds): ArticleFiles {
  const table = storage.table('articleFiles', {
    owner: 'account',
    version: 1,
    schema: v.record(v.string(), v.number()),
  });
  const sizesOf = (id: string): Sizes => table.read(id) ?? {};
  const note = (id: string, part: string, bytes: number): boolean =>
    table.write(id, { ...sizesOf(id), [part]: bytes });

  async function erase(id: string, parts: readonly string[]): Promise<void> {
    await Promise.all(parts.map((part) => services.files.remove(fileOf(id, part))));
  }

  return {
    ids: table.ids,
    partsOf: (id) =>
      Object.entries(sizesOf(id)).flatMap(([part, bytes]) => (bytes > 0 ? part : [])),

    bytesOf(id) {
      const sizes = table.read(id);
      return sizes && Object.values(sizes).reduce((sum, bytes) => sum + bytes, 0);
    },

    async add(id, part, write) {
      // It is listed first, since nothing would ever remove a file that no row names.
      if (!(part in sizesOf(id)) && !note(id, part, 0)) return false;

      const bytes = await write(fileOf(id, part));
      if (!lifetime.aborted && part in sizesOf(id)) return note(id, part, bytes);

      await erase(id, [part]);
      return false;
    },

    async remove(id, parts) {
      await erase(id, parts);

      const listed = Object.entries(sizesOf(id));
      const left = listed.filter(([part]) => !parts.includes(part));
      if (left.length < listed.length) table.write(id, Object.fromEntries(left));
    },

    removeAll(id) {
      const parts = new Set([...Object.keys(sizesOf(id)), PARTS.plainText, PARTS.lead]);
      table.remove(id);
      return erase(id, [...parts]);
    },
  };
}
