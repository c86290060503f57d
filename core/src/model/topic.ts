import { CATEGORIES, type Category } from './category';

/** The `articletopic:` keywords that the feed searches by. */
export const FEED_TOPICS = {
  science: ['physics', 'chemistry', 'mathematics', 'space'],
  technology: ['technology', 'computing', 'engineering', 'software', 'transportation'],
  history: ['history', 'military-and-warfare'],
  art_culture: [
    'visual-arts',
    'architecture',
    'literature',
    'music',
    'performing-arts',
    'philosophy-and-religion',
    'food-and-drink',
  ],
  nature: ['biology', 'earth-and-environment', 'geographical'],
  sports: ['sports'],
} as const satisfies Record<Category, readonly string[]>;

export type Topic = (typeof FEED_TOPICS)[Category][number];

export const TOPICS: readonly Topic[] = CATEGORIES.flatMap((category) => FEED_TOPICS[category]);

/** Keywords that give an opened article its category, but that the feed never asks for. */
const LABEL_TOPICS: Partial<Record<Category, readonly string[]>> = {
  science: ['medicine-and-health', 'stem'],
  art_culture: [
    'books',
    'films',
    'television',
    'radio',
    'media',
    'entertainment',
    'fashion',
    'comics-and-anime',
    'video-games',
    'linguistics',
  ],
};

/** The keywords that put an article in a category. `stem` fits three, so it settles nothing. */
export function keywordsOf(category: Category): string[] {
  return [...FEED_TOPICS[category], ...(LABEL_TOPICS[category] ?? [])].filter(
    (keyword) => keyword !== 'stem',
  );
}

/** One guess of Wikipedia's topic model, such as `{ topic: 'STEM.Biology', score: 0.95 }`. */
export interface TopicScore {
  topic: string;
  score: number;
}

export function categoryOfTopic(topic: Topic): Category;
export function categoryOfTopic(keyword: string): Category | null;
export function categoryOfTopic(keyword: string): Category | null {
  const holds = (category: Category): boolean =>
    [...FEED_TOPICS[category], ...(LABEL_TOPICS[category] ?? [])].includes(keyword);
  return CATEGORIES.find(holds) ?? null;
}

function keywordOf(label: string): string {
  return label
    .slice(label.lastIndexOf('.') + 1)
    .toLowerCase()
    .replaceAll('*', '')
    .replaceAll('&', 'and')
    .replace(/[_ ]/g, '-');
}

/** The category and feed topic of the best guess. `stem` fits three categories, so it goes last. */
export function classify(scores: readonly TopicScore[]): {
  category: Category | null;
  topic: Topic | null;
} {
  const best = scores
    .map(({ topic, score }) => ({ keyword: keywordOf(topic), score }))
    .filter(({ keyword }) => categoryOfTopic(keyword) !== null)
    .sort(
      (a, b) => Number(a.keyword === 'stem') - Number(b.keyword === 'stem') || b.score - a.score,
    )[0];

  return {
    category: best ? categoryOfTopic(best.keyword) : null,
    topic: TOPICS.find((topic) => topic === best?.keyword) ?? null,
  };
}
