import type { Card } from '@learning-feed/core/model/card';
import { classify } from '@learning-feed/core/model/topic';
import { chooseSteps, type Chosen, type Wanted } from '@learning-feed/core/path/choose';
import { outlineOf } from '@learning-feed/core/path/outline';
import { FULL_REPLY, type ContentSource, type NamedCandidate } from '../../wikipedia/contentSource';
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
  const { wikipedia, articles, guardPictures } = needs;
  const { lang, title } = card;
  const wasAtHand = articles.getState().storedCard(lang, title) !== undefined;
  const article = await openParsed(needs, card, 'whole', signal);
  const outline = article && outlineOf(article.blocks, card);
  if (!outline) return null;

  const ask = { urgent: true, signal };
  const subject = card.category ? card : { ...card, ...classify(article.topics) };
  const titles = outline.map((link) => link.title).filter((one) => !wanted.passed.includes(one));
  const search = wikipedia.similar(lang, title, FULL_REPLY, ask);
  const asked: string[] = [];
  const linked: NamedCandidate[] = [];

  const chooseWithMoreLinks = async (): Promise<Chosen> => {
    const next = titles.slice(asked.length, asked.length + FULL_REPLY);
    const [found, related] = await Promise.all([
      next.length > 0 ? wikipedia.byTitles(lang, next, ask) : [],
      search.catch(() => []),
    ]);
    asked.push(...next);
    linked.push(...found);
    return chooseSteps({ subject, outline, asked, linked, related }, wanted);
  };

  let chosen = await chooseWithMoreLinks();
  // An article that cost no request leaves one to spare.
  if (wasAtHand && chosen.steps.length < wanted.count) chosen = await chooseWithMoreLinks();
  // A failed search matters only where the links alone fall short.
  if (chosen.steps.length < Math.max(1, wanted.atLeast)) await search;

  const guarded = await guardPictures([...chosen.steps, ...chosen.nearby], ask);
  return {
    subject,
    steps: chosen.steps.map(guarded),
    nearby: chosen.nearby.map(guarded),
    passed: chosen.passed,
  };
}
