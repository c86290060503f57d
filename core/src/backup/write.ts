import type { Review } from '../review/review';
import { HEADER, type BackupHead } from './format';
import { BACKUP_BYTES } from './limits';

/** The head, and each section under its name. */
export type Backup = BackupHead & { reviews?: readonly Review[] };

/** In ASCII, a character is a byte, and no mail program's character set can spoil one. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function newestWithin(bytes: number, reviews: readonly Review[]): Review[] {
  let left = bytes;

  return [...reviews]
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
    .filter((review) => {
      left -= `${asciiJson(review)},`.length;
      return left >= 0;
    });
}

/**
 * A file within the size limit. Reviews pile up unasked, so the oldest give way when room runs out.
 * Null when the rest alone is too large.
 */
export function writeBackup(backup: Backup): { text: string; reviewsLeftOut: number } | null {
  const { reviews = [] } = backup;
  const fileWith = (kept: readonly Review[]): string =>
    asciiJson({ ...HEADER, ...backup, reviews: kept });

  const text = fileWith(reviews);
  if (text.length <= BACKUP_BYTES.written) return { text, reviewsLeftOut: 0 };

  const room = BACKUP_BYTES.written - fileWith([]).length;
  if (room < 0) return null;

  const kept = newestWithin(room, reviews);
  return { text: fileWith(kept), reviewsLeftOut: reviews.length - kept.length };
}
