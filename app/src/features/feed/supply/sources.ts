import { SEED_TITLES } from '@learning-feed/core/feed/seeds';
import type { Candidate } from '@learning-feed/core/model/card';
import { byCategory, type Category } from '@learning-feed/core/model/category';
import type { Language } from '@learning-feed/core/model/language';
import { shuffled, type Random } from '@learning-feed/core/model/random';
import { categoryOfTopic, type Topic } from '@learning-feed/core/model/topic';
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
  /** What stands in for a category's topic searches, in order. */
  seeds: Record<Category, Source[]>;
  random: Source;
}

const TOO_FEW = 5;
/** A reply this much shorter than the twenty asked for holds all that the search matches. */
const SHORT_REPLY = 16;

function giveUpAfter(blanks: number, route: Route, fetch: Source['fetch']): Source {
  let inARow = 0;

  return {
    route,
    fetch,
    isSpent: () => inARow >= blanks,
    note(_, fresh) {
      inARow = fresh > 0 ? 0 : inARow + 1;
    },
  };
}

export function createSources(wikipedia: ContentSource, lang: Language, random: Random): Sources {
  const topics: Partial<Record<Topic, Source>> = {};
  // Where one topic has only a handful of articles, filtering its neighbours would waste requests.
  const small = new Set<Category>();

  function topicSearch(topic: Topic): Source {
    const category = categoryOfTopic(topic);
    const draws = shuffled([...Array(DRAWS).keys()], random);
    let asked = 0;
    let looseness = 0;
    let blanks = 0;
    let spent = false;

    return {
      route: 'topic',
      isSpent: () => spent,
      fetch(ask) {
        if (small.has(category)) looseness = LOOSEST;
        return wikipedia.byTopic(
          lang,
          { topic, looseness, draw: draws[asked++ % DRAWS] ?? 0 },
          ask,
        );
      },
      note(returned, fresh) {
        const isWhole = returned < SHORT_REPLY;
        if (isWhole && returned > 0) small.add(category);

        if (looseness === LOOSEST) {
          blanks = fresh > 0 ? 0 : blanks + 1;
          spent = isWhole || blanks >= 2;
        } else if (fresh < TOO_FEW) {
          looseness += 1;
        }
      },
      loosen() {
        looseness = Math.min(LOOSEST, looseness + 1);
      },
    };
  }

  function seedSources(category: Category): Source[] {
    const titles = SEED_TITLES[lang][category];
    const seeds = shuffled(titles, random);
    let asked = 0;
    let loaded = false;

    const filed = (candidates: Candidate[]): Candidate[] =>
      candidates.map((candidate) => ({ ...candidate, card: { ...candidate.card, category } }));

    return [
      {
        route: 'titles',
        isSpent: () => loaded,
        fetch: (ask) => wikipedia.byTitles(lang, titles, ask).then(filed),
        note() {
          loaded = true;
        },
      },
      giveUpAfter(2, 'similar', (ask) =>
        wikipedia.similar(lang, seeds[asked++ % seeds.length] ?? '', 20, ask).then(filed),
      ),
    ];
  }

  return {
    topic: (topic) => (topics[topic] ??= topicSearch(topic)),
    seeds: byCategory(seedSources),
    random: giveUpAfter(5, 'random', async (ask) => [await wikipedia.random(lang, ask)]),
  };
}
