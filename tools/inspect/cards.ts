import { readFile } from 'node:fs/promises';
import type { Language } from '@learning-feed/core/model/language';
import { maskedHook } from '@learning-feed/core/quiz/titlePrompt';
import { isFit } from '@learning-feed/core/text/fit';
import { hookOf } from '@learning-feed/core/text/hook';
import { cleanLead } from '@learning-feed/core/text/lead';
import * as v from 'valibot';

const lineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object(
    {
      title: v.pipe(
        v.string('"title" must be text'),
        v.trim(),
        v.normalize(),
        v.nonEmpty('"title" is empty'),
      ),
      extract: v.nullable(v.string('"extract" must be text'), ''),
      description: v.nullish(v.string('"description" must be text'), null),
    },
    'expected an object with "title" and "extract"',
  ),
);

type Page = v.InferOutput<typeof lineSchema>;

interface Verdict {
  title: string;
  hook: string | null;
  fit: boolean;
  question: string | null;
}

function inspect({ title, extract, description }: Page, lang: Language): Verdict {
  const card = {
    lang,
    title,
    description,
    lead: cleanLead(extract, lang),
    hook: hookOf(extract, lang, title),
  };

  return {
    title,
    hook: card.hook || null,
    fit: isFit({ card, bytes: null, disambiguation: false }),
    question: maskedHook(card),
  };
}

/** Prints a verdict on each good line of a JSON Lines file, then throws if any line was bad. */
export async function printCards(lang: Language, file: string): Promise<void> {
  const lines = new TextDecoder('utf-8', { fatal: true })
    .decode(await readFile(file))
    .split(/\r\n?|\n/);
  const faults: string[] = [];

  for (const [at, line] of lines.entries()) {
    if (line.trim() === '') continue;

    const page = v.safeParse(lineSchema, line);
    if (page.success) console.log(JSON.stringify(inspect(page.output, lang)));
    else faults.push(`${file}, line ${at + 1}: ${page.issues[0].message}`);
  }

  if (faults.length > 0) throw new Error(faults.join('\n'));
}
