import { SEED_TITLES } from '@learning-feed/core/feed/seeds';
import type { Candidate } from '@learning-feed/core/model/card';
import { byCategory, type Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { shuffled, type Random } from '@learning-feed/core/model/random';
import type { Topic } from '@learning-feed/core/model/topic';
import { opensLikeStub } from '@learning-feed/core/text/fit';
import { DRAWS, LOOSEST, type Ask, type ContentSource } from '../../../wikipedia/contentSource';

/** Sources of one route fail together. */
export type Route = 'topic' | 'titles' | 'similar' | 'random';

/** Somewhere to get cards from. Every source gives up, so no reply can keep the feed asking. */
export interface Source {
  route: Route;
  isSpent(): boolean;
  fetch(ask: Ask): Promise<Candidate[]>;
  /** Tells how many articles the last request brought, and how many of them were fit and new. */
  note(returned: number, fresh: number): void;
  /** Drops a filter, in case that is what Wikipedia refused. */
  loosen?(): void;
}

export interface Sources {
  topic(topic: Topic): Source;
  /** What is left to try for a category, the best first. */
  ladder(category: Category, topics: readonly Topic[], isStarving: boolean): Source[];
}

const FULL_REPLY = 20;
/** A reply this short holds all that its search matches, even if a few pages were unreadable. */
const SHORT_REPLY = 15;
const TOO_FEW = 5;
/** Once so many topics have proved thin, filtering the others would only waste requests. */
const THIN_EDITION = 3;
/** How many replies in a row may bring nothing new. */
const PATIENCE = { topic: 2, similar: 2, random: 12 };

export function createSources(wikipedia: ContentSource, lang: Language, random: Random): Sources {
  const searches: Partial<Record<Topic, Source>> = {};
  /** Topics that proved to have only a handful of articles, and how many. */
  const thin = new Map<Topic, number>();
  let strictest = 0;

  /** An edition this small has little more to find, so its last sources give up at once. */
  const isTiny = (): boolean => [...thin.values()].filter(Boolean).length >= THIN_EDITION;

  function topicSearch(topic: Topic): Source {
    const draws = shuffled([...Array(DRAWS).keys()], random);
    let asked = 0;
    let looseness = 0;
    let blanks = 0;
    let spent = false;

    return {
      route: 'topic',
      isSpent: () => spent,
      fetch(ask) {
        looseness = thin.has(topic) ? LOOSEST : Math.max(looseness, strictest);
        const draw = draws[asked++ % DRAWS] ?? 0;
        return wikipedia.byTopic(lang, { topic, looseness, draw }, ask);
      },
      note(returned, fresh) {
        const isWhole = returned <= SHORT_REPLY;
        if (isWhole && (returned > 0 || looseness === LOOSEST)) thin.set(topic, returned);
        if (thin.size >= THIN_EDITION) strictest = LOOSEST;

        if (looseness === LOOSEST) {
          blanks = fresh > 0 ? 0 : blanks + 1;
          spent = isWhole || blanks >= PATIENCE.topic;
        } else if (fresh < TOO_FEW) {
          looseness += 1;
        }
      },
      loosen() {
        strictest = Math.min(LOOSEST, looseness + 1);
      },
    };
  }

  function untilBlank(route: 'similar' | 'random', fetch: Source['fetch']): Source {
    let blanks = 0;

    return {
      route,
      fetch,
      isSpent: () => blanks >= (isTiny() ? 1 : PATIENCE[route]),
      note(_returned, fresh) {
        blanks = fresh > 0 ? 0 : blanks + 1;
      },
    };
  }

  const filedUnder =
    (category: Category) =>
    (candidates: Candidate[]): Candidate[] =>
      candidates.map((candidate) => ({ ...candidate, card: { ...candidate.card, category } }));

  const seeds = byCategory((category): Source => {
    let spent = false;

    return {
      route: 'titles',
      isSpent: () => spent,
      fetch: (ask) =>
        wikipedia.byTitles(lang, SEED_TITLES[lang][category], ask).then(filedUnder(category)),
      note() {
        spent = true;
      },
    };
  });

  const likeSeeds = byCategory((category) => {
    const titles = shuffled(SEED_TITLES[lang][category], random);
    let asked = 0;

    return untilBlank('similar', (ask) => {
      const title = titles[asked++ % titles.length] ?? '';
      return wikipedia.similar(lang, title, FULL_REPLY, ask).then(filedUnder(category));
    });
  });

  const anyPage = untilBlank('random', async (ask) => {
    const candidate = await wikipedia.random(lang, ask);
    return opensLikeStub(candidate.card) ? [] : [candidate];
  });

  const topic = (name: Topic): Source => (searches[name] ??= topicSearch(name));

  return {
    topic,
    ladder(category, topics, isStarving) {
      const ladder = [...topics.map(topic), seeds[category]];
      // Around a small category, what is like its seeds mostly belongs to other categories.
      if (isStarving || !topics.some((name) => thin.get(name))) ladder.push(likeSeeds[category]);
      if (isStarving) ladder.push(anyPage);
      return ladder.filter((source) => !source.isSpent());
    },
  };
}
