import { HEADER, type BackupHead } from './format';
import { BACKUP_BYTES } from './limits';

/** The head, and each section under its name. */
export type Backup = BackupHead & Record<string, unknown>;

/** In ASCII, a character is a byte, and no mail program's character set can spoil one. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Null when the file would be over the size limit. */
export function writeBackup(backup: Backup): string | null {
  const text = asciiJson({ ...HEADER, ...backup });
  return text.length <= BACKUP_BYTES.written ? text : null;
}
