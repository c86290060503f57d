import { RULES } from '@learning-feed/core/language/languages';
import { localDate } from '@learning-feed/core/model/calendar';
import type { Language } from '@learning-feed/core/model/language';
import { categoryOfTopic } from '@learning-feed/core/model/topic';
import { isFit } from '@learning-feed/core/text/fit';
import type { ContentSource, TopicSearch } from '../../app/src/wikipedia/contentSource';
import { count, type Assumption, type Finding } from './finding';

/** What the feed's sources take for granted. */
export function feedAssumptions(wikipedia: ContentSource, lang: Language): Assumption[] {
  const today = localDate(Date.now(), 0);
  const archives = RULES[lang].sources.archives();

  const fitIds = async (search: TopicSearch): Promise<number[]> =>
    (await wikipedia.byTopic(lang, search)).filter(isFit).map(({ card }) => card.pageId);

  async function goesDeeper(): Promise<Finding> {
    const first = await fitIds({ topic: 'space', kind: 'ranked', offset: 0 });
    const second = await fitIds({ topic: 'space', kind: 'ranked', offset: 20 });
    return count(
      second.filter((id) => !first.includes(id)),
      5,
      'new fit cards',
    );
  }

  async function twoTopics(): Promise<Finding> {
    const search = { kind: 'ranked', topic: 'mathematics', partner: 'space', offset: 0 } as const;
    const topics = new Set((await wikipedia.byTopic(lang, search)).map(({ card }) => card.topic));
    return count([...topics], 2, 'topics');
  }

  /** The two searches of one request tell these three topics' categories apart. */
  async function categories(): Promise<Finding> {
    const topics = ['sports', 'history', 'architecture'] as const;
    const ids: number[] = [];
    for (const topic of topics)
      ids.push(...(await fitIds({ topic, kind: 'ranked', offset: 0 })).slice(0, 15));

    const found = new Set((await wikipedia.categories(lang, ids)).values());
    return {
      holds: topics.every((topic) => found.has(categoryOfTopic(topic))),
      seen: [...found].join(', '),
    };
  }

  async function daily(): Promise<Finding> {
    const parts = Object.entries({ ...(await wikipedia.daily(lang, today)) });
    return {
      holds: parts.every(([, picks]) => picks.length > 0),
      seen: parts.map(([part, picks]) => `${picks.length} ${part}`).join(', '),
    };
  }

  return [
    ['Ranked search goes deeper', goesDeeper],
    ['One request tells two topics apart', twoTopics],
    [
      'A random draw fills a pool',
      async () => count(await fitIds({ topic: 'space', kind: 'best', draw: 0 }), 5, 'fit cards'),
    ],
    ['Search by page id tells categories', categories],
    ["Today's article, events and lines come", daily],
    [
      'Events come by their own route',
      async () => count(await wikipedia.onThisDay(lang, today), 1, 'events'),
    ],
    ...[...archives.slice(0, 1), ...archives.slice(-1)].map((archive): Assumption => [
      `${archive.titles[0]} has lines`,
      async () => count(await wikipedia.didYouKnow(lang, archive), 40, 'fit lines'),
    ]),
  ];
}
