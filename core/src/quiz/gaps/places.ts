import { lexiconOf, withoutArticle, type Country } from '../lexicon';
import type { QuestionKind } from '../question';
import type { Name } from '../subjects/names';
import { countriesNamedIn } from '../subjects/profile';
import { blanked, closestFirst, wordsDraft, type Gap, type Setting } from './gap';

/** A subject's name often tells its country, and anyone would then guess the chief city. */
const WORTH = {
  city: 0.8,
  country: 0.7,
  ownChiefCity: 0.3,
  ownCountry: 0.25,
  people: 0.2,
  ownPeople: 0.02,
};

/** Options should be as well known as the answer. Another region counts as this many places. */
const OTHER_REGION = 1.5;

function neighboursOf(country: Country, { card, sources }: Setting): Country[] {
  const { countries } = lexiconOf(card.lang);
  const apart = ({ place, region }: Country): number =>
    Math.abs(place - country.place) + (region === country.region ? 0 : OTHER_REGION);

  return closestFirst(
    countries.filter(({ continent }) => continent === country.continent),
    apart,
    sources.random,
  );
}

/** A country, its people or one of its cities, among those of its neighbours. */
export function placeGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card, sources } = setting;
  const country = lexiconOf(card.lang).countryOf.get(name.text);
  if (!country || country.otherNames.includes(name.text)) return [];

  const visible = `${card.title} ${blanked(sentence, name)}`;
  const isImplied = countriesNamedIn(visible, card.lang).includes(country);
  const isOwn = countriesNamedIn(card.hook, card.lang).includes(country);
  const city = country.cities.indexOf(name.text);

  const gapAmong = (kind: QuestionKind, worth: number, candidates: () => string[]): Gap[] => [
    { ...name, kind, worth, ask: () => wordsDraft(setting, name, candidates().filter(Boolean)) },
  ];
  const abroad = (nameOf: (neighbour: Country) => string | undefined) => (): string[] =>
    neighboursOf(country, setting).map((neighbour) => nameOf(neighbour) ?? '');

  if (city === 0 && !isImplied && !isOwn) {
    return gapAmong(
      'place',
      WORTH.city,
      abroad(({ cities }) => cities[0]),
    );
  }
  if (city >= 0) {
    const atHome = (): string[] =>
      closestFirst(country.cities, (_, at) => Math.abs(at - city), sources.random);
    return gapAmong('place', city === 0 ? WORTH.ownChiefCity : WORTH.city, atHome);
  }

  // Where an English-speaking country is the answer, it is nearly always the first.
  if (isImplied || (country.region === 'englishSpeaking' && country.place === 0)) return [];

  return name.text === withoutArticle(country.name)
    ? gapAmong(
        'place',
        WORTH[isOwn ? 'ownCountry' : 'country'],
        abroad((neighbour) => neighbour.name),
      )
    : gapAmong(
        'name',
        WORTH[isOwn ? 'ownPeople' : 'people'],
        abroad(({ people }) => people),
      );
}
