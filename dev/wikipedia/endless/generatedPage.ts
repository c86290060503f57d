import type { Language } from '@learning-feed/core/model/language';
import { shuffled, type Random } from '@learning-feed/core/model/random';
import type { Topic } from '@learning-feed/core/model/topic';
import { seededRandom } from '../../../core/test/random';
import type { WikiPage } from '../content';
import type { Article } from '../html/article';
import { plainTextOf } from '../html/marked';
import { writtenPage } from '../html/writtenPage';
import { itemAt, pick } from '../seeded';
import { normalTitle } from '../titles';
import { FLAWS } from './flaws';
import { KINDS } from './kinds';
import { landscapeFile } from './landscapes';
import { PHRASES } from './phrases';

const UNFIT_SHARE = 0.15;
const PICTURED_SHARE = 0.85;
const NON_FREE_SHARE = 0.05;

// The three lengths share no factor, so the first 31 × 23 × 19 serials all get different names.
const STARTS =
  'Al Bel Cor Dar El Fen Gal Hal Il Jor Kel Lum Mar Nor Ol Pel Quen Ros Sel Tal Ul Vel Wen Yar Zel Bren Cal Dor Fal Gren Tor'.split(
    ' ',
  );
const MIDDLES = 'ba de di do fa ga ka ke la li lo ma me mi na ne no ra ri ta te va vi'.split(' ');
const ENDS = 'n ra lis mon dor na ria vik sen th la ros nd ver mir sa ton rk lia'.split(' ');
const NAMES = STARTS.length * MIDDLES.length * ENDS.length;

interface Order {
  lang: Language;
  seed: number;
  /** The page's id, which also gives it its name. */
  serial: number;
  topic: Topic;
  /** A page that is given a title is always fit. */
  title?: string;
  /** The titles that its text may link to. */
  links(): readonly string[];
}

type Fill = (phrase: string) => string;

function nameOf(serial: number): string {
  const name = itemAt(STARTS, serial) + itemAt(MIDDLES, serial) + itemAt(ENDS, serial);
  return serial < NAMES ? name : `${name}-${nameOf(Math.floor(serial / NAMES))}`;
}

function blanksOf({ lang, serial, topic, title }: Order, random: Random): Fill {
  const kind = pick(KINDS[topic], random);
  const [noun, meaning] = lang === 'en' ? kind : kind.slice(2);
  const year = 1500 + Math.floor(450 * random());
  const blanks: Record<string, string | number | undefined> = {
    serial,
    meaning,
    year,
    name: nameOf(serial),
    title: title ?? `${nameOf(serial)} ${noun}`,
    country: pick(PHRASES[lang].countries, random),
    laterYear: year + 10 + Math.floor(60 * random()),
    count: 12 + Math.floor(400 * random()),
  };
  return (phrase) =>
    phrase.replace(/\{(\w+)\}/g, (blank, name: string) => String(blanks[name] ?? blank));
}

function articleOf({ lang, seed, serial, links }: Order, lead: string, fill: Fill): Article {
  const phrases = PHRASES[lang];
  const random = seededRandom(`body ${seed} ${lang} ${serial}`);
  const targets = links().filter((title) => title !== fill('{title}'));
  const write: Fill = (phrase) =>
    fill(phrase).replaceAll('{link}', () => `[[${pick(targets, random)}]]`);
  const paragraph = (): string => write(shuffled(phrases.sentences, random).slice(0, 4).join(' '));

  return {
    lead,
    facts: phrases.facts.map(([label, value]) => [label, write(value)]),
    sections: phrases.headings.map((heading, index) => {
      const figure = {
        figure: landscapeFile(fill(`{name}_${index}.jpg`)),
        caption: write(phrases.caption),
      };
      const figures = index % 3 === 1 ? [figure] : [];
      const main = { note: write(phrases.mainArticle) };
      return { heading, parts: [main, `${paragraph()}[^${index + 1}]`, ...figures, paragraph()] };
    }),
    references: phrases.headings.map((_, index) => `${write(phrases.reference)} ${index + 1}.`),
    origin: phrases.origin,
  };
}

export function generatedPage(order: Order): WikiPage {
  const { lang, seed, serial, topic } = order;
  const phrases = PHRASES[lang];
  const random = seededRandom(`page ${seed} ${lang} ${serial}`);
  const fill = blanksOf(order, random);
  const fileName = fill(random() < NON_FREE_SHARE ? '{name}_poster.jpg' : '{name}.jpg');
  const common = {
    id: serial,
    topics: [topic],
    picture: random() < PICTURED_SHARE ? landscapeFile(fileName) : null,
  };

  if (order.title === undefined && random() < UNFIT_SHARE) {
    const {
      [lang]: [title, description, lead],
      bytes,
      disambiguation,
    } = pick(Object.values(FLAWS), random);
    const wording = { title: fill(title), description: fill(description), lead: fill(lead) };
    return writtenPage(lang, { ...common, ...wording, bytes, disambiguation });
  }

  const lead = fill(
    [phrases.openings, ...phrases.details].map((group) => pick(group, random)).join(' '),
  );
  const facts = {
    ...common,
    title: fill('{title}'),
    redirects: order.title === undefined ? [fill('{name}')] : [],
    description: normalTitle(fill(phrases.description), lang),
    lead: plainTextOf(lead),
    bytes: 15_000 + Math.floor(100_000 * random()),
  };
  return writtenPage(lang, facts, () => articleOf(order, lead, fill));
}
