import { RULES } from '../../language/languages';
import { shuffled } from '../../model/random';
import { placedWordsOf, type Span } from '../../text/words';
import { rootsOf } from '../clues';
import { lexiconOf, withoutArticle, type Country } from '../lexicon';
import type { QuestionKind } from '../question';
import type { Name } from '../subjects/names';
import { countriesNamedIn, profileOf } from '../subjects/profile';
import { blanked, wordsDraft, type Gap, type Setting } from './gap';

const WORTH = { city: 0.8, country: 0.7, group: 0.7, term: 0.55, ownCountry: 0.3, people: 0.25 };

/** Options come from the first list, and from the next only when that runs out. */
function gapAmong(
  setting: Setting,
  { start, end }: Span,
  { kind, worth, lists }: { kind: QuestionKind; worth: number; lists: string[][] },
): Gap {
  const { card, sources } = setting;

  function ask(): ReturnType<Gap['ask']> {
    const candidates = lists.flatMap((list) => shuffled(list, sources.random)).filter(Boolean);
    const roots = candidates.flatMap((candidate) => rootsOf(candidate, card.lang));
    const shared = roots.filter((root) => roots.filter((other) => other === root).length > 2);
    return wordsDraft(setting, { start, end }, candidates, shared);
  }
  return { kind, start, end, worth, ask };
}

/** A country, its people or one of its cities, among those of its neighbours. */
function countryGap(setting: Setting, name: Name, country: Country): Gap[] {
  const { sentence, card } = setting;
  const neighbours = lexiconOf(card.lang).countries.filter(
    ({ region }) => region === country.region,
  );
  const visible = `${card.title} ${blanked(sentence, name)}`;
  const isImplied = countriesNamedIn(visible, card.lang).includes(country);
  const isOwn = profileOf(card).country === country;

  if (country.cities.includes(name.text)) {
    const abroad = isImplied || isOwn ? [] : neighbours.flatMap(({ cities }) => cities.slice(0, 1));
    const lists =
      abroad.length > 0 && name.text === country.cities[0] ? [abroad] : [country.cities];
    return [gapAmong(setting, name, { kind: 'place', worth: WORTH.city, lists })];
  }
  if (isImplied) return [];

  if (name.text === withoutArticle(country.name)) {
    const lists = [neighbours.map((neighbour) => neighbour.name)];
    const worth = isOwn ? WORTH.ownCountry : WORTH.country;
    return [gapAmong(setting, name, { kind: 'place', worth, lists })];
  }
  const lists = [neighbours.map(({ people }) => people)];
  return [gapAmong(setting, name, { kind: 'name', worth: WORTH.people, lists })];
}

/** A name that the language lists with others of its kind. */
export function listedNameGaps(setting: Setting, name: Name): Gap[] {
  const { countryOf, groupOf } = lexiconOf(setting.card.lang);
  const country = countryOf.get(name.text);
  const group = groupOf.get(name.text);

  if (country) return countryGap(setting, name, country);
  if (!group) return [];
  return [
    gapAmong(setting, name, { kind: group.kind, worth: WORTH.group, lists: [group.entries] }),
  ];
}

/** A plain word that the language lists with others of its kind: a metal, an organ, a sport. */
export function termGaps(setting: Setting): Gap[] {
  const { sentence, card } = setting;
  const { groupOf } = lexiconOf(card.lang);
  const joined = `(?:,| (?:${RULES[card.lang].quiz.grammar.conjunctions})) `;

  return placedWordsOf(sentence).flatMap((word) => {
    const group = groupOf.get(word.word);
    if (group?.kind !== 'term') return [];
    if (new RegExp(`(?:${joined}|-)_|_(?:${joined}|-)`).test(blanked(sentence, word))) return [];

    return gapAmong(setting, word, { kind: 'term', worth: WORTH.term, lists: [group.entries] });
  });
}
