import type { Article } from '@learning-feed/core/article/model';
import type { Card } from '@learning-feed/core/model/card';
import type { Services } from '../../platform/services';
import type { ArticleStore } from '../articles/articleStore';
import { parseText, type ArticlePart } from '../articles/parseText';

export interface OpenNeeds {
  services: Pick<Services, 'clock'>;
  articles: ArticleStore;
}

export async function openParsed(
  { services, articles }: OpenNeeds,
  card: Card,
  part: ArticlePart,
  signal?: AbortSignal,
): Promise<Article | null> {
  return parseText(await articles.getState().open(card, signal), part, services.clock);
}
