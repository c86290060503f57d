import { RULES } from '../../language/languages';
import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, isPersonKind, type Family, type Kind } from '../../model/kind';
import type { Language } from '../../model/language';
import { lexiconOf } from '../lexicon';
import { kindNamedIn } from './kindNamedIn';
import { bareTitle, isGivenAndFamilyName } from './names';

/** Enough of a lead to hold its first sentence, with the other names and dates in it. */
const OPENING_LENGTH = 600;

/** A work or a band may be called anything, so its title says nothing of its kind. */
const FREELY_NAMED: ReadonlySet<Family | Kind> = new Set([
  'works',
  'media',
  'figures',
  'band',
  'company',
]);

const isFreelyNamed = (kind: Kind | undefined): boolean =>
  kind !== undefined && (FREELY_NAMED.has(kind) || FREELY_NAMED.has(familyOf(kind)));

/** "Punic Wars" says more than "a period of Roman history" does. */
const TOLD_BY_NAME: ReadonlySet<Family> = new Set(['conflicts', 'events', 'documents', 'bodies']);

/** Battle is a town, and the Soviet Union was no organisation. */
const SURELY_DEFINED: ReadonlySet<Kind> = new Set([
  'town',
  'country',
  'realm',
  'team',
  'party',
  'organisation',
]);

/** Of the things that a person was, the first named matters most. */
function callingIn(texts: readonly string[], lang: Language): Kind | undefined {
  const separator = new RegExp(`, | (?:${QUIZ_RULES[lang].grammar.conjunctions}) `);
  const parts = texts.flatMap((text) => text.split(separator));
  const part = parts.find((each) => isPersonKind(kindNamedIn(each, lang)));
  return part === undefined ? undefined : kindNamedIn(part, lang);
}

function isPerson({ title, hook, lead, lang }: CardText, defined: Kind | undefined): boolean {
  const { facts } = RULES[lang];
  const quiz = QUIZ_RULES[lang];
  if (isPersonKind(defined) || quiz.definitions.born.test(lead)) return true;

  const named = kindNamedIn(bareTitle(title), lang);
  if (isFreelyNamed(defined) || (named && !isPersonKind(named))) return false;

  const hasName = isGivenAndFamilyName(title) || quiz.names.regnalName.test(bareTitle(title));
  const isUndecided = !defined || defined === 'office' || familyOf(defined) === 'ideas';
  if (hasName && isUndecided) return true;

  const mayBeName = hasName || (isUndecided && !/\d| \p{Ll}+$/u.test(bareTitle(title)));
  return mayBeName && facts.isPerson(lead, hook);
}

function kindByTitle({ title, lang }: CardText, defined: Kind | undefined): Kind | undefined {
  const name = bareTitle(title);
  const [shaped] = QUIZ_RULES[lang].kindTitles.find(([, shape]) => shape.test(name)) ?? [];
  if (shaped) return shaped;

  const country = lexiconOf(lang).countryOf.get(title);
  if (country?.cities.includes(title)) return 'town';
  if (country?.name.endsWith(title)) return 'country';

  const named = kindNamedIn(name, lang);
  if (!named || named === 'realm') return named;
  if (defined && SURELY_DEFINED.has(defined)) return undefined;
  if (isPersonKind(named)) return defined ? undefined : 'office';

  const saysMore = TOLD_BY_NAME.has(familyOf(named));
  return saysMore || !defined || defined === 'concept' ? named : undefined;
}

/** The kind that a card's description, definition or title names. */
export function statedKindOf(card: CardText): Kind | undefined {
  const { title, description, hook, lead, lang } = card;
  const { definingPartOf, bygone } = QUIZ_RULES[lang].definitions;

  const definition = definingPartOf(hook.endsWith('…') ? lead.slice(0, OPENING_LENGTH) : hook);
  const [, bracket = ''] = /\(([^,]*).*\)$/.exec(title) ?? [];
  const texts = [description ?? '', definition, bracket].filter(Boolean);
  const defined = texts.reduce<Kind | undefined>(
    (kind, text) => (kind && kind !== 'concept' ? kind : (kindNamedIn(text, lang) ?? kind)),
    undefined,
  );

  if (isPerson(card, defined)) return callingIn([...texts, ...title.split(' ')], lang) ?? 'person';
  if (isFreelyNamed(defined)) return defined;

  const state = bygone.test(hook) ? 'realm' : 'country';
  return (
    kindByTitle(card, defined) ?? (defined === 'country' || defined === 'realm' ? state : defined)
  );
}
