import { createArticleParser, type ParseState } from '@learning-feed/core/article/parse';
import type { Card } from '@learning-feed/core/model/card';
import type { Clock, Unsubscribe } from '../../../platform/services';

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
    if (status === 'done' || (isDue && article.blocks.length > FIRST_BLOCKS)) {
      reportedAt = clock.now();
      report(state);
    }
    if (status === 'parsing') timer = setTimeout(takeTurn, 0);
  }

  return () => clearTimeout(timer);
}
