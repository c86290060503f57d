import { RULES } from '../../language/languages';
import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind, type Family, type Kind } from '../../model/kind';
import { lexiconOf } from '../lexicon';
import { belies } from './fieldOf';
import { kindNamedIn } from './kindNamedIn';
import { bareTitle, isGivenAndFamilyName, isPlain } from './names';

/** Enough of a lead to hold its first sentence, with the other names and dates in it. */
const OPENING_LENGTH = 1000;

/** A work or a band may be called anything, so its title says nothing of its kind. */
const FREELY_NAMED: ReadonlySet<Family | Kind> = new Set([
  'works',
  'media',
  'figures',
  'band',
  'company',
]);

export const isFreelyNamed = (kind: Kind | undefined): boolean =>
  kind !== undefined && (FREELY_NAMED.has(kind) || FREELY_NAMED.has(familyOf(kind)));

const BROAD: ReadonlySet<Kind> = new Set(['concept', 'animal', 'taxon', 'region']);

/** "Punic Wars" says more than "a period of Roman history" does. */
const TOLD_BY_NAME: ReadonlySet<Family> = new Set(['conflicts', 'events', 'documents', 'bodies']);

/** Battle is a town, and the Soviet Union was no organisation. */
const SURELY_DEFINED: ReadonlySet<Kind> = new Set([
  'town',
  'region',
  'country',
  'realm',
  'team',
  'party',
  'organisation',
]);

/** Of the things that a person was, the first named matters most. A founder or a son says little. */
function callingIn(texts: readonly string[], { title, lang }: CardText): Kind {
  const { grammar, names } = QUIZ_RULES[lang];
  const separator = new RegExp(`, | (?:${grammar.conjunctions}) `);
  const parts = texts.flatMap((text) => text.split(separator));
  const words = bareTitle(title).split(' ');
  const ranks = [...words.slice(0, 1), ...words.slice(-1)];
  const isRegnal = names.regnalName.test(bareTitle(title));

  for (const part of isRegnal ? [...ranks, ...parts] : [...parts, ...ranks]) {
    const kind = kindNamedIn(part, lang);
    if (kind && kind !== 'person' && isPersonKind(kind)) return kind;
  }
  return isRegnal ? 'ruler' : 'person';
}

function isPerson({ title, hook, lead, lang }: CardText, defined: Kind | undefined): boolean {
  const { facts } = RULES[lang];
  const quiz = QUIZ_RULES[lang];
  if (quiz.definitions.born.test(lead)) return true;

  // A lead on a scandal or an office may open with the people in it.
  const named = kindNamedIn(bareTitle(title), lang);
  if (isPersonKind(defined))
    return !(named && TOLD_BY_NAME.has(familyOf(named))) || isGivenAndFamilyName(title);

  if (isFreelyNamed(defined) || (named && !isPersonKind(named))) return false;

  const hasName = isGivenAndFamilyName(title) || quiz.names.regnalName.test(bareTitle(title));
  const isUndecided = !defined || defined === 'office' || familyOf(defined) === 'ideas';
  if (hasName && isUndecided) return true;

  const mayBeName = hasName || (isUndecided && !/\d| \p{Ll}+$/u.test(bareTitle(title)));
  return mayBeName && facts.isPerson(lead, hook);
}

function kindByTitle(card: CardText, defined: Kind | undefined): Kind | undefined {
  const { title, lang } = card;
  const country = lexiconOf(lang).countryOf.get(title);
  if (country?.cities.includes(title)) return 'town';
  if (country?.name.endsWith(title)) return 'country';

  const named = kindNamedIn(bareTitle(title), lang);
  if (!named || belies(card, named)) return undefined;
  if (named === 'realm' && (!defined || familyOf(defined) !== 'bodies')) return named;
  if (familyOf(named) === 'conflicts' && title.includes(' ')) return named;
  if (defined && SURELY_DEFINED.has(defined)) return undefined;
  if (isPersonKind(named)) return defined || title.includes('(') ? undefined : 'office';

  const saysMore = TOLD_BY_NAME.has(familyOf(named));
  return saysMore || !defined || (defined === 'concept' && !isPlain(title)) ? named : undefined;
}

/** The first kind that the texts name, unless a later one says which concept, animal or place. */
function definedIn(texts: readonly string[], card: CardText): Kind | undefined {
  let defined: Kind | undefined;

  for (const text of texts) {
    const kind = kindNamedIn(text, card.lang);
    if (!kind || belies(card, kind)) continue;

    const narrows = defined === 'region' ? kind === 'town' : familyOf(kind) === 'life';
    if (!defined || defined === 'concept' || narrows) defined = kind;
    if (defined && !BROAD.has(defined)) break;
  }
  return defined;
}

/** The kind that a card's description, definition or title names. */
export function statedKindOf(card: CardText): Kind | undefined {
  const { title, description, hook, lead, lang } = card;
  const { kindTitles, definitions } = QUIZ_RULES[lang];

  // "Death in Venice" is shaped like a survey, and a bracket says that a title is not what it seems.
  const [, bracket = ''] = /\(([^,]*).*\)$/.exec(title) ?? [];
  const name = bareTitle(title);
  const [shaped] = kindTitles.find(([, shape]) => shape.test(name)) ?? [];
  if (shaped && shaped !== 'survey' && bracket === '') return shaped;

  const opening = hook.endsWith('…') ? lead.slice(0, OPENING_LENGTH) : hook;
  const texts = [description ?? '', definitions.definingPartOf(opening), bracket].filter(Boolean);
  const defined = definedIn(texts, card);
  if (isPerson(card, defined)) return callingIn(texts, card);

  // A developer or a publisher may be a firm or its founder.
  const calling = defined === 'company' && isGivenAndFamilyName(title) && callingIn(texts, card);
  if (calling && calling !== 'person') return calling;
  if (defined === 'videoGame' && !definitions.onScreen.test(`${description} ${lead}`))
    return 'game';
  if (isFreelyNamed(defined)) return defined;

  const state = definitions.bygone.test(hook) ? 'realm' : 'country';
  const isState = defined === 'country' || defined === 'realm';
  return shaped ?? kindByTitle(card, defined) ?? (isState ? state : defined);
}
