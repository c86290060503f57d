import { readFile } from 'node:fs/promises';
import { LANGUAGES } from '@learning-feed/core/model/language';
import type { Subject } from '@learning-feed/core/path/generic';
import { outlineOf, plannedTitles } from '@learning-feed/core/path/outline';
import { decodeHTML } from 'entities';
import { articleIn } from './article';

/** The edition and title that a page gives for itself, in any of the forms that Wikipedia serves. */
function subjectOf(html: string): Subject {
  const code = /<(?:html|body)\b[^>]*\slang="(\w+)/.exec(html)?.[1];
  const title = /<(title|h1)\b[^>]*>(.*?)<\/\1>/s.exec(html)?.[2] ?? '';

  return {
    lang: LANGUAGES.find((lang) => lang === code) ?? 'en',
    title: decodeHTML(title)
      .replace(/<[^>]*>| [-–] [VW]ikipedia?$/g, '')
      .replaceAll('_', ' ')
      .trim(),
  };
}

/** Prints the path that an article's HTML alone would give, a title to a line. */
export async function printPath(file: string): Promise<void> {
  const html = await readFile(file, 'utf8');
  const subject = subjectOf(html);
  const outline = outlineOf(articleIn(file, html, subject).blocks, subject);

  if (outline) console.log(plannedTitles(subject, outline).filter(Boolean).join('\n'));
  else console.error(`${file} is too thin an article to make a path from.`);
}
