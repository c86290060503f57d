import { makeCard } from '../../core/test/cards';

/** A `fetch` for screen tests: every search finds twenty new articles, and nothing else exists. */
export function searchReplies() {
  let lastId = 0;

  return async (url: string): Promise<Response> => {
    if (!url.includes('generator=search')) return new Response('{}', { status: 404 });

    const pages = Array.from({ length: 20 }, () => {
      const { pageId, title, lead } = makeCard(++lastId);
      return { pageid: pageId, ns: 0, title, extract: lead, length: 20_000 };
    });
    return new Response(JSON.stringify({ batchcomplete: true, query: { pages } }));
  };
}
