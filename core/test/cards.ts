import { sourceUrlOf, type Card } from '../src/model/card';

export function makeCard(pageId: number, overrides: Partial<Card> = {}): Card {
  const { lang = 'en', title = `Subject ${pageId}` } = overrides;
  const hook = `${title} is a small thing that is well worth knowing about.`;

  return {
    id: `${lang}:${pageId}`,
    lang,
    pageId,
    title,
    hook,
    description: null,
    lead: `${hook} It has a second sentence.`,
    imageUrl: null,
    imageSize: null,
    sourceUrl: sourceUrlOf(lang, title),
    category: 'science',
    topic: 'physics',
    ...overrides,
  };
}
