import { RULES } from '../../language/languages';
import type { Language } from '../../model/language';
import { rootsOf } from '../clues';
import { entriesOf, lexiconOf } from '../lexicon';
import type { Name } from '../subjects/names';
import { countriesNamedIn } from '../subjects/profile';
import { blanked, wordsDraft, type Gap, type Setting } from './gap';
import { heldCards, leadNamesOf, remotenessFrom } from './neighbours';

const MOST_WORDS = 4;
const MOST_CARDS = 20;

/** How a name is built: "* University", "University of *" or "Lake *". */
function patternOf(name: string, lang: Language): { head: string; pattern: string } | null {
  const { kindOfHead } = lexiconOf(lang);
  const words = name.split(' ');
  const [first = '', second = ''] = words;
  const last = words.at(-1) ?? '';
  const small = words.filter((word) => word === word.toLowerCase());

  if (words.length < 2 || words.length > MOST_WORDS) return null;
  if (RULES[lang].quiz.names.neverAsked.test(name)) return null;

  if (kindOfHead.has(last) && small.length === 0) return { head: last, pattern: `* ${last}` };
  if (!kindOfHead.has(first)) return null;
  return { head: first, pattern: small.includes(second) ? `${first} ${second} *` : `${first} *` };
}

function namesLike(setting: Setting, head: string, pattern: string): string[] {
  const { card, sources } = setting;
  const remoteness = remotenessFrom(setting);

  // A capital that opens a sentence may be no part of the name after it.
  const held = heldCards(setting, MOST_CARDS, ({ lead }) => lead.includes(head))
    .flatMap((other) =>
      leadNamesOf(other)
        .filter(({ text }) => text.includes(head))
        .filter(
          ({ start }) =>
            !/(?:[.\n]|\d\S*) ?$/.test(other.lead.slice(Math.max(0, start - 6), start)),
        )
        .map(({ text }) => ({ text, rank: remoteness(other) + 2 * sources.random() })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ text }) => text);

  const examples = Object.values(RULES[card.lang].quiz.kindExamples)
    .filter((list) => list.includes(head))
    .flatMap(entriesOf);

  return [...held, ...examples].filter((text) => patternOf(text, card.lang)?.pattern === pattern);
}

/** A name that says its own kind, among others that are built alike: four treaties, four rivers. */
export function headedNameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const { lang } = card;
  const built = patternOf(name.text, lang);
  const kind = built && lexiconOf(lang).kindOfHead.get(built.head);
  if (!built || !kind) return [];

  // "In France, the ____" leaves only the French Revolution.
  const visible = countriesNamedIn(`${card.title} ${blanked(sentence, name)}`, lang);
  if (countriesNamedIn(name.text, lang).some((country) => visible.includes(country))) return [];

  const { head, pattern } = built;
  const ask: Gap['ask'] = () =>
    wordsDraft(setting, name, namesLike(setting, head, pattern), rootsOf(head, lang));

  return [{ kind, start: name.start, end: name.end, worth: 0.75, ask }];
}
