import * as v from 'valibot';
import { articleIdSchema, cardSchema, type Card } from '../../model/card';
import { instantSchema } from '../stamp';

const stamped = { id: articleIdSchema, stamp: instantSchema };

/** The fields of a row that holds an article's card, and of its tombstone. */
export const live = { ...stamped, deleted: v.literal(false), card: cardSchema };
export const tombstone = { ...stamped, deleted: v.literal(true) };

export function withItsOwnCard<R extends { id: string; card?: Card }>(
  schema: v.GenericSchema<unknown, R>,
): v.GenericSchema<unknown, R> {
  return v.pipe(
    schema,
    v.check(({ id, card }) => !card || card.id === id, 'the card must be that of the row'),
  );
}
