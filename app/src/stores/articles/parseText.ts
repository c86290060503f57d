import type { Article } from '@learning-feed/core/article/model';
import { nextTurn } from '../../platform/inTurns';
import { later } from '../../platform/later';
import type { Clock } from '../../platform/services';
import type { ArticleText } from './copies';

const loadParser = later(() => import('@learning-feed/core/article/parse'));

export type ArticlePart = 'head' | 'whole';

/** Parses between frames. Null for an article that the parser refuses. */
export async function parseText(
  { card, html }: ArticleText,
  part: ArticlePart,
  clock: Clock,
  turnMs?: number,
): Promise<Article | null> {
  const { createArticleParser } = await loadParser();
  const parser = createArticleParser(html, card);

  for (;;) {
    const state = parser.step(clock.now, turnMs);
    if (state.status === 'refused') return null;

    const { status, article } = state;
    if (status === 'done' || (part === 'head' && article.blocks.length > 0)) return article;
    await nextTurn();
  }
}
