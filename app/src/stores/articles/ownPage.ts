import { pageIdOf } from '@learning-feed/core/article/pageId';
import type { Card } from '@learning-feed/core/model/card';
import { ContentError, isFault, type Ask, type ContentSource } from '../../wikipedia/contentSource';

function nullIfMissing(error: unknown): null {
  if (isFault(error, 'missing')) return null;
  throw error;
}

/**
 * A card's own page, and its title of today. Wikipedia serves HTML only by title, and a title can
 * pass to another page. `held` is the HTML that this is to replace.
 */
export async function fetchOwnPage(
  wikipedia: ContentSource,
  { lang, title, pageId }: Card,
  held: string | undefined,
  ask: Ask,
): Promise<{ title: string; html: string }> {
  const html = await wikipedia.articleHtml(lang, title, ask).catch(nullIfMissing);
  const found = pageIdOf(html ?? '');
  const isLikeHeld = held === undefined || pageIdOf(held) === found;
  if (html && (found === pageId || (found === null && isLikeHeld))) return { title, html };

  const current = await wikipedia.titleOf(lang, pageId, ask);
  if (current !== title) {
    const moved = await wikipedia.articleHtml(lang, current, ask);
    if ((pageIdOf(moved) ?? pageId) === pageId) return { title: current, html: moved };
  } else if (html && (found === null || isLikeHeld)) {
    // The title is still this page's, and no copy of another page is at stake.
    return { title, html };
  }
  throw new ContentError('missing', 'the title leads to another page');
}
