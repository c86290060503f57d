/** What a subject can be. The kinds of one family are the next best thing to each other. */
const FAMILIES = {
  people: [
    'ruler',
    'politician',
    'soldier',
    'scientist',
    'scholar',
    'cleric',
    'writer',
    'artist',
    'musician',
    'performer',
    'athlete',
    'entrepreneur',
    'explorer',
    'person',
  ],
  figures: ['deity', 'creature', 'character'],
  bodies: ['band', 'company', 'team', 'party', 'school', 'force', 'agency', 'organisation'],
  peoples: ['people', 'dynasty'],
  territories: ['country', 'realm', 'region', 'town'],
  landforms: ['island', 'mountain', 'landscape'],
  waters: ['river', 'lake', 'sea'],
  structures: ['temple', 'palace', 'museum', 'stadium', 'station', 'route', 'ruin', 'building'],
  conflicts: ['battle', 'war', 'uprising', 'attack'],
  events: ['disaster', 'affair', 'election', 'contest', 'festival', 'meeting'],
  documents: ['treaty', 'law'],
  times: ['period', 'year', 'date'],
  works: ['film', 'series', 'book', 'play', 'composition', 'album', 'song', 'videoGame', 'artwork'],
  media: ['periodical', 'channel'],
  life: [
    'mammal',
    'bird',
    'fish',
    'reptile',
    'insect',
    'animal',
    'plant',
    'fungus',
    'microbe',
    'taxon',
  ],
  sky: ['planet', 'star', 'constellation', 'galaxy'],
  matter: ['element', 'compound', 'drug', 'material', 'particle'],
  foods: ['food', 'drink'],
  craft: ['ship', 'aircraft', 'spacecraft', 'vehicle'],
  forms: ['landform', 'heavenlyBody'],
  things: ['structure', 'transport', 'weapon', 'instrument', 'device', 'garment', 'software'],
  health: ['disease', 'organ'],
  honours: ['award', 'office', 'flag'],
  pastimes: ['sport', 'game'],
  speech: ['language', 'script'],
  learning: ['discipline', 'belief', 'experiment'],
  standards: ['unit', 'currency'],
  ideas: ['genre', 'theory', 'method', 'process', 'measure', 'maths', 'concept', 'unknown'],
  surveys: ['list', 'history', 'relations', 'survey'],
} as const;

export type Family = keyof typeof FAMILIES;
export type Kind = (typeof FAMILIES)[Family][number];

const FAMILY_OF = Object.fromEntries(
  Object.entries(FAMILIES).flatMap(([family, kinds]) => kinds.map((kind) => [kind, family])),
) as Record<Kind, Family>;

export function familyOf(kind: Kind): Family {
  return FAMILY_OF[kind];
}

/** The walks of life: who is likely to be named in an article on what. */
const CIRCLES: readonly (readonly (Kind | Family)[])[] = [
  [
    'ruler',
    'politician',
    'soldier',
    'party',
    'force',
    'agency',
    'peoples',
    'territories',
    'conflicts',
    'documents',
    'election',
    'meeting',
    'history',
  ],
  [
    'scientist',
    'scholar',
    'explorer',
    'life',
    'sky',
    'matter',
    'health',
    'ideas',
    'discipline',
    'experiment',
  ],
  ['writer', 'scholar', 'cleric', 'book', 'play', 'belief'],
  ['writer', 'artist', 'artwork', 'genre'],
  ['musician', 'band', 'album', 'song', 'composition'],
  ['performer', 'film', 'series', 'character'],
  ['athlete', 'team', 'contest', 'sport'],
];

export function isSameCircle(...kinds: [Kind, Kind]): boolean {
  const hasBoth = (circle: readonly string[]): boolean =>
    kinds.every((kind) => circle.includes(kind) || circle.includes(familyOf(kind)));
  return kinds[0] === kinds[1] || CIRCLES.some(hasBoth);
}

const NO_ANIMALS: readonly Kind[] = ['plant', 'fungus', 'microbe'];

/** Whether no living thing is of both kinds. */
export function areExclusive(...kinds: [Kind, Kind]): boolean {
  return (
    kinds[0] !== kinds[1] &&
    kinds.every((kind) => familyOf(kind) === 'life' && kind !== 'taxon') &&
    (!kinds.includes('animal') || kinds.some((kind) => NO_ANIMALS.includes(kind)))
  );
}

export function isPersonKind(kind: Kind | undefined): boolean {
  return kind !== undefined && familyOf(kind) === 'people';
}

/** Subjects of such a kind have little in common. */
export function isVague(kind: Kind): boolean {
  return kind === 'concept' || kind === 'unknown';
}
