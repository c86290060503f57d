import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';

export const LONGEST_LIST_NAME = 100;

export const listIdSchema = v.pipe(v.string(), v.regex(/^[a-z\d]{1,24}$/));

const common = { kind: v.literal('list'), id: listIdSchema, stamp: instantSchema };

const schema = selfVersioned({
  version: 1,
  schema: v.variant('deleted', [
    v.object({
      ...common,
      deleted: v.literal(false),
      name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LONGEST_LIST_NAME)),
      madeAt: instantSchema,
    }),
    v.object({ ...common, deleted: v.literal(true) }),
  ]),
});

/** A list's name. Its articles are rows of their own, so a rename and an addition never compete. */
export const list: Kind<v.InferOutput<typeof schema>> = {
  table: 'lists',
  schema,
  merge: later,
  stamp: { times: ['madeAt'] },
  retention: {},
};
