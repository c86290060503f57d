import * as v from 'valibot';
import { calendarDateSchema } from '../model/calendar';
import { settingsSchema } from '../model/settings';
import { reviewSchema } from '../review/review';
import { dayRowSchema, recentRowSchema, savedRowSchema } from '../sync/rows';
import { profileSchema } from '../taste/profile';

/** Opens every file, so that even a small part of one is known for what it is. */
export const HEADER = { format: 'learning-feed-backup', version: 1 } as const;

/** Rows include tombstones, so that a removal reaches the other device too. */
export const backupSchema = v.object({
  date: calendarDateSchema,
  settings: v.pipe(
    settingsSchema,
    v.check(({ onboarded }) => onboarded),
  ),
  profile: profileSchema,
  saved: v.array(savedRowSchema),
  recent: v.array(recentRowSchema),
  days: v.array(dayRowSchema),
  reviews: v.array(reviewSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;
