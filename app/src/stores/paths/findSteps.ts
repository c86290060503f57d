import type { Card } from '@learning-feed/core/model/card';
import { classify } from '@learning-feed/core/model/topic';
import { chooseSteps, type Chosen, type Wanted } from '@learning-feed/core/path/choose';
import { outlineOf } from '@learning-feed/core/path/outline';
import { FULL_REPLY, type ContentSource } from '../../wikipedia/contentSource';
import type { PictureGuard } from '../../wikipedia/pictureGuard';
import { openParsed, type OpenNeeds } from './openParsed';

export interface FindNeeds extends OpenNeeds {
  wikipedia: ContentSource;
  guardPictures: PictureGuard;
}

/**
 * Takes four requests, each the same on every device: the article, its twenty most stressed links,
 * related articles, and what their pictures show. Null for an article that is too thin.
 */
export async function findSteps(
  needs: FindNeeds,
  card: Card,
  wanted: Wanted,
  signal: AbortSignal,
): Promise<(Chosen & { subject: Card }) | null> {
  const { wikipedia, guardPictures } = needs;
  const article = await openParsed(needs, card, 'whole', signal);
  const outline = article && outlineOf(article.blocks, card);
  if (!outline) return null;

  const ask = { urgent: true, signal };
  const asked = outline
    .map(({ title }) => title)
    .filter((title) => !wanted.passed.includes(title))
    .slice(0, FULL_REPLY);
  const search = wikipedia.similar(card.lang, card.title, FULL_REPLY, ask);
  const [linked, related] = await Promise.all([
    asked.length > 0 ? wikipedia.byTitles(card.lang, asked, ask) : [],
    search.catch(() => []),
  ]);

  const subject = card.category ? card : { ...card, ...classify(article.topics) };
  const chosen = chooseSteps({ subject, outline, asked, linked, related }, wanted);
  // A failed search matters only where the links alone fall short.
  if (chosen.steps.length < wanted.atLeast) await search;

  const guarded = await guardPictures([...chosen.steps, ...chosen.nearby], ask);
  return {
    subject,
    steps: chosen.steps.map(guarded),
    nearby: chosen.nearby.map(guarded),
    passed: chosen.passed,
  };
}
