import type { Candidate, Card, CardText } from '@learning-feed/core/model/card';
import { LANGUAGES } from '@learning-feed/core/model/language';
import { cutAtWord } from '@learning-feed/core/text/cut';
import { isFit } from '@learning-feed/core/text/fit';
import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

/** Together these keep the table under about 2.5 MB. */
export const READS_KEPT = 300;
const RELATED_KEPT = 10;
const LEAD_KEPT = 500;

const relatedSchema = v.array(
  v.object({
    lang: v.picklist(LANGUAGES),
    title: v.string(),
    description: v.nullable(v.string()),
    hook: v.string(),
    lead: v.string(),
  }),
);

export interface KeptRelated {
  keep(read: Card, related: readonly Candidate[]): void;
  of(read: Card): readonly CardText[];
}

function textOf({ card: { lang, title, description, hook, lead } }: Candidate): CardText {
  return { lang, title, description, hook, lead: cutAtWord(lead, LEAD_KEPT) };
}

/** The related articles of the latest reads, which lend wrong options with no request. */
export function createKeptRelated(storage: Storage): KeptRelated {
  const format = { owner: 'account', version: 1 } as const;
  const table = storage.cachedTable('related', { ...format, schema: relatedSchema });
  const order = storage.record('relatedOrder', { ...format, schema: v.array(v.string()) });

  return {
    keep({ id }, related) {
      const ids = [...(order.read() ?? []).filter((kept) => kept !== id), id];
      ids.slice(0, -READS_KEPT).forEach(table.remove);

      // A row that the order does not list would never be removed.
      if (order.write(ids.slice(-READS_KEPT))) {
        table.write(id, related.filter(isFit).slice(0, RELATED_KEPT).map(textOf));
      }
    },

    of: ({ id }) => table.read(id) ?? [],
  };
}
