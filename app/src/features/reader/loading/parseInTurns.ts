import { createArticleParser, type ParseState } from '@learning-feed/core/article/parse';
import type { Card } from '@learning-feed/core/model/card';
import { leadFirst, leadStart } from '@learning-feed/core/reading/leadFirst';
import type { Clock, Unsubscribe } from '../../../services';

/** Fewer would not fill the screen in place of the summary. */
const FIRST_BLOCKS = 8;
const REPORT_EVERY_MS = 500;

/** Parses between frames. Reports the opening as soon as there is one, and after that now and then. */
export function parseInTurns(
  html: string,
  page: Pick<Card, 'lang' | 'title'>,
  clock: Clock,
  report: (state: ParseState) => void,
): Unsubscribe {
  const parser = createArticleParser(html, page);
  let reportedAt = -Infinity;
  let timer = setTimeout(takeTurn, 0);

  function takeTurn(): void {
    const state = parser.step(clock.now);
    if (state.status === 'refused') return report(state);

    const { status, article } = state;
    const isDue = clock.now() - reportedAt >= REPORT_EVERY_MS;
    if (status === 'done' || (isDue && leadStart(article.blocks.slice(0, -FIRST_BLOCKS)) >= 0)) {
      reportedAt = clock.now();
      report({ status, article: { ...article, blocks: leadFirst(article.blocks) } });
    }
    if (status === 'parsing') timer = setTimeout(takeTurn, 0);
  }

  return () => clearTimeout(timer);
}
