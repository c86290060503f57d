import * as v from 'valibot';
import { selfVersioned } from '../../format/format';
import { wholeNumber } from '../../model/numbers';
import { instantSchema } from '../../sync/stamp';
import type { BackedUp } from '../backedUp';

const schema = selfVersioned({
  version: 1,
  schema: v.object({
    id: v.pipe(v.string(), v.uuid()),
    at: instantSchema,
    answered: wholeNumber(0),
    score: wholeNumber(0),
    xp: wholeNumber(0),
  }),
});

export type Attempt = v.InferOutput<typeof schema>;

export const quizzes: BackedUp<Attempt> = {
  schema,
  idOf: ({ id }) => id,
  merge: (held, imported) => (imported.answered > held.answered ? imported : held),
};
