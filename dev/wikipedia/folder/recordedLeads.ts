import type { Language } from '@learning-feed/core/model/language';
import { wholeNumber } from '@learning-feed/core/model/numbers';
import { join } from 'node:path';
import * as v from 'valibot';
import { isValidTitle } from '../titles';
import { parsed, textOf } from './files';

const leadSchema = v.object({
  title: v.pipe(v.string(), v.trim(), v.check(isValidTitle)),
  extract: v.string(),
  pageid: v.fallback(v.optional(wholeNumber(1)), undefined),
  description: v.fallback(v.optional(v.string()), undefined),
  band: v.fallback(v.optional(wholeNumber(1, 5)), undefined),
  sample: v.fallback(v.optional(v.string()), undefined),
  thumbnail: v.fallback(v.optional(v.object({ source: v.string() })), undefined),
});

export type RecordedLead = v.InferOutput<typeof leadSchema>;

export async function recordedLeads(
  folder: string,
  lang: Language,
  skipped: string[],
): Promise<RecordedLead[]> {
  const name = join('leads', `${lang}.jsonl`);
  const lines = (await textOf(join(folder, name))).split('\n');

  return lines.flatMap((line, index) => {
    const lead = parsed(line, leadSchema);
    if (lead) return { ...lead, title: lead.title.replaceAll('_', ' ') };
    if (line.trim() !== '') skipped.push(`${name}:${index + 1}`);
    return [];
  });
}
