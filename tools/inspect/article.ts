import { readFile } from 'node:fs/promises';
import { ARTICLE_LIMITS } from '@learning-feed/core/article/limits';
import type { Article } from '@learning-feed/core/article/model';
import { parseArticle, type ParseLimit } from '@learning-feed/core/article/parse';
import { articleText } from '@learning-feed/core/article/text';
import type { Card } from '@learning-feed/core/model/card';

const REFUSALS: Record<ParseLimit, string> = {
  'too-large': `is longer than ${ARTICLE_LIMITS.length.toLocaleString('en')} characters`,
  'too-deep': `nests elements more than ${ARTICLE_LIMITS.depth} deep`,
};

export function articleIn(file: string, html: string, page: Pick<Card, 'lang' | 'title'>): Article {
  const parsed = parseArticle(html, page);
  if (parsed.status !== 'refused') return parsed.article;

  const cause = REFUSALS[parsed.reason];
  throw new Error(`${file} ${cause}, so the reader offers its summary and the original page.`);
}

/** Prints all the text that the reader would show for an HTML file, collapsed parts included. */
export async function printArticle(file: string): Promise<void> {
  const html = await readFile(file, 'utf8');
  // The edition and the title decide only where links lead, and that is not printed.
  console.log(articleText(articleIn(file, html, { lang: 'en', title: '' })));
}
