import { readFile } from 'node:fs/promises';
import { ARTICLE_LIMITS } from '@learning-feed/core/article/limits';
import { parseArticle, type ParseLimit } from '@learning-feed/core/article/parse';
import { articleText } from '@learning-feed/core/article/text';

const REFUSALS: Record<ParseLimit, string> = {
  'too-large': `is longer than ${ARTICLE_LIMITS.length.toLocaleString('en')} characters`,
  'too-deep': `nests elements more than ${ARTICLE_LIMITS.depth} deep`,
};

/** Prints all the text that the reader would show for an HTML file, collapsed parts included. */
export async function printArticle(file: string): Promise<void> {
  // The edition and the title decide only where links lead, and that is not printed.
  const parsed = parseArticle(await readFile(file, 'utf8'), { lang: 'en', title: '' });

  if (parsed.status === 'refused') {
    const cause = REFUSALS[parsed.reason];
    throw new Error(`${file} ${cause}, so the reader offers its summary and the original page.`);
  }
  console.log(articleText(parsed.article));
}
