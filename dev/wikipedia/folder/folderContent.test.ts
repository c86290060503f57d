import sharp from 'sharp';
import { jsonLines, recordedFolder } from '../test/recordedFolder';
import { CARD, visit, type Visit } from '../test/visitor';
import { isKnownTopic } from '../topics';
import { folderContent } from './folderContent';
import { guessTopics } from './guessTopics';
import { TOPIC_CLUES } from './topicClues';

const PARSOID = `<html><head><meta property="mw:pageId" content="42"/>
  <link rel="dc:isVersionOf" href="//en.wikipedia.org/wiki/Salt_%26_Light/II"/></head><body>
  <div class="shortdescription" style="display:none">Jazz album</div>
  <table><tr><td><p>Not the lead.</p></td></tr></table>
  <p><b>Salt &amp; Light</b> is an album.<sup class="mw-ref reference">[1]</sup></p>
  <h2>Cover</h2><p>Later text.</p>
  <img src="//upload.wikimedia.org/wikipedia/commons/thumb/a/ab/Sea.svg/220px-Sea.svg.png"/>
  <img src="https://wikimedia.org/api/rest_v1/media/math/render/svg/abc"/>
  <img src="https://maps.wikimedia.org/img/osm-intl,8,a,a,300x200.png?lang=en"/>
  <img src="//upload.wikimedia.org/score/8/5/85j/85j.png"/>
  <img src="//en.wikipedia.org/w/extensions/wikihiero/img/hiero_A1.png"/></body></html>`;

const DESKTOP = `<html><head><title>Ay - Vikipedi</title><script>{"wgArticleId":9}</script>
  <link rel="canonical" href="https://tr.wikipedia.org/wiki/Ay"/></head><body><p>Oturum aç</p>
  <div class="mw-parser-output"><p>Ay, Dünya'nın uydusudur.</p></div></body></html>`;

describe('a full folder', () => {
  let wiki: Visit;
  let skipped: string[];
  const card = async (titles, lang = 'en') =>
    (await wiki.query({ ...CARD, titles }, lang)).query.pages[0];

  beforeAll(async () => {
    const create = { width: 300, height: 200, channels: 3, background: 'teal' } as const;
    const content = await folderContent(
      recordedFolder({
        'leads/en.jsonl': `\uFEFF${jsonLines(
          { title: 'Wren', extract: 'The wren is a small bird.', description: null },
          { title: 'No extract' },
          { title: 'Wren', extract: 'A second copy.' },
          {
            title: 'Night Bus',
            extract: 'A film.',
            thumbnail: { source: '/wikipedia/en/a/ab/N.jpg' },
          },
        )}{"title": "Cut`,
        'articles/en-Salt_Light.parsoid.html': PARSOID,
        'articles/en-Bare_page.pcs-2018.html': '<p>No head.</p>',
        'articles/tr-Ay.desktop.html': DESKTOP,
        'articles/de-Mond.parsoid.html': '<p>Der Mond.</p>',
        'images/teal.png': await sharp({ create }).png().toBuffer(),
        'images/notes.txt': 'Not a picture.',
        'manifest.json': JSON.stringify([
          { file: 'x' },
          { file: 'images/teal.png', credit: 'The test', licence: 'CC BY 4.0' },
        ]),
      }),
    );
    skipped = content.skipped;
    wiki = await visit({ content });
  });
  afterAll(() => wiki.close());

  test('what cannot be read is named, and the rest is served once', () => {
    expect(skipped).toEqual(['images/notes.txt', 'leads/en.jsonl:2', 'leads/en.jsonl:5']);
    expect(wiki.pages('en').map((page) => page.title)).toEqual([
      'Bare page',
      'Salt & Light/II',
      'Wren',
      'Night Bus',
    ]);
  });

  test('a lead gets a topic and becomes its own article', async () => {
    expect(await wiki.search('articletopic:biology')).toEqual(['Wren']);
    expect(await wiki.text('/en/api/rest_v1/page/mobile-html/Wren')).toContain(
      '<p>The wren is a small bird.</p>',
    );
  });

  test('an article has the title, id and lead of its HTML, and only the route of its form', async () => {
    const status = async (path) => (await wiki.get(`/en/api/rest_v1/page/${path}`)).status;

    expect(await card('Salt & Light/II')).toMatchObject({
      pageid: 42,
      description: 'Jazz album',
      extract: 'Salt & Light is an album.',
    });
    expect(await status('mobile-html/Salt_%26_Light%2FII')).toBe(404);
    expect(await status('mobile-html/Bare_page')).toBe(200);
    expect(await status('html/Bare_page')).toBe(404);
  });

  test('every picture in an article loads from the stand-in', async () => {
    const html = await wiki.text('/en/api/rest_v1/page/html/Salt_%26_Light%2FII');
    const sources = [...html.matchAll(/src="(.+?)"/g)].map(([, source]) => source!);

    expect(sources.map((source) => source.startsWith(`${wiki.origin}/`))).toEqual(
      Array(5).fill(true),
    );
    for (const source of sources)
      expect((await wiki.get(source)).headers.get('content-type')).toMatch(/^image\//);
  });

  test('a whole page loses its skin', async () => {
    expect(await card('Ay', 'tr')).toMatchObject({
      pageid: 9,
      extract: "Ay, Dünya'nın uydusudur.",
    });
    expect(await wiki.text('/tr/api/rest_v1/page/html/Ay')).not.toContain('Oturum aç');
  });

  test('a picture is credited as the manifest has it', async () => {
    const titles = `File:${(await card('Bare page')).pageimage}`;
    const { query } = await wiki.query({ titles, prop: 'imageinfo', iiprop: 'extmetadata' });

    expect(query.pages[0].imageinfo[0].extmetadata).toMatchObject({
      Artist: { value: 'The test' },
      LicenseUrl: { value: 'https://creativecommons.org/licenses/by/4.0' },
    });
  });

  test('a picture that was recorded as non-free stays so', async () => {
    expect(await card('Night Bus')).not.toHaveProperty('thumbnail');
    expect((await wiki.json('/en/api/rest_v1/page/summary/Night_Bus')).thumbnail.source).toContain(
      '/wikipedia/en/',
    );
  });
});

test('a folder of nothing but one article still has a picture for it', async () => {
  const content = await folderContent(recordedFolder({ 'articles/tr-Ay.desktop.html': DESKTOP }));

  expect(content.pages('en')).toEqual([]);
  expect(content.pages('tr')).toMatchObject([{ title: 'Ay', picture: { free: true } }]);
});

test.each([
  ['en', 'A dwarf planet that was found with a telescope built for the navy.', ['space']],
  ['en', 'She (born 1950) is a chemist.', ['chemistry', 'biography']],
  ['tr', 'IRMAK, Karadeniz’e dökülen bir akarsudur.', ['geographical']],
  ['tr', 'Kendisi (d. 1990), eski futbolcudur.', ['sports', 'biography']],
  ['en', 'Nothing telling.', []],
] as const)('in %s, "%s" is about %j', (lang, lead, topics) => {
  expect(guessTopics(lang, { title: 'X', description: undefined, lead })).toEqual(topics);
});

test('clues point only to topics that Wikipedia has', () => {
  expect(Object.keys(TOPIC_CLUES).filter((topic) => !isKnownTopic(topic))).toEqual([]);
});
