import { QUIZ_RULES } from '../../language/quizLanguages';
import type { CardText } from '../../model/card';
import { familyOf, type Family, type Kind } from '../../model/kind';
import { memoized } from '../../model/memoized';
import { leadSentences } from '../../text/hook';
import { lexiconOf } from '../lexicon';
import { kindNamedIn } from './kindNamedIn';
import { bareTitle } from './names';
import { statedKindOf } from './statedKind';
import { votesOf } from './votes';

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

/** A lead on anything at all may name these. */
const NAMED_IN_PASSING: ReadonlySet<Family> = new Set([
  'people',
  'times',
  'ideas',
  'surveys',
  'speech',
  'honours',
  'standards',
]);

const FEWEST_VOTES = 3;

/** Whether a title has neither a number nor a capital past its first letter. */
export const isPlain = (title: string): boolean => !/\d|.\p{Lu}/u.test(bareTitle(title));

/** Whether the lead writes the title in lower case. */
export function isCommonNoun({ title, lead, lang }: CardText): boolean {
  const name = QUIZ_RULES[lang].grammar.lowerCase(bareTitle(title));
  return isPlain(title) && lead.includes(` ${name.length > 4 ? name.slice(0, -1) : name}`);
}

/** A particular thing is defined by a date, a place or a maker. */
const hasParticulars = ({ hook }: CardText): boolean => / [\p{Lu}\d]/u.test(hook);

/** What a card is surely about. Only this makes it a wrong option for another. */
export const sureKindOf = memoized((card: CardText): Kind => {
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

/** The noun that a later sentence defines it by, or failing that the one that its lead uses most. */
function guessedKindOf(card: CardText): Kind {
  const { lead, lang, title } = card;
  const { definingPartOf } = QUIZ_RULES[lang].definitions;

  function likelyKindIn(text: string): Kind | undefined {
    const kind = kindNamedIn(text, lang);
    return kind && !NAMED_IN_PASSING.has(familyOf(kind)) ? kind : undefined;
  }

  const defined = leadSentences(lead, lang, title)
    .slice(1, 4)
    .map(definingPartOf)
    .map(likelyKindIn);
  const voted = votesOf(card, likelyKindIn).find(({ votes }) => votes >= FEWEST_VOTES);
  return defined.find(Boolean) ?? voted?.value ?? 'unknown';
}

/** What a card is about, or seems to be. */
export const kindOf = memoized((card: CardText): Kind =>
  sureKindOf(card) === 'unknown' ? guessedKindOf(card) : sureKindOf(card),
);
