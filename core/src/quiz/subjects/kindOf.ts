import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, type Family, type Kind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { lexiconOf } from '../lexicon';
import { bareTitle, isPlain } from './names';
import { statedKindOf } from './statedKind';

/** "Volcano" is no mountain beside Etna, and "Pope" no person. This is what such titles are. */
const IN_GENERAL: Partial<Record<Family, Kind>> = {
  people: 'office',
  territories: 'concept',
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

/** Whether the lead writes the title in lower case. */
export function isCommonNoun({ title, lead, lang }: CardText): boolean {
  const name = QUIZ_RULES[lang].grammar.lowerCase(bareTitle(title));
  return isPlain(title) && lead.includes(` ${name.length > 4 ? name.slice(0, -1) : name}`);
}

const LATIN = /^[A-Z][a-z]+(?:(?: [a-z]+){0,2}(?:us|a|um|is|ae|es)| [a-z]+(?:[^s]i|e|x|on|ns))$/;

/** How a title is made, which a reader sees before what it means. */
export const formOf = memoized((card: CardText): 'common' | 'proper' | 'genus' | 'species' => {
  const name = bareTitle(card.title);
  if (isCommonNoun(card)) return 'common';
  if (familyOf(kindOf(card)) === 'life') {
    if (!LATIN.test(name)) return 'common';
    return name.includes(' ') ? 'species' : 'genus';
  }
  return isPlain(name) && (name.includes(' ') || !hasParticulars(card)) ? 'common' : 'proper';
});

export const isLatin = (card: CardText): boolean => ['genus', 'species'].includes(formOf(card));

/** A particular thing is defined by a date, a place or a maker. */
const hasParticulars = ({ hook }: CardText): boolean => / [\p{Lu}\d]/u.test(hook);

/** What a card is about. */
export const kindOf = memoized((card: CardText): Kind => {
  const kind = statedKindOf(card);
  const isPhrase = bareTitle(card.title).includes(' ');

  if (!kind) {
    const isIdea =
      isCommonNoun(card) || (isPlain(card.title) && (isPhrase || !hasParticulars(card)));
    return isIdea ? 'concept' : 'unknown';
  }

  // "Disease" is true of every disease, so it cannot stand among them. "Cat" is still a mammal.
  const { kindNouns, grammar } = QUIZ_RULES[card.lang];
  const noun = grammar.lowerCase(card.title);
  if (kindNouns[kind]?.startsWith(`${noun},`)) return IN_GENERAL[familyOf(kind)] ?? 'concept';

  const isParticular = (isPhrase || card.title.endsWith(')')) && hasParticulars(card);
  const isKindNoun =
    lexiconOf(card.lang).kindOfNoun.get(noun) === kind && !card.hook.includes(` ${card.title}`);
  const isGeneral = isKindNoun || (isCommonNoun(card) && !isParticular);
  return (isGeneral && IN_GENERAL[familyOf(kind)]) || kind;
});
