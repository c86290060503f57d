import { partsOfId, type Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { isFault, type Ask } from '../../wikipedia/contentSource';
import type { ArticleNeeds } from './articleNeeds';
import type { Copies } from './copies';
import { orAfter } from './orAfter';
import type { Wanted } from './wanted';

/** If Wikipedia takes longer to say which page has a title, the copy that bears it opens. */
export const TITLE_WAIT_MS = 2000;

/** A title can pass to another page. Without an id, it means whichever page has it today. */
export interface ArticleName {
  lang: Language;
  title: string;
  id?: string;
}

/** The card that a name leads to, after redirects. */
export async function findCard(
  { wikipedia, device }: ArticleNeeds,
  { copies, wanted }: { copies: Copies; wanted: Wanted },
  { lang, title, id }: ArticleName,
  ask: Ask,
): Promise<Card> {
  const heldCard = (ofId: string): Card | undefined =>
    wanted.cardOf(ofId) ?? copies.get(ofId)?.card;

  async function byId(ownId: string): Promise<Card> {
    const titled = await wikipedia.summary(lang, title, ask);
    if (titled.id === ownId) return titled;

    try {
      const current = await wikipedia.titleOf(lang, partsOfId(ownId).pageId, ask);
      return await wikipedia.summary(lang, current, ask);
    } catch (error) {
      if (isFault(error, 'missing')) return titled;
      throw error;
    }
  }

  if (id !== undefined) return heldCard(id) ?? byId(id);

  const stored = copies.named(lang, title)?.card;
  if (!stored) return wikipedia.summary(lang, title, ask);
  if (device.getState().online === false) return stored;

  const today = await orAfter(TITLE_WAIT_MS, wikipedia.summary(lang, title, ask), stored);
  return today.id === stored.id ? stored : today;
}
