import { pageIdOf } from '@learning-feed/core/article/pageId';
import { parseArticle } from '@learning-feed/core/article/parse';
import { RULES } from '@learning-feed/core/language/languages';
import type { Card } from '@learning-feed/core/model/card';
import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { classify, FEED_TOPICS } from '@learning-feed/core/model/topic';
import { PICTURE_WIDTHS, pictureAt, thumbnailWidth } from '@learning-feed/core/picture/thumbnail';
import { isFit } from '@learning-feed/core/text/fit';
import type { WikipediaAddress } from '../../app/src/platform/services';
import type { ContentSource } from '../../app/src/wikipedia/contentSource';
import { isWikipediaImage } from '../../app/src/wikipedia/images';
import { feedAssumptions } from './feedAssumptions';
import { count, type Assumption, type Finding } from './finding';
import { guardAssumptions } from './guardAssumptions';
import { pathAssumptions } from './pathAssumptions';
import { searchAssumptions } from './searchAssumptions';

/** With fewer fit cards than this, a search is not worth its request. */
const ENOUGH = 5;

/** An English shortcut to a part of a policy, which outlasts any article's redirects. */
export const SECTION_REDIRECT = 'WP:UNDUE';

type IllustratedCard = Card & { imageUrl: string };

/** What the app takes for granted about one edition. The checks run in order, one request at a time. */
export function assumptions(
  wikipedia: ContentSource,
  address: WikipediaAddress,
  lang: Language,
): Assumption[] {
  const illustrated: IllustratedCard[] = [];

  /** The article that the later checks ask about. */
  function subject(): IllustratedCard {
    if (!illustrated[0]) throw new Error('topic search gave no card with a picture');
    return illustrated[0];
  }

  async function topicYield(category: Category): Promise<Finding> {
    const [topic] = FEED_TOPICS[category];
    const fit = (await wikipedia.byTopic(lang, { topic, kind: 'ranked', offset: 0 })).filter(isFit);
    for (const { card } of fit) {
      if (card.imageUrl) illustrated.push({ ...card, imageUrl: card.imageUrl });
    }
    return count(fit, ENOUGH, `fit cards of ${topic}`);
  }

  async function loads(url: string | null): Promise<Finding> {
    if (!url) return { holds: false, seen: 'no picture' };
    if (!isWikipediaImage(url, address)) return { holds: false, seen: `unknown host: ${url}` };

    const response = await fetch(url, {
      headers: address.headers,
      signal: AbortSignal.timeout(10_000),
    });
    return {
      holds: response.ok,
      seen: `HTTP ${response.status}, ${(await response.arrayBuffer()).byteLength} bytes`,
    };
  }

  async function credit(): Promise<Finding> {
    const { author, licence } = await wikipedia.credit(lang, subject().imageUrl);
    return { holds: licence !== null, seen: `${author}, ${licence}` };
  }

  async function article(): Promise<Finding> {
    const html = await wikipedia.articleHtml(lang, subject().title);
    const parsed = parseArticle(html, { lang, title: subject().title });
    if (!html.includes('id="pcs"')) return { holds: false, seen: 'only Parsoid HTML' };
    return parsed.status === 'refused'
      ? { holds: false, seen: parsed.reason }
      : count(parsed.article.blocks, 10, 'blocks');
  }

  async function identity(): Promise<Finding> {
    const { pageId, title } = subject();
    const named = pageIdOf(await wikipedia.articleHtml(lang, title));
    const current = await wikipedia.titleOf(lang, pageId);
    return { holds: named === pageId && current === title, seen: `page ${named} is ${current}` };
  }

  async function redirect(): Promise<Finding> {
    const anchor = await wikipedia.redirectAnchor(lang, SECTION_REDIRECT);
    return {
      holds: anchor !== null,
      seen: `${SECTION_REDIRECT} leads to ${anchor ?? 'no section'}`,
    };
  }

  async function category(): Promise<Finding> {
    const found = classify(await wikipedia.topics(lang, subject().pageId)).category;
    return { holds: found !== null, seen: String(found) };
  }

  return [
    ...CATEGORIES.map((name): Assumption => [
      `Ranked search fills ${name}`,
      () => topicYield(name),
    ]),
    [
      'Seed titles exist',
      async () =>
        count(
          (await wikipedia.byTitles(lang, RULES[lang].sources.seeds.science)).filter(isFit),
          15,
          'fit cards',
        ),
    ],
    [
      'A random summary comes',
      async () => ({ holds: true, seen: (await wikipedia.random(lang)).card.title }),
    ],
    ["A card's picture loads", () => loads(subject().imageUrl)],
    ["A row's thumbnail loads", () => loads(pictureAt(subject(), PICTURE_WIDTHS.row))],
    [
      'A picture that came as its original loads as a thumbnail',
      () => {
        const small = illustrated.find(({ imageUrl }) => thumbnailWidth(imageUrl) === null);
        return loads(pictureAt(small ?? subject(), PICTURE_WIDTHS.card));
      },
    ],
    [
      "A summary's picture loads",
      async () => loads((await wikipedia.summary(lang, subject().title)).imageUrl),
    ],
    ['A picture has a licence', credit],
    ['mobile-html gives a readable article', article],
    ['An article names its page id, and the id its title', identity],
    ...(lang === 'en' ? [['A redirect names its section', redirect] satisfies Assumption] : []),
    ['An article has a category', category],
    [
      'Related articles come',
      async () => count(await wikipedia.similar(lang, subject().title, 5), 5, 'cards'),
    ],
    ...searchAssumptions(wikipedia, lang, subject),
    ...feedAssumptions(wikipedia, lang),
    ...guardAssumptions(wikipedia, lang, subject),
    ...pathAssumptions(wikipedia, lang),
  ];
}
