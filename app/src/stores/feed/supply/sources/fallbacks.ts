import { isShortage } from '@learning-feed/core/feed/wants';
import { RULES } from '@learning-feed/core/language/languages';
import { byCategory } from '@learning-feed/core/model/category';
import { shuffled } from '@learning-feed/core/model/random';
import { opensLikeStub } from '@learning-feed/core/text/fit';
import { FULL_REPLY } from '../../../../wikipedia/contentSource';
import { filedUnder, hasCategory } from '../intake';
import { createTries, type CardSource, type SourceNeeds } from './source';

/** A random page is a stub more often than not. */
const RANDOM_TRIES = 12;

/** The well-known articles that the app knows by name. They need no search at all. */
export function seedTitles({ lang, wikipedia, intake }: SourceNeeds): CardSource {
  const tries = createTries();

  return (want) => {
    if (!isShortage(want) || !tries.areLeft(want.category)) return null;

    return async (ask) => {
      const found = await wikipedia.byTitles(lang, RULES[lang].sources.seeds[want.category], ask);
      const filed = found.map((item) => ({ ...filedUnder(want.category, item), fame: 1 }));
      tries.note(want.category, await intake.admit(filed, ask), true);
    };
  };
}

/** Articles like those, for when search by topic does not work. */
export function likeSeeds({ lang, wikipedia, intake, services }: SourceNeeds): CardSource {
  const seeds = byCategory((of) => shuffled(RULES[lang].sources.seeds[of], services.random));
  const tries = createTries();

  return (want) => {
    if (!isShortage(want) || !tries.areLeft(want.category)) return null;
    const { category } = want;

    return async (ask) => {
      const similar = await wikipedia.similar(lang, seeds[category][0] ?? '', FULL_REPLY, ask);
      const found = await intake.categorise(similar, ask);
      // Where Wikipedia knows no page's topic, the seed's category is all that there is to go by.
      const filed = found.some(hasCategory)
        ? found.filter(({ card }) => card.category === category)
        : found.map((item) => filedUnder(category, item));

      const gained = await intake.admit(filed, ask);
      seeds[category].shift();
      tries.note(category, gained, seeds[category].length === 0);
    };
  };
}

export function randomPage({ lang, wikipedia, intake }: SourceNeeds): CardSource {
  const tries = createTries(RANDOM_TRIES);

  return ({ kind }) => {
    if (kind !== 'any' || !tries.areLeft(kind)) return null;

    return async (ask) => {
      const page = await wikipedia.random(lang, ask);
      tries.note(kind, opensLikeStub(page.card) ? 0 : await intake.admit([page], ask));
    };
  };
}
