import { factOf } from '@learning-feed/core/fact/fact';
import { byCategory } from '@learning-feed/core/model/category';
import { LANGUAGES } from '@learning-feed/core/model/language';
import { categoryOfTopic, TOPICS } from '@learning-feed/core/model/topic';
import { isFit } from '@learning-feed/core/text/fit';
import { systemClock } from '../../app/src/platform/systemClock';
import { readCandidates } from '../../app/src/wikipedia/actionReplies';
import { titlesPath } from '../../app/src/wikipedia/requests';
import { sampleContent } from '../wikipedia/sample/sampleContent';
import { notoIcons } from '../wikipedia/sample/scene';
import { visit, type Visit } from '../wikipedia/test/visitor';
import { normalTitle } from '../wikipedia/titles';
import { SUBJECTS } from '.';

const partsOf = (article) => article.sections.flatMap((section) => section.parts);

let wiki: Visit;
beforeAll(async () => {
  wiki = await visit({ content: sampleContent() });
});
afterAll(() => wiki.close());

test('each category has 17 subjects, each topic has one, and most have a picture', () => {
  const count = (category) =>
    SUBJECTS.filter(({ topic }) => categoryOfTopic(topic) === category).length;

  expect(byCategory(count)).toEqual(byCategory(() => 17));
  expect(new Set(SUBJECTS.map(({ topic }) => topic))).toEqual(new Set(TOPICS));
  expect(SUBJECTS.filter(({ picture }) => picture).length).toBeGreaterThan(0.8 * SUBJECTS.length);
});

test('every picture has one to three icons, all from the Noto set', async () => {
  const set = await notoIcons();
  const pictures = SUBJECTS.flatMap(({ picture, en, tr }) => [
    picture,
    ...[en, tr].flatMap(partsOf).map((part) => part.figure),
  ]).filter(Boolean);

  expect(pictures.filter(({ icons }) => icons.length < 1 || icons.length > 3)).toEqual([]);
  expect(pictures.flatMap(({ icons }) => icons).filter((name) => !set[name])).toEqual([]);
});

describe.each(LANGUAGES)('in %s', (lang) => {
  const articles = SUBJECTS.map((subject) => subject[lang]);
  const titles = articles
    .flatMap(({ title, redirects = [] }) => [title, ...redirects])
    .map((title) => normalTitle(title, lang));

  test('no title or redirect is used twice', () => {
    expect(titles.filter((title, index) => titles.indexOf(title) !== index)).toEqual([]);
  });

  test('every link leads to an article of the sample', () => {
    const links = [...JSON.stringify(articles).matchAll(/\[\[([^"\]|]+)/g)].map(
      ([, target]) => target!,
    );

    expect(links.length).toBeGreaterThan(articles.length / 2);
    expect(links.filter((target) => !titles.includes(normalTitle(target, lang)))).toEqual([]);
  });

  test('some articles have an infobox, a table, a figure and a formula', () => {
    const has = (article, kind) => partsOf(article).some((part) => part[kind]);
    const long = articles.filter(
      (article) =>
        article.facts && ['table', 'figure', 'formula'].every((kind) => has(article, kind)),
    );
    expect(long.length).toBeGreaterThanOrEqual(3);
  });

  test('every article is fit for the feed, and over a third have a fact', async () => {
    const cards = [];
    for (const { title } of articles) {
      const reply = await wiki.text(`/${lang}${titlesPath([title])}`);
      const candidates = await readCandidates(lang, reply, systemClock);
      cards.push(...candidates.filter(isFit).map(({ card }) => card));
    }

    expect(cards.map(({ title }) => title)).toEqual(articles.map(({ title }) => title));
    expect(cards.filter(factOf).length).toBeGreaterThan(articles.length / 3);
  });

  test('every article ends by saying what wrote it, and shows no marks', () => {
    for (const page of wiki.pages(lang)) {
      const text = page.html('mobile-html')!.replace(/<[^>]+>/g, '');
      expect(text).toMatch(/(not Wikipedia’s text|Vikipedi’ye ait değildir)\.$/);
      expect(text).not.toMatch(/\*|\[\[|\]\]/);
    }
  });

  test('a day has a featured article, and events that name their year', async () => {
    const { tfa, onthisday } = await wiki.json(`/${lang}/api/rest_v1/feed/featured/2027/03/14`);

    expect((await wiki.get(tfa.thumbnail.source)).headers.get('content-type')).toBe('image/jpeg');
    expect(onthisday[0].text).toContain(String(onthisday[0].year));
  });
});
