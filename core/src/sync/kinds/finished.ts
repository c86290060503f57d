import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { articleIdSchema } from '../../model/card';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';

const schema = selfVersioned({
  version: 1,
  schema: v.object({
    kind: v.literal('finished'),
    id: articleIdSchema,
    stamp: instantSchema,
    /** The reader has marked the article as unread. */
    deleted: v.boolean(),
  }),
});

/** That a saved article was read to its end. Places say so too, but only the latest of them are kept. */
export const finished: Kind<v.InferOutput<typeof schema>> = {
  table: 'finished',
  schema,
  merge: later,
  stamp: { times: [] },
  retention: {},
};
