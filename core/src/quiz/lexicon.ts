import { QUIZ_RULES } from '../language/quizLanguages';
import type { QuizRules } from '../language/quizRules';
import { CONTINENT_OF, type Region } from '../language/regions';
import type { Kind } from '../model/kind';
import type { Language } from '../model/language';
import { memoized } from '../model/memoized';
import { wordSet, wordsOf } from '../text/words';

export interface Country {
  name: string;
  /** The adjective for its people, or nothing. */
  people: string;
  cities: string[];
  otherNames: string[];
  region: string;
  continent: string;
  /** Its place in its region's list. */
  place: number;
}

export interface Group {
  kind: keyof QuizRules['groups'];
  entries: string[];
  isOfContinents: boolean;
}

export interface Term {
  word: string;
  group: string[];
  list: keyof QuizRules['terms'];
}

/** A language's lists, made ready to look things up in. A name is looked up without its article. */
interface Lexicon {
  functionWords: ReadonlySet<string>;
  honorifics: ReadonlySet<string>;
  fieldOfStem: ReadonlyMap<string, string>;
  kindOfNoun: ReadonlyMap<string, Kind>;
  /** By every word for it or its people, and by each of its cities. */
  countryOf: ReadonlyMap<string, Country>;
  countries: readonly Country[];
  groupOf: ReadonlyMap<string, Group>;
  /** By all but the last letter, which an ending may change. */
  termsByStem: ReadonlyMap<string, Term[]>;
  kindOfHead: ReadonlyMap<string, 'place' | 'name'>;
}

export function entriesOf(list: string): string[] {
  return list.split(/,\s+/).filter(Boolean);
}

/** A listed name's article is the small word before its first capital. */
export function withoutArticle(name: string): string {
  return name.replace(/^[a-z]+ (?=[A-Z])/, '');
}

function keyByEntry<Key extends string>(lists: Partial<Record<Key, string>>): Map<string, Key> {
  const pairs = Object.entries(lists) as [Key, string][];
  return new Map(pairs.flatMap(([key, list]) => entriesOf(list).map((entry) => [entry, key])));
}

function indexed<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => string[],
): Map<string, Item> {
  return new Map(
    items.flatMap((item) =>
      namesOf(item)
        .filter(Boolean)
        .map((name) => [withoutArticle(name), item]),
    ),
  );
}

function countriesIn([region, lines]: [string, string]): Country[] {
  const continent = CONTINENT_OF[region as Region];

  return lines
    .trim()
    .split('\n')
    .map((line, place) => {
      const [name = '', people = '', cities = '', others = ''] = line
        .split('|')
        .map((part) => part.trim());
      return {
        name,
        people,
        cities: entriesOf(cities),
        otherNames: entriesOf(others),
        region,
        continent,
        place,
      };
    });
}

function termsByStem(lists: QuizRules['terms']): Map<string, Term[]> {
  const terms = new Map<string, Term[]>();

  for (const list of ['telling', 'ofPeople', 'spare'] as const) {
    for (const group of lists[list].split('\n').map((line) => entriesOf(line.trim()))) {
      for (const word of group) {
        const stem = word.slice(0, -1);
        terms.set(stem, [...(terms.get(stem) ?? []), { word, group, list }]);
      }
    }
  }
  return terms;
}

const lexiconFrom = memoized((rules: QuizRules): Lexicon => {
  const countries = Object.entries(rules.countries).flatMap(countriesIn);
  const groups = (['person', 'place', 'name'] as const).flatMap((kind) =>
    Object.entries(rules.groups[kind]).map(([name, list]) => ({
      kind,
      entries: entriesOf(list),
      isOfContinents: name === 'continents',
    })),
  );

  return {
    functionWords: wordSet(rules.grammar.functionWords),
    honorifics: wordSet(rules.names.honorifics),
    kindOfNoun: keyByEntry<Kind>(rules.kindNouns),
    fieldOfStem: indexed(Object.keys(rules.fields), (field) =>
      wordsOf(rules.fields[field]?.words ?? ''),
    ),
    countries,
    countryOf: indexed(countries, ({ name, people, cities, otherNames }) => [
      name,
      people,
      ...cities,
      ...otherNames,
    ]),
    groupOf: indexed(groups, ({ entries }) => entries),
    termsByStem: termsByStem(rules.terms),
    kindOfHead: keyByEntry(rules.names.heads),
  };
});

/** Built on first use, so that launch pays nothing for it. */
export function lexiconOf(lang: Language): Lexicon {
  return lexiconFrom(QUIZ_RULES[lang]);
}
