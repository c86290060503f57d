export const MEGABYTE = 1_000_000;

/** Import takes twice what export writes, which leaves an editor room to indent the file. */
export const BACKUP_BYTES = { written: 50 * MEGABYTE, read: 100 * MEGABYTE } as const;
