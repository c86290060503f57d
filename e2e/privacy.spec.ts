import { readFile } from 'node:fs/promises';
import type { Request } from '@playwright/test';
import { RULES } from '../core/src/language/languages';
import { PATH_RULES } from '../core/src/language/pathLanguages';
import { startDevServer } from '../server/dev/start';
import { driveApp } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { readCurrentCard } from './support/reader';
import { downloadBy, openSetting, saveAndSwipe } from './support/settings';

const TYPED = 'tide mill';
const TOPIC_SEARCH =
  /^articletopic:[a-z|-]+( (-articletopic:[a-z|-]+|-inproject:"[^"]+"|incategory:\S+|textbytes:>\d+|pageid:[\d|]+))*$/;
const BROWSER_HEADER = /^(accept|user-agent|referer|origin|sec-)/;

/** Parameters that say which fields are wanted, and in what form. */
const OF_FORM =
  /^(action|format|formatversion|origin|uselang|prop|generator|list|redirects|disableeditsection|s?maxage|(ex|pi|pp|ii|cd|rv|ll)[a-z]+|(g?sr|gps)(namespace|limit|sort|qiprofile|info|prop))$/;

test('an anonymous reader asks Wikipedia for content, and tells nobody anything else', async ({
  page,
  wiki,
}) => {
  const server = await startDevServer({ host: '127.0.0.1', port: 0, databaseUrl: ':memory:' });
  page.on('close', () => server.close());
  const requests: Request[] = [];
  const sockets: string[] = [];
  page.context().on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));

  const app = await driveApp(page, wiki, server.url);
  await page.clock.install();
  const editorsPicks = [/feed\/featured/, /action=parse/].map(async (route) =>
    (await page.waitForResponse(route)).text(),
  );
  await app.onboard();
  await page.clock.fastForward(5000);
  await app.swipe();
  const chosen = [await readCurrentCard(app)];
  for (let card = 0; card < 3; card++) chosen.push(await saveAndSwipe(app));
  await app.button('Share').click();
  await downloadBy(app, 'Share image');
  await app.button('Not interested').click();
  for (let card = 0; card < 30; card++) await app.swipe();

  await app.tab('Search').click();
  await Promise.all([page.waitForResponse(/search=tide/), page.getByRole('searchbox').fill(TYPED)]);
  for (const tab of ['Library', 'Progress', 'Settings']) await app.tab(tab).click();
  const backup = await readFile(await (await downloadBy(app, 'Export')).path(), 'utf8');
  await openSetting(app, 'Your taste');
  await expect(app.button(/^Unmute/)).toBeVisible();
  await page.clock.fastForward('05:00');
  await app.launch();
  await app.swipe();

  const seeds = [RULES.en.sources.seeds, PATH_RULES.en.subjects].flatMap(Object.values).flat();
  const openedIds = JSON.parse(backup).recent.map(({ card }) => `${card.pageId}`);
  const picked = (await Promise.all(editorsPicks)).join();
  const mayCarry: Record<string, (value: string) => boolean> = {
    gpssearch: (text) => text === TYPED,
    gsrsearch: (text) =>
      text === TYPED ||
      TOPIC_SEARCH.test(text) ||
      [...seeds, ...chosen].some((title) => text === `morelike:${title}`),
    titles: (titles) =>
      titles
        .split('|')
        .every(
          (title) =>
            /^(File|MediaWiki):/.test(title) || seeds.includes(title) || picked.includes(title),
        ),
    pageids: (id) => openedIds.includes(id),
    srsearch: (text) => TOPIC_SEARCH.test(text),
    gsroffset: (offset) => /^\d{0,2}0$/.test(offset),
    page: (title) => title.startsWith('Wikipedia:Did you know archive/'),
    requestid: (draw) => /^\d\d?$/.test(draw),
  };

  const outgoing = requests.filter(
    (request) => new URL(request.url()).origin !== process.env.APP_URL,
  );
  expect(outgoing.length).toBeGreaterThan(20);

  for (const request of outgoing) {
    const { href, origin, pathname, searchParams } = new URL(request.url());
    const [, article] = /\/page\/[\w-]+\/(.+)/.exec(pathname) ?? [];
    const unexplained = [...searchParams].filter(
      ([name, value]) => !OF_FORM.test(name) && !mayCarry[name]?.(value),
    );

    expect([request.method(), origin], href).toEqual(['GET', wiki.origin]);
    expect(unexplained, href).toEqual([]);
    expect(
      Object.keys(request.headers()).filter((name) => !BROWSER_HEADER.test(name)),
      href,
    ).toEqual([]);
    if (article) expect(chosen).toContain(decodeURIComponent(article).replaceAll('_', ' '));
  }
  expect([...sockets, ...app.complaints]).toEqual([]);
});
