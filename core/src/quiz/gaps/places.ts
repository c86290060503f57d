import { QUIZ_RULES } from '../../language/quizLanguages';
import { isPersonKind } from '../../model/kind';
import { wordsOf } from '../../text/words';
import { lexiconOf, withoutArticle, type Country } from '../lexicon';
import type { QuestionKind } from '../question';
import { kindNamedIn } from '../subjects/kindNamedIn';
import type { Name } from '../subjects/names';
import { countriesNamedIn } from '../subjects/profile';
import { WORTH } from '../worth';
import { blanked, closestFirst, wordsDraft, type Gap, type Setting } from './gap';
import { heldFirst } from './held';

/** Options should be as well known as the answer. Another region counts as this many places. */
const OTHER_REGION = 1.5;

/** Where an English-speaking country is the answer, it is nearly always the first. */
const isFirstGuess = ({ region, place }: Country): boolean =>
  region === 'englishSpeaking' && place === 0;

/** Whether any other people's adjective could stand where this one does. */
function takesAnyPeople({ sentence, card: { lang } }: Setting, { end }: Name): boolean {
  const next = wordsOf(sentence.slice(end)).slice(0, 3);
  return (
    QUIZ_RULES[lang].names.peopleDescribeThings ||
    next.some((word) => isPersonKind(kindNamedIn(word, lang)))
  );
}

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
  if (QUIZ_RULES[card.lang].names.ancient.test(visible)) return [];

  const isImplied = countriesNamedIn(visible, card.lang).includes(country);
  const isOwn = countriesNamedIn(card.hook, card.lang).includes(country);
  const city = country.cities.indexOf(name.text);

  const among = (kind: QuestionKind, worth: number, names: () => string[]): Gap[] => [
    { ...name, kind, worth, ask: () => wordsDraft(setting, name, heldFirst(setting, names())) },
  ];
  const neighbours = (): Country[] => neighboursOf(country, setting);

  // A subject's name often tells its country, and anyone would then guess the chief city.
  if (city > 0 || (city === 0 && (isImplied || isOwn))) {
    return among('place', city === 0 ? WORTH.slight : WORTH.city, () =>
      closestFirst(country.cities, (_, at) => Math.abs(at - city), sources.random),
    );
  }
  if (isImplied) return [];

  if (city === 0) {
    return among('place', WORTH.city, () =>
      neighbours().flatMap(({ cities }) => cities.slice(0, 1)),
    );
  }
  if (name.text === withoutArticle(country.name)) {
    const worth = isOwn || isFirstGuess(country) ? WORTH.slight : WORTH.country;
    return among('place', worth, () => neighbours().map((neighbour) => neighbour.name));
  }

  if (!takesAnyPeople(setting, name)) return [];

  const worth = isOwn || isFirstGuess(country) ? WORTH.poor : WORTH.slight;
  return among('name', worth, () => neighbours().map(({ people }) => people));
}
