import * as v from 'valibot';
import { instantSchema } from './stamp';

export const SYNC_LIMITS = {
  pushRows: 50,
  /** Holds a full batch of the longest valid rows, even with every character escaped. */
  pushBytes: 2_500_000,
  pullRows: 100,
  rowsPerAccount: 50_000,
  /** A saved article takes under 2 kB, so real use meets the limit on rows first. */
  bytesPerAccount: 100_000_000,
  /** For an account's pushes, and again for its pulls. Sending a full account takes under 4,000. */
  requestsPerHour: 5000,
} as const;

const refusalSchema = v.object({
  /** The row's place in `changes`, since an invalid row may have no id. */
  index: v.number(),
  /** A later server may add reasons. To this release they mean that the row was not taken. */
  reason: v.fallback(v.picklist(['invalid', 'future_stamp', 'account_full']), 'invalid'),
});

/** The answer to `POST /sync` with `{ changes }`. Every row that is not refused has been stored. */
export const pushReplySchema = v.object({
  refused: v.array(refusalSchema),
  serverTime: instantSchema,
});

/** The answer to `GET /sync?since=`, in revision order. No cursor means from the start; a stale one gets 410. */
export const pullReplySchema = v.object({
  /** Rows are read one by one, since some may be for a later release. */
  changes: v.array(v.unknown()),
  cursor: v.string(),
  more: v.boolean(),
});

export type RefusedChange = v.InferOutput<typeof refusalSchema>;
export type PushReply = v.InferOutput<typeof pushReplySchema>;
export type PullReply = v.InferOutput<typeof pullReplySchema>;
