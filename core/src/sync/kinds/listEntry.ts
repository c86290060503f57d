import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { articleIdSchema } from '../../model/card';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';
import { listIdSchema } from './list';

const partsSchema = v.object({ listId: listIdSchema, articleId: articleIdSchema });

type EntryParts = v.InferOutput<typeof partsSchema>;

export const entryId = (listId: string, articleId: string): string => `${listId}/${articleId}`;

export function partsOfEntry(id: string): EntryParts {
  const slash = id.indexOf('/');
  return { listId: id.slice(0, slash), articleId: id.slice(slash + 1) };
}

const schema = selfVersioned({
  version: 1,
  schema: v.object({
    kind: v.literal('listEntry'),
    id: v.pipe(
      v.string(),
      v.check((id) => v.is(partsSchema, partsOfEntry(id))),
    ),
    stamp: instantSchema,
    deleted: v.boolean(),
  }),
});

/**
 * One article in one list. It shows while the list exists and the article is saved, and outlives
 * both, so that whichever comes back is whole.
 */
export const listEntry: Kind<v.InferOutput<typeof schema>> = {
  table: 'listEntries',
  schema,
  merge: later,
  stamp: { times: [] },
  retention: {},
};
