import { LANGUAGES } from '@learning-feed/core/model/language';
import { isFit } from '@learning-feed/core/text/fit';
import { leadAndHook } from '@learning-feed/core/text/hook';
import { CARD, visit } from '../test/visitor';
import { endlessContent } from './endlessContent';

describe.each(LANGUAGES)('endless content in %s', (lang) => {
  const draw = (count, seed = 1) => endlessContent(seed).freshPages!(lang, [], count);

  test('a seed always gives the same pages, and another seed gives others', () => {
    const leads = (seed) => draw(30, seed).map((page) => page.lead);
    expect(leads(5)).toEqual(leads(5));
    expect(leads(5)).not.toEqual(leads(6));
  });

  test('no title comes twice, even after the plain names run out', () => {
    expect(new Set(draw(15_000).map((page) => page.title)).size).toBe(15_000);
  });

  test('the feed rejects the flawed pages, about 15%, and no others', () => {
    const pages = draw(600);
    const rejected = pages.filter(({ title, description, lead, bytes, disambiguation }) => {
      const card = { lang, title, description, ...leadAndHook(lead, lang, title) };
      return !isFit({ card, bytes, disambiguation });
    });

    const flawed = pages.filter((page) => !page.html('parsoid')!.includes('<h2'));
    expect(rejected.map((page) => page.title)).toEqual(flawed.map((page) => page.title));
    expect(rejected.length / pages.length).toBeCloseTo(0.15, 1);
  });

  test('a topic never runs dry, and what it gave can be found and read', async () => {
    const wiki = await visit({ content: endlessContent() });
    const params = { ...CARD, generator: 'search', gsrsort: 'random', gsrlimit: 20 };
    const pages = [];
    for (let request = 0; request < 10; request++) {
      const reply = await wiki.query(
        { ...params, gsrsearch: 'articletopic:sports textbytes:>12000' },
        lang,
      );
      pages.push(...reply.query.pages);
    }
    const { title } = pages.findLast((page) => page.extract.length > 200);
    const found = await wiki.ranked({ generator: 'prefixsearch', gpssearch: title }, lang);
    const html = await wiki.text(
      `/${lang}/api/rest_v1/page/mobile-html/${encodeURIComponent(title)}`,
    );
    const linked = await wiki.get(
      `/${lang}/api/rest_v1/page/summary/${/WikiLink" href="\.\/(.+?)"/.exec(html)![1]}`,
    );
    await wiki.close();

    expect(new Set(pages.map((page) => page.pageid)).size).toBe(200);
    expect(found[0]).toBe(title);
    expect(html).toMatch(/Culture\.Sports.*<figure.*mw-references/s);
    expect(html).not.toMatch(/[{}]\w|\*\*|\[\[/);
    expect(linked.status).toBe(200);
  });
});
