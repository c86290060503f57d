import type { Card } from '@learning-feed/core/model/card';
import { makeCard } from '../../core/test/cards';
import { fakeServices } from './fakeServices';
import { launchForTest } from './launch';
import { memoryFiles } from './memory';

export const MINUTE = 60_000;

export const pass = (ms = 5) => jest.advanceTimersByTimeAsync(ms);
export const cards = (count: number) =>
  Array.from({ length: count }, (_, index) => makeCard(index + 1));
export const savedRow = (card: Card) =>
  ({ kind: 'saved', id: card.id, stamp: 1, deleted: false, card, savedAt: card.pageId }) as const;

export const pictureUrl = (name: string, width: number) =>
  `https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/${name}/${width}px-${name}`;

/** A phone, and a Wikipedia on which "Subject 7" is page 7 unless `pages` says otherwise. */
export function offlinePhone() {
  const files = new Map<string, string | Uint8Array>();
  const site = {
    text: 'First edition',
    up: true,
    pages: {} as Record<string, { id: number; text: string }>,
    /** What the API says of a page id. */
    info: {} as Record<string, object>,
    statuses: {} as Record<string, number>,
    /** How long an article takes to arrive, a piece a second. */
    seconds: 0,
    asked: [] as string[],
  };

  const reply = (status: number, text: () => Promise<string>) => ({
    ok: status === 200,
    status,
    headers: new Headers(),
    text,
  });

  const services = fakeServices({
    files: memoryFiles(files),
    async fetch(url, { signal, onProgress }) {
      if (!site.up) throw new TypeError('Network request failed');

      const pageId = /pageids=(\d+)/.exec(url)?.[1];
      const query = { pages: [site.info[pageId ?? ''] ?? { missing: true }] };
      if (pageId) return reply(200, async () => JSON.stringify({ query }));

      const title = url.split('/').at(-1)!.replaceAll('_', ' ');
      const usual = { id: title.split(' ')[1], text: `${site.text} of ${title}` };
      const { id, text } = site.pages[title] ?? usual;
      site.asked.push(title);

      return reply(site.statuses[title] ?? 200, async () => {
        for (let second = 0; second < site.seconds; second++) {
          await new Promise((resolve) => setTimeout(resolve, 1000));
          if (signal.aborted) throw new TypeError('Aborted');
          onProgress();
        }
        return `<html><meta property="mw:pageId" content="${id}"><section>${text}</section></html>`;
      });
    },
  });

  function launch() {
    const app = launchForTest(services, { fresh: true });
    const articles = app.articles.getState();

    return {
      ...app,
      ...articles,
      toggleSaved: app.library.getState().toggleSaved,
      read: async (card: Card) => (await articles.open(card)).html,
      bulk: () => app.articles.getState().bulk,
    };
  }
  return { files, site, services, launch };
}
