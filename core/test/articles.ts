import type { Article, Block, Run } from '../src/article/model';
import { parseArticle } from '../src/article/parse';
import { articleText, plainText, textsOf } from '../src/article/text';

export const PAGE = { lang: 'en', title: 'Tide mill' } as const;

export const LEAD = 'A tide mill is a water mill that is driven by the rise and fall of the sea.';

export function articleOf(html: string): Article {
  const parsed = parseArticle(html, PAGE);
  if (parsed.status !== 'done') throw new Error(`The article is ${parsed.status}`);
  return parsed.article;
}

export const blocksOf = (html: string): readonly Block[] => articleOf(html).blocks;

export const runsOf = (html: string): Run[] => blocksOf(html).flatMap(textsOf).flat();

/** Each block as "kind: text", with bars between the texts of a block that has several. */
export function outlineOf(html: string): string[] {
  return blocksOf(html).map((block) => `${block.kind}: ${textsOf(block).map(plainText).join('|')}`);
}

export function image(width = 250, height = 200): string {
  const src = `//example.org/thumb/a/ab/Mill.jpg/${width}px-Mill.jpg`;
  return `<img src="${src}" width="${width}" height="${height}" data-file-width="4000">`;
}

/** What `inspect` prints. */
export const printed = (html: string): string => articleText(articleOf(html));
