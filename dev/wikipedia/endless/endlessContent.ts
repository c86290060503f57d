import { RULES } from '@learning-feed/core/language/languages';
import { CATEGORIES } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { FEED_TOPICS, TOPICS } from '@learning-feed/core/model/topic';
import type { Content, WikiPage } from '../content';
import { htmlOf } from '../html/marked';
import { itemAt } from '../seeded';
import { generatedPage } from './generatedPage';
import { landscapeFile } from './landscapes';

const FIRST_PAGES_A_TOPIC = 10;
/** As many as a month of the English archive has. */
const LINES_A_PAGE = 260;

const LINE = {
  en: (title: string) => `... that the **[[${title}]]** was once forgotten for a hundred years?`,
  tr: (title: string) => `"**[[${title}]]**, bir dönem yüz yıl boyunca unutulmuştur."`,
};

/**
 * Generated articles without end: every draw, ranked or random, brings new ones, about 15% of them unfit.
 * The same seed and the same requests give the same pages. The feed's seed titles exist too.
 */
export function endlessContent(seed = 1): Content {
  const serials = { en: 0, tr: 0 };

  function freshPages(
    lang: Language,
    topics: readonly string[],
    count: number,
    title?: string,
  ): WikiPage[] {
    const choices = TOPICS.filter((topic) => topics.length === 0 || topics.includes(topic));
    const links = (): string[] => Object.values(RULES[lang].sources.seeds).flat();

    return Array.from({ length: choices.length > 0 ? count : 0 }, () => {
      const serial = (serials[lang] += 1);
      return generatedPage({ lang, seed, serial, topic: itemAt(choices, serial), title, links });
    });
  }

  function pages(lang: Language): WikiPage[] {
    const seeds = CATEGORIES.flatMap((category) =>
      RULES[lang].sources.seeds[category].flatMap((title) =>
        freshPages(lang, FEED_TOPICS[category], 1, title),
      ),
    );
    return [...seeds, ...freshPages(lang, [], FIRST_PAGES_A_TOPIC * TOPICS.length)];
  }

  return {
    pages,
    freshPages,
    file: landscapeFile,
    lines: (lang, draw) =>
      draw(LINES_A_PAGE / 2).map(({ title }) => ({
        heading: '2020',
        html: htmlOf(LINE[lang](title)),
      })),
  };
}
