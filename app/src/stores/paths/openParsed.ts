import type { Article } from '@learning-feed/core/article/model';
import type { Card } from '@learning-feed/core/model/card';
import { nextTurn } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { ArticleStore } from '../articles/articleStore';
import { loadParser } from '../articles/loadParser';

export interface OpenNeeds {
  services: Pick<Services, 'clock'>;
  articles: ArticleStore;
}

/** Opens an article and parses it between frames. Null for one that the reader refuses. */
export async function openParsed(
  { services, articles }: OpenNeeds,
  card: Card,
  part: 'head' | 'whole',
  signal?: AbortSignal,
): Promise<Article | null> {
  const { html } = await articles.getState().open(card, signal);
  const { createArticleParser } = await loadParser();
  const parser = createArticleParser(html, card);

  for (;;) {
    const state = parser.step(services.clock.now);
    if (state.status === 'refused') return null;
    if (state.status === 'done' || (part === 'head' && state.article.blocks.length > 0)) {
      return state.article;
    }
    await nextTurn();
  }
}
