import * as v from 'valibot';
import { backupSchema, HEADER, type Backup } from './format';

export type Refusal = 'empty' | 'not_backup' | 'cut' | 'newer' | 'damaged';

/** `field` leads to the first value that is wrong, such as `saved.3.card.title`. */
type Reading = { backup: Backup } | { refusal: Refusal; field?: string };

const oursSchema = v.object({ format: v.literal(HEADER.format) });
const newerSchema = v.object({ version: v.pipe(v.number(), v.gtValue(HEADER.version)) });
const fileSchema = v.object({ version: v.literal(HEADER.version), ...backupSchema.entries });

function whyNotJson(text: string): Refusal {
  if (text === '') return 'empty';
  if (JSON.stringify(HEADER).startsWith(text)) return 'cut';
  if (!text.includes(HEADER.format)) return 'not_backup';

  const leftOpen = text.split('{').length > text.split('}').length;
  return leftOpen ? 'cut' : 'damaged';
}

/** All of a file or none of it: one bad row refuses the whole. */
export function readBackup(file: string): Reading {
  // A byte-order mark counts as white space here, but not in JSON. Accents that a program has split
  // from their letters would take a hook past its length.
  const text = file.trim().normalize();

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusal: whyNotJson(text) };
  }

  if (!v.is(oursSchema, json)) return { refusal: 'not_backup' };
  if (v.is(newerSchema, json)) return { refusal: 'newer' };

  const parsed = v.safeParse(fileSchema, json, { abortEarly: true });
  if (!parsed.success)
    return { refusal: 'damaged', field: v.getDotPath(parsed.issues[0]) ?? undefined };

  const { version, ...backup } = parsed.output;
  return { backup };
}
