import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import type { Language } from '../../model/language';
import { rootsOf } from '../clues';
import { entriesOf, lexiconOf } from '../lexicon';
import { bareTitle, type Name } from '../subjects/names';
import { kindOf } from '../subjects/kindOf';
import { isFreelyNamed } from '../subjects/statedKind';
import { countriesNamedIn, profileOf } from '../subjects/profile';
import { WORTH } from '../worth';
import { blanked, type Gap, type Setting } from './gap';
import { heldNameGaps, leadNamesOf, opensSentence } from './held';

const MOST_WORDS = 4;

/** How a name is built: "* University", "University of *" or "Lake *". */
function patternOf(name: string, lang: Language): { head: string; pattern: string } | null {
  const { kindOfHead } = lexiconOf(lang);
  const words = name.split(' ');
  const [first = '', second = ''] = words;
  const last = words.at(-1) ?? '';
  const small = words.filter((word) => word === word.toLowerCase());

  if (words.length < 2 || words.length > MOST_WORDS) return null;
  if (QUIZ_RULES[lang].names.neverAsked.test(name) || /\d/.test(name)) return null;

  if (kindOfHead.has(last) && small.length === 0) return { head: last, pattern: `* ${last}` };
  if (!kindOfHead.has(first)) return null;
  return { head: first, pattern: small.includes(second) ? `${first} ${second} *` : `${first} *` };
}

function namesWith(head: string, other: CardText): string[] {
  const named = leadNamesOf(other).filter(
    (name) => name.text.includes(head) && !opensSentence(other.lead, name),
  );
  const names = [bareTitle(other.title), ...named.map(({ text }) => text)];

  // A game may be called after islands, and so may all that its lead names.
  return isFreelyNamed(kindOf(other)) && other.title.includes(head) ? [] : names;
}

function examplesWith(head: string, lang: Language): string[] {
  const { kindExamples, names } = QUIZ_RULES[lang];
  return [...Object.values(kindExamples), names.spares]
    .filter((list) => list.includes(head))
    .flatMap(entriesOf);
}

/** A name that says its own kind, among others that are built alike: four treaties, four rivers. */
export function headedNameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const { lang } = card;
  const built = patternOf(name.text, lang);
  const kind = built && lexiconOf(lang).kindOfHead.get(built.head);
  if (!built || !kind || (name.start === 0 && name.text.split(' ').length > 2)) return [];

  // "In France, the ____" leaves only the French Revolution.
  const visible = countriesNamedIn(`${card.title} ${blanked(sentence, name)}`, lang);
  const [country] = countriesNamedIn(name.text, lang);
  if (country && visible.includes(country)) return [];

  const isOwn = country !== undefined && country === profileOf(card).country;
  const { head, pattern } = built;
  const isAlike = (text: string): boolean => patternOf(text, lang)?.pattern === pattern;

  return heldNameGaps(
    setting,
    { ...name, kind, worth: isOwn ? WORTH.slight : WORTH.name },
    {
      word: head,
      namesOf: (other) => namesWith(head, other).filter(isAlike),
      spares: () => examplesWith(head, lang).filter(isAlike),
      shared: rootsOf(head, lang),
    },
  );
}
