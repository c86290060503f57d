import * as v from 'valibot';
import { inTurns } from '../platform/inTurns';
import type { Clock } from '../platform/services';
import { querySchema } from './actionReplies';
import type { PictureFile } from './contentSource';
import { maybe, readJson, wellFormed } from './replies';

const filesSchema = querySchema(
  v.object({
    title: v.string(),
    badfile: maybe(v.boolean()),
    imageinfo: v.looseTuple([
      v.object({ extmetadata: maybe(v.object({ Categories: v.object({ value: v.string() }) })) }),
    ]),
  }),
);

const wikitextSchema = querySchema(
  v.object({
    revisions: wellFormed(
      v.object({ slots: v.object({ main: v.object({ content: v.string() }) }) }),
    ),
  }),
);

export function readFiles(text: string): PictureFile[] {
  return readJson(filesSchema, text).pages.map(({ title, badfile, imageinfo: [file] }) => ({
    name: title.slice(title.indexOf(':') + 1),
    categories: file.extmetadata?.Categories.value ?? '',
    isListed: badfile === true,
  }));
}

/** Each line of the list links to a file, and then to the articles that may show it. */
export async function readListedPictures(text: string, clock: Clock): Promise<string[]> {
  const list = readJson(wikitextSchema, text).pages[0]?.revisions[0]?.slots.main.content ?? '';

  const names = await inTurns(`\n${list}`.split('\n*').slice(1), clock, (line) =>
    Array.from(line.matchAll(/\[\[:?(?:File:|Image:)?([^\]|]+)/gi), ([, name = '']) =>
      name.replaceAll('_', ' ').trim(),
    ),
  );
  return names.flat();
}
