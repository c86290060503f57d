import { RULES } from '@learning-feed/core/language/languages';
import { byCategory, type Category } from '@learning-feed/core/model/category';
import { shuffled } from '@learning-feed/core/model/random';
import { opensLikeStub } from '@learning-feed/core/text/fit';
import { FULL_REPLY } from '../../../../wikipedia/contentSource';
import { filedUnder, hasCategory } from '../intake';
import { MOST_BLANKS, type CardSource, type SourceNeeds } from './source';

// These keep the feed going where search by topic does not.

/** A random page is a stub more often than not. */
const MOST_BLANK_PAGES = 12;

/** The well-known articles that the app knows by name. They need no search at all. */
export function seedTitles({ lang, wikipedia, intake }: SourceNeeds): CardSource {
  const fetched = new Set<Category>();

  return (want) => {
    if ((want.kind !== 'short' && want.kind !== 'any') || fetched.has(want.category)) return null;
    const { category } = want;

    return async (ask) => {
      const found = await wikipedia.byTitles(lang, RULES[lang].sources.seeds[category], ask);
      await intake.admit(
        found.map((item) => ({ ...filedUnder(category, item), fame: 1 })),
        ask,
      );
      fetched.add(category);
    };
  };
}

export function likeSeeds({ lang, wikipedia, intake, services }: SourceNeeds): CardSource {
  const searches = byCategory((category) => ({
    titles: shuffled(RULES[lang].sources.seeds[category], services.random),
    blanks: 0,
  }));

  return (want) => {
    if (want.kind !== 'short' && want.kind !== 'any') return null;
    const { category } = want;
    const search = searches[category];
    const [title] = search.titles;
    if (title === undefined || search.blanks >= MOST_BLANKS) return null;

    return async (ask) => {
      const found = await intake.categorise(
        await wikipedia.similar(lang, title, FULL_REPLY, ask),
        ask,
      );
      // Where Wikipedia knows no page's topic, the seed's category is all that there is to go by.
      const filed = found.some(hasCategory)
        ? found.filter(({ card }) => card.category === category)
        : found.map((item) => filedUnder(category, item));

      search.blanks = (await intake.admit(filed, ask)) > 0 ? 0 : search.blanks + 1;
      search.titles.shift();
    };
  };
}

export function randomPage({ lang, wikipedia, intake }: SourceNeeds): CardSource {
  let blanks = 0;

  return ({ kind }) => {
    if (kind !== 'any' || blanks >= MOST_BLANK_PAGES) return null;

    return async (ask) => {
      const page = await wikipedia.random(lang, ask);
      const gained = opensLikeStub(page.card) ? 0 : await intake.admit([page], ask);
      blanks = gained > 0 ? 0 : blanks + 1;
    };
  };
}
