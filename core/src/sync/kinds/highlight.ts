import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { quoteSchema } from '../../highlight/quote';
import { articleIdSchema, CARD_LIMITS } from '../../model/card';
import { wholeNumber } from '../../model/numbers';
import type { Kind } from '../kind';
import { instantSchema } from '../stamp';
import { later } from '../versions';

export const LONGEST_NOTE = 4000;

/** The article's id, the highlight's key, and the writer: "en:736#1x9k2/m3kz81a0". */
const ROW_ID = /^([^#]{1,20})#[a-z\d]{1,20}\/[a-z\d]{1,24}$/;

const common = {
  kind: v.literal('highlight'),
  id: v.pipe(
    v.string(),
    v.check((id) => v.is(articleIdSchema, ROW_ID.exec(id)?.[1])),
  ),
  stamp: instantSchema,
  /** Only the row's writer raises it. A tombstone has that of the version that it removes. */
  edit: wholeNumber(1),
};

const schema = selfVersioned({
  version: 1,
  schema: v.variant('deleted', [
    v.object({
      ...common,
      deleted: v.literal(false),
      title: v.pipe(v.string(), v.nonEmpty(), v.maxLength(CARD_LIMITS.title)),
      quote: quoteSchema,
      note: v.pipe(v.string(), v.maxLength(LONGEST_NOTE)),
      madeAt: instantSchema,
    }),
    v.object({ ...common, deleted: v.literal(true) }),
  ]),
});

/**
 * One writer's version of a highlight. A writer is one launch of the app, which changes only its
 * own row and removes those that it has seen. So two edits made apart are two rows, and both stay.
 */
type HighlightRow = v.InferOutput<typeof schema>;

/** No clock has a say: a removal takes only the version that was seen. */
function merge(a: HighlightRow, b: HighlightRow): HighlightRow {
  if (a.edit !== b.edit) return a.edit > b.edit ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;
  return later(a, b);
}

export const highlight: Kind<HighlightRow> = {
  table: 'highlights',
  schema,
  merge,
  stamp: { times: ['madeAt'] },
  retention: {},
};
