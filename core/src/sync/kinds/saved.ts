import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';
import { live, tombstone, withItsOwnCard } from './aboutArticle';

const kind = v.literal('saved');

const schema = selfVersioned({
  version: 1,
  schema: withItsOwnCard(
    v.variant('deleted', [
      v.object({ kind, ...live, savedAt: instantSchema }),
      v.object({ kind, ...tombstone }),
    ]),
  ),
});

export const saved: Kind<v.InferOutput<typeof schema>> = {
  table: 'saved',
  schema,
  merge: later,
  stamp: { times: ['savedAt'] },
  retention: {},
};
