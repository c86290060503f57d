import * as v from 'valibot';
import { backupSchema, HEADER, type Backup } from './format';

export type Refusal = 'empty' | 'not_backup' | 'cut' | 'newer' | 'damaged';

const headerSchema = v.object({ format: v.literal(HEADER.format), version: v.number() });

function whyNotJson(text: string): Refusal {
  if (text === '') return 'empty';
  if (JSON.stringify(HEADER).startsWith(text)) return 'cut';
  if (!text.includes(HEADER.format)) return 'not_backup';

  const leftOpen = text.split('{').length > text.split('}').length;
  return leftOpen ? 'cut' : 'damaged';
}

/** All of a file or none of it: one bad row refuses the whole. */
export function readBackup(file: string): { backup: Backup } | { refusal: Refusal } {
  // A byte-order mark counts as white space here, but not in JSON.
  const text = file.trim();

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusal: whyNotJson(text) };
  }

  if (!v.is(headerSchema, json)) return { refusal: 'not_backup' };
  if (json.version > HEADER.version) return { refusal: 'newer' };

  const { success, output } = v.safeParse(backupSchema, json, { abortEarly: true });
  return success && json.version === HEADER.version ? { backup: output } : { refusal: 'damaged' };
}
