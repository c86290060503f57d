import { classify, TOPICS } from '@learning-feed/core/model/topic';
import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { landscapeFile } from './endless/landscapes';
import { AGENT, noPages, visit, type Visit } from './test/visitor';
import { topicScores } from './topics';

const REST = '/en/api/rest_v1/page';
const SUMMARY = `${REST}/summary/On%2Foff`;
const BROWSER = { 'user-agent': 'Mozilla/5.0 (X11; Linux)' };

let wiki: Visit;
const status = async (path, init?) => (await wiki.get(path, init)).status;
const thumbnail = async () => (await wiki.json(SUMMARY)).thumbnail.source;

beforeEach(async () => {
  wiki = await visit({ content: noPages });
  wiki.addPage('en', {
    id: 7,
    title: 'On/off',
    redirects: ['Switch'],
    lead: 'On/off (also called a toggle) is a <switch>.\nIt clicks.',
    picture: landscapeFile('Switch.jpg'),
  });
});
afterEach(() => wiki.close());

describe('REST routes', () => {
  test('a summary follows redirects, drops asides and keeps the real address', async () => {
    expect(await wiki.json(`${REST}/summary/switch`)).toMatchObject({
      pageid: 7,
      extract: 'On/off is a <switch>.',
      content_urls: { mobile: { page: 'https://en.wikipedia.org/wiki/On/off' } },
    });
  });

  test.each([
    [`${REST}/summary/On/off`, 404],
    [`${REST}/summary/On%252Foff`, 404],
    [`${REST}/related/Switch`, 403],
    ['/tr/api/rest_v1/page/summary/Switch', 404],
  ])('%s gives %i', async (path, code) => {
    expect(await status(path)).toBe(code);
  });

  test('a random page costs two requests', async () => {
    expect((await wiki.json(`${REST}/random/summary`)).pageid).toBe(7);
    expect(wiki.requests).toMatchObject([{ kind: 'api', status: 303 }, { url: SUMMARY }]);
  });

  test.each([`${REST}/mobile-html/Switch`, `${REST}/html/Switch`, '/en/wiki/On/off'])(
    'text stays text in %s',
    async (path) => {
      expect(await wiki.text(path)).toContain('is a &lt;switch&gt;.</p><p>It clicks.</p>');
    },
  );

  test('a page can bring its own HTML, in one form only', async () => {
    const html = '<img src="//upload.wikimedia.org/wikipedia/commons/a/ab/A.png">';
    wiki.addPage('en', { title: 'Own', lead: '', html, form: 'parsoid' });

    expect(await status(`${REST}/mobile-html/Own`)).toBe(404);
    expect(await wiki.text(`${REST}/html/Own`)).toBe(
      `<img src="${wiki.origin}/wikipedia/commons/a/ab/A.png">`,
    );
  });

  test('the app reads each topic back from its label', () => {
    expect(TOPICS.map((topic) => classify(topicScores([topic])).topic)).toEqual(TOPICS);
  });
});

describe('pictures', () => {
  test('come only at the listed widths', async () => {
    const url = await thumbnail();
    const image = await (await wiki.get(url)).arrayBuffer();

    expect((await sharp(Buffer.from(image)).metadata()).width).toBe(330);
    expect(await status(url.replace('330px', '1080px'))).toBe(400);
  });

  test('follow the name by which the server was reached', async () => {
    const [reply] = await once(
      get(wiki.origin + SUMMARY, { headers: { ...AGENT, host: 'emulator.test:81' } }),
      'response',
    );
    expect(JSON.parse(await text(reply)).thumbnail.source).toMatch(
      /^http:\/\/emulator\.test:81\/wikipedia\//,
    );
  });
});

describe('who may ask', () => {
  test.each(['', 'okhttp/4.12.0'])('the agent "%s" is refused', async (agent) => {
    expect(await status(SUMMARY, { headers: { 'user-agent': agent } })).toBe(403);
  });

  test('an agent without a contact gets no pictures and ten requests a minute; a browser gets more', async () => {
    const headers = { 'user-agent': 'Nameless/1.0' };
    const statuses = [];
    for (let request = 0; request < 11; request++)
      statuses.push(await status(SUMMARY, { headers }));

    expect(statuses).toEqual([...Array(10).fill(200), 429]);
    expect(await status(await thumbnail(), { headers })).toBe(403);
    expect(await status(SUMMARY, { headers: BROWSER })).toBe(200);
  });

  test('the Action API allows other origins only with origin=*', async () => {
    const allowed = async (path) =>
      (await wiki.get(path)).headers.get('access-control-allow-origin');

    expect(await allowed(SUMMARY)).toBe('*');
    expect(await allowed(wiki.queryPath({ origin: '*' }))).toBe('*');
    expect(await allowed(wiki.queryPath({}))).toBeNull();
  });
});

describe('misbehaviour', () => {
  test('a limit names a wait that a page can read, and ends after its count', async () => {
    wiki.behave({ fault: 'limited', retryAfter: 30, times: 1 });
    const reply = await wiki.get(SUMMARY);

    expect(reply.status).toBe(429);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'retry-after': '30',
      'access-control-expose-headers': 'Retry-After',
    });
    expect(await status(SUMMARY)).toBe(200);
  });

  test('a busy search leaves other requests alone', async () => {
    wiki.behave({ fault: 'busy' });

    expect((await wiki.query({ generator: 'search', gsrsearch: 'a' })).error.code).toBe(
      'cirrussearch-too-busy-error',
    );
    expect((await wiki.query({ pageids: 7 })).query.pages).toHaveLength(1);
  });

  test('the first behaviour that matches wins, until the server is healed', async () => {
    wiki.behave({ fault: 'failing', match: /summary\/On\/off/ }, { fault: 'misshapen' });
    expect(await status(SUMMARY)).toBe(503);
    expect((await wiki.json(`${REST}/summary/Switch`)).pageid).toBe('seven');

    wiki.behave();
    expect((await wiki.json(SUMMARY)).pageid).toBe(7);
  });

  test.each(['cut', 'dropped'] as const)('a %s reply cannot be read', async (fault) => {
    wiki.behave({ fault });
    await expect(wiki.text(SUMMARY)).rejects.toMatchObject({ name: 'TypeError' });
  });

  test.each([{ fault: 'hanging' }, { delayMs: 60_000 }, { bitsPerSecond: 100 }] as const)(
    '%j holds a reply, but not the shutdown',
    async (behaviour) => {
      wiki.behave(behaviour);
      await expect(wiki.get(SUMMARY, { signal: AbortSignal.timeout(100) })).rejects.toMatchObject({
        name: 'TimeoutError',
      });
    },
  );
});
