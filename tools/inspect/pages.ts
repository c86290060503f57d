import { readFile } from 'node:fs/promises';
import type { CardText } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { leadAndHook } from '@learning-feed/core/text/hook';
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

/** Prints what `report` makes of the good lines of a JSON Lines file, then throws if any was bad. */
export async function reportOnPages(
  lang: Language,
  file: string,
  report: (cards: CardText[]) => object[],
): Promise<void> {
  const lines = new TextDecoder('utf-8', { fatal: true })
    .decode(await readFile(file))
    .split(/\r\n?|\n/);
  const cards: CardText[] = [];
  const faults: string[] = [];

  for (const [at, line] of lines.entries()) {
    if (line.trim() === '') continue;

    const page = v.safeParse(lineSchema, line);
    if (page.success) {
      const { title, description, extract } = page.output;
      cards.push({ lang, title, description, ...leadAndHook(extract, lang, title) });
    } else {
      faults.push(`${file}, line ${at + 1}: ${page.issues[0].message}`);
    }
  }

  for (const row of report(cards)) console.log(JSON.stringify(row));
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
