import { articleIdSchema } from '@learning-feed/core/model/card';
import * as v from 'valibot';
import type { ArticleNeeds } from './articleNeeds';
import type { Copies } from './copies';
import type { Wanted } from './wanted';

/** The length is in characters of HTML, and comes to about 10 MB once packed. */
export const CACHE_LIMITS = { length: 50_000_000, articles: 200 } as const;

/** The copies that are kept only because they were opened lately. */
export interface Cache {
  ids(): string[];
  /** Makes these the newest, and drops what no longer fits. */
  touch(ids: readonly string[]): void;
}

export function createCache({ storage }: ArticleNeeds, copies: Copies, wanted: Wanted): Cache {
  const record = storage.record('cachedArticles', {
    owner: 'account',
    version: 1,
    schema: v.array(v.object({ id: articleIdSchema, length: v.number() })),
  });

  return {
    ids: () => (record.read() ?? []).map(({ id }) => id).filter((id) => !wanted.cardOf(id)),

    touch(ids) {
      const touched = ids.flatMap((id) => {
        const copy = copies.get(id);
        return copy ? { id, length: copy.length } : [];
      });
      if (touched.length === 0) return;

      const others = (record.read() ?? []).filter(({ id }) => !ids.includes(id));
      const kept: typeof touched = [];
      let length = 0;

      for (const entry of [...touched, ...others].filter(({ id }) => !wanted.cardOf(id))) {
        length += entry.length;
        if (length <= CACHE_LIMITS.length && kept.length < CACHE_LIMITS.articles) kept.push(entry);
        else void copies.drop(entry.id);
      }
      record.write(kept);
    },
  };
}
