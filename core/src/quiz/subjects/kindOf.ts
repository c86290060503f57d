import { RULES } from '../../language/languages';
import type { Field } from '../../language/quizRules';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind, isVague, type Family, type Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import { kindNamedIn } from './kindNamedIn';
import { bareTitle, givenName } from './names';
import { mostNamed } from './votes';

/** Enough of a lead to hold its first sentence, with the other names and dates in it. */
const OPENING_LENGTH = 600;

/** "Volcano" is no mountain beside Etna, and "Pope" no person. This is what such titles are. */
const IN_GENERAL: Partial<Record<Family, Kind>> = {
  people: 'office',
  territories: 'landform',
  landforms: 'landform',
  waters: 'landform',
  structures: 'structure',
  craft: 'transport',
  sky: 'heavenlyBody',
  works: 'genre',
  media: 'genre',
  speech: 'concept',
  figures: 'concept',
  bodies: 'concept',
  conflicts: 'concept',
  events: 'concept',
  documents: 'concept',
};

/** "Punic Wars" says more than "a period of Roman history" does. */
const VAGUER_THAN_A_NAME: ReadonlySet<Family> = new Set([
  'ideas',
  'surveys',
  'times',
  'territories',
  'conflicts',
]);
const TOLD_BY_NAME: ReadonlySet<Family> = new Set([
  'conflicts',
  'events',
  'documents',
  'bodies',
  'surveys',
]);

/** A lead on anything at all may name these. */
const NAMED_IN_PASSING: ReadonlySet<Family> = new Set([
  'people',
  'territories',
  'times',
  'ideas',
  'surveys',
  'speech',
  'honours',
  'peoples',
]);

/** Whether the lead writes the title in lower case. */
function isCommonNoun({ title, lead, lang }: CardText): boolean {
  const name = RULES[lang].quiz.grammar.lowerCase(bareTitle(title));
  return (
    !/\d|.\p{Lu}/u.test(bareTitle(title)) &&
    lead.includes(` ${name.length > 4 ? name.slice(0, -1) : name}`)
  );
}

export function isGivenAndFamilyName(title: string): boolean {
  const [first = '', ...rest] = bareTitle(title).split(' ');
  return rest.length > 0 && rest.length < 3 && givenName(first) !== undefined;
}

/** Of the things that a person was, the first named matters most. */
function callingIn(definition: string, lang: Language): Kind | undefined {
  const parts = definition.split(new RegExp(`, | (?:${RULES[lang].quiz.grammar.conjunctions}) `));
  return parts.map((part) => kindNamedIn(part, lang)).find(isPersonKind);
}

/** The kind that a card's description or definition names. */
function statedKindOf({ title, description, hook, lead, lang }: CardText): Kind | undefined {
  const { definingPartOf, bygone } = RULES[lang].quiz.definitions;
  const described = description === null ? undefined : kindNamedIn(description, lang);
  if (isPersonKind(described)) return described;

  const definition = definingPartOf(hook.endsWith('…') ? lead.slice(0, OPENING_LENGTH) : hook);
  const kind = described ?? kindNamedIn(definition, lang);
  if (isPersonKind(kind)) return callingIn(definition, lang) ?? kind;
  if (kind && !VAGUER_THAN_A_NAME.has(familyOf(kind))) return kind;

  const named = kindNamedIn(bareTitle(title), lang);
  const isState = kind === 'country' || kind === 'realm';
  if (named === 'realm' || (named && !isState && TOLD_BY_NAME.has(familyOf(named)))) return named;

  const mayBePerson = !kind || familyOf(kind) === 'ideas';
  if (mayBePerson && (isGivenAndFamilyName(title) || RULES[lang].facts.isPerson(lead, hook))) {
    return callingIn(definition, lang) ?? named ?? 'person';
  }

  if (kind === 'date') return /^\d\S*(?: \S+)?$/.test(title) ? 'date' : 'festival';
  if (isState) return bygone.test(hook) ? 'realm' : 'country';
  if (kind && kind !== 'survey') return kind;
  return kindNamedIn(/\((.*)\)$/.exec(title)?.[1] ?? '', lang);
}

/** For a definition whose own noun is not listed: one near it, or the one that the lead uses most. */
function guessedKindOf(card: CardText): Kind {
  const { title, description, hook, lang } = card;
  const { definingPartOf, wordsNearHead } = RULES[lang].quiz.definitions;

  const named = kindNamedIn(bareTitle(title), lang);
  if (named) return isPersonKind(named) ? 'office' : named;

  // A particular thing is defined by a date, a place or a maker.
  const isGeneral = !/ [\p{Lu}\d]/u.test(hook) || / \p{Ll}+$/u.test(bareTitle(title));
  if (isGeneral || isCommonNoun(card)) return 'concept';

  const isLikely = (kind: Kind | undefined): boolean =>
    kind !== undefined && !NAMED_IN_PASSING.has(familyOf(kind));
  const near = [description ?? definingPartOf(hook), title].flatMap(wordsNearHead);
  return (
    near.map((word) => kindNamedIn(word, lang)).find(isLikely) ??
    mostNamed(card, lexiconOf(lang).kindOfNoun).find(isLikely) ??
    'unknown'
  );
}

const classified = memoized((card: CardText) => {
  const stated = statedKindOf(card);
  const kind = stated ?? guessedKindOf(card);
  const general = IN_GENERAL[familyOf(kind)];

  return {
    kind: general && isCommonNoun(card) ? general : kind,
    isGuess: !stated && !isVague(kind),
  };
});

/** What a card is about, by the noun that its description, its definition or its title turns on. */
export const kindOf = (card: CardText): Kind => classified(card).kind;

export const isKindGuessed = (card: CardText): boolean => classified(card).isGuess;

/** The field of an idea, which tells more than whether it is a theory or a method. */
export const fieldOf = memoized((card: CardText): Field | null => {
  const [field] =
    familyOf(kindOf(card)) === 'ideas' ? mostNamed(card, lexiconOf(card.lang).fieldOfWord) : [];
  return field ?? null;
});
