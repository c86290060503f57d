import type { TopicScore } from '@learning-feed/core/model/topic';

/** The 64 labels of Wikipedia's topic model, by branch. */
const TAXONOMY = {
  Culture:
    'Food and drink|Internet culture|Linguistics|Literature|Performing arts|Philosophy and religion|Sports',
  'Culture.Biography': 'Biography*|Women',
  'Culture.Media': 'Media*|Books|Entertainment|Films|Music|Radio|Software|Television|Video games',
  'Culture.Visual arts': 'Visual arts*|Architecture|Comics and Anime|Fashion',
  Geography: 'Geographical',
  'Geography.Regions': 'Oceania',
  'Geography.Regions.Africa':
    'Africa*|Central Africa|Eastern Africa|Northern Africa|Southern Africa|Western Africa',
  'Geography.Regions.Americas': 'Central America|North America|South America',
  'Geography.Regions.Asia':
    'Asia*|Central Asia|East Asia|North Asia|South Asia|Southeast Asia|West Asia',
  'Geography.Regions.Europe':
    'Europe*|Eastern Europe|Northern Europe|Southern Europe|Western Europe',
  'History and Society':
    'Business and economics|Education|History|Military and warfare|Politics and government|Society|Transportation',
  STEM: 'STEM*|Biology|Chemistry|Computing|Earth and environment|Engineering|Libraries & Information|Mathematics|Medicine & Health|Physics|Space|Technology',
};

const LABELS = new Map(
  Object.entries(TAXONOMY).flatMap(([branch, leaves]) =>
    leaves.split('|').map((leaf): [string, string] => {
      const keyword = leaf.toLowerCase().replace('*', '').replace('&', 'and').replaceAll(' ', '-');
      return [keyword, `${branch}.${leaf}`];
    }),
  ),
);

export function isKnownTopic(keyword: string): boolean {
  return LABELS.has(keyword);
}

/** Keywords, the likeliest first, as the topic model reports them. */
export function topicScores(keywords: readonly string[]): TopicScore[] {
  return keywords
    .flatMap((keyword) => LABELS.get(keyword) ?? [])
    .map((topic, rank) => ({ topic, score: (95 - 10 * rank) / 100 }));
}
