import { RULES } from '../../language/languages';
import type { CardText } from '../../model/card';
import { familyOf, type Family, type Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import { bareTitle, givenName } from './names';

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

export function kindNamedIn(text: string, lang: Language): Kind | undefined {
  const { kindOfNoun } = lexiconOf(lang);
  const nouns = RULES[lang].quiz.definitions.headNounsOf(text);
  return kindOfNoun.get(nouns.find((noun) => kindOfNoun.has(noun)) ?? '');
}

export function isPersonKind(kind: Kind | undefined): boolean {
  return kind !== undefined && familyOf(kind) === 'people';
}

/** Subjects of such a kind have little in common. */
export function isVague(kind: Kind): boolean {
  return kind === 'concept' || kind === 'unknown';
}

/** Whether the lead writes the title in lower case. */
function isCommonNoun({ title, lead, lang }: CardText): boolean {
  const name = RULES[lang].quiz.grammar.lowerCase(bareTitle(title));
  return (
    !/\d|.\p{Lu}/u.test(bareTitle(title)) &&
    lead.includes(` ${name.length > 4 ? name.slice(0, -1) : name}`)
  );
}

function isGivenAndFamilyName(title: string): boolean {
  const [first = '', ...rest] = bareTitle(title).split(' ');
  return rest.length > 0 && rest.length < 3 && givenName(first) !== undefined;
}

/** Of the things that a person was, the first named matters most. */
function callingIn(definition: string, lang: Language): Kind | undefined {
  const parts = definition.split(new RegExp(`, | (?:${RULES[lang].quiz.grammar.conjunctions}) `));
  return parts.map((part) => kindNamedIn(part, lang)).find(isPersonKind);
}

function particularKindOf({ title, description, hook, lead, lang }: CardText): Kind | undefined {
  const { definingPartOf, bygone } = RULES[lang].quiz.definitions;
  const described = description === null ? undefined : kindNamedIn(description, lang);
  if (isPersonKind(described)) return described;

  const definition = definingPartOf(hook.endsWith('…') ? lead.slice(0, OPENING_LENGTH) : hook);
  const defined = described ?? kindNamedIn(definition, lang);
  const kind = defined === 'survey' ? undefined : defined;
  if (isPersonKind(kind)) return callingIn(definition, lang) ?? kind;
  if (kind && !VAGUER_THAN_A_NAME.has(familyOf(kind))) return kind;

  const mayBePerson = !kind || familyOf(kind) === 'ideas';
  if (mayBePerson && (isGivenAndFamilyName(title) || RULES[lang].facts.isPerson(lead, hook))) {
    return callingIn(definition, lang) ?? kindNamedIn(title, lang) ?? 'person';
  }

  const name = bareTitle(title);
  const named = kindNamedIn(name, lang);
  const qualifier = title.slice(name.length + ' ('.length, -1);
  if (!kind) return kindNamedIn(qualifier, lang) ?? (isPersonKind(named) ? 'office' : named);
  if (named && (named === 'realm' || TOLD_BY_NAME.has(familyOf(named)))) return named;

  if (kind === 'country' || kind === 'realm') return bygone.test(hook) ? 'realm' : 'country';
  return kind;
}

/** For a definition whose own noun is not listed: the first listed noun near it, or in the title. */
function guessedKindOf({ title, description, hook, lang }: CardText): Kind {
  const { definingPartOf, wordsNearHead } = RULES[lang].quiz.definitions;
  const words = [description ?? definingPartOf(hook), title].flatMap(wordsNearHead);
  const kinds = words.map((word) => kindNamedIn(word, lang));
  return kinds.find((kind) => kind && familyOf(kind) !== 'ideas' && kind !== 'date') ?? 'unknown';
}

/** What a card is about, by the noun that its description, its definition or its title turns on. */
export const kindOf = memoized((card: CardText): Kind => {
  const kind = particularKindOf(card);

  if (kind === undefined) {
    // A particular thing is defined by a date, a place or a maker.
    const isGeneral = !/ [\p{Lu}\d]/u.test(card.hook) || / \p{Ll}+$/u.test(bareTitle(card.title));
    return isGeneral || isCommonNoun(card) ? 'concept' : guessedKindOf(card);
  }
  const general = IN_GENERAL[familyOf(kind)];
  return general && isCommonNoun(card) ? general : kind;
});
