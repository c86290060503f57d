import { formatsTag } from '@learning-feed/core/sync/formatsTag';
import { createHash } from 'node:crypto';
import { ApiError } from '../apiError';

interface Cursor {
  epoch: string;
  revision: number;
}

/**
 * A cursor holds only while the device and the server read the formats that they read when it was
 * given. After an update of either, it is stale, and they exchange whatever they had to leave out.
 */
export function boundToFormats(head: Cursor, deviceFormats: string | undefined): Cursor {
  if (deviceFormats === undefined) return head;

  const hash = createHash('sha256').update(`${head.epoch} ${formatsTag()} ${deviceFormats}`);
  return { ...head, epoch: hash.digest('hex').slice(0, head.epoch.length) };
}

export const writeCursor = ({ epoch, revision }: Cursor): string => `${epoch}-${revision}`;

/** The last revision that the device has. */
export function readCursor(since: string, head: Cursor): number {
  if (since === '') return 0;

  const [, epoch, revision] = /^([0-9a-f]{16})-(\d{1,15})$/.exec(since) ?? [];
  if (epoch === undefined) {
    throw new ApiError('invalid_request', 'since must be empty or the cursor of an earlier reply.');
  }
  if (epoch !== head.epoch || Number(revision) > head.revision) {
    throw new ApiError(
      'stale_cursor',
      'The database was restored, or the formats have changed. Sync again from the start.',
    );
  }
  return Number(revision);
}
