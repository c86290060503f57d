import * as v from 'valibot';
import type { Format } from '../format/format';
import { calendarDateSchema } from '../model/calendar';
import { settingsSchema } from '../model/settings';
import { profileSchema } from '../taste/profile';

/** Opens every file, so that even a small part of one is known for what it is. */
export const HEADER = { format: 'learning-feed-backup', version: 1 } as const;

/** Every file has these sections. One from an earlier release lacks the others. */
export const REQUIRED_SECTIONS = ['saved', 'recent', 'days', 'reviews'];

const headSchema = v.object({
  date: calendarDateSchema,
  settings: v.pipe(
    settingsSchema,
    v.check(({ onboarded }) => onboarded),
  ),
  profile: profileSchema,
});

/** All of a file but its sections, whose items carry versions of their own. */
export type BackupHead = v.InferOutput<typeof headSchema>;

export const HEAD_FIELDS = Object.keys(headSchema.entries);
export const headFormat: Format<BackupHead> = { version: HEADER.version, schema: headSchema };
