import type { Subject } from '../language/factRules';
import { RULES } from '../language/languages';
import type { LanguageRules } from '../language/rules';
import type { CardText } from '../model/card';
import { memoized } from '../model/memoized';
import { foldCase } from '../text/fold';
import { nameIn } from '../text/hook';
import { wordSet, wordsOf } from '../text/words';

/** Words that begin with the same five letters are taken for forms of one. */
const STEM_LENGTH = 5;
const SHORTEST_STEM = 3;

const listsOf = memoized(({ facts }: LanguageRules) => ({
  smallWords: wordSet(foldCase(facts.smallWords)),
  synonyms: foldCase(facts.synonyms).trim().split('\n').map(wordsOf),
}));

function anyFormOf(words: readonly string[]): (word: string) => boolean {
  const stems = new Set(words.map((word) => word.slice(0, STEM_LENGTH)));

  return (word) => {
    const stem = foldCase(word.slice(0, STEM_LENGTH));
    return (
      stems.has(stem) || stems.has(stem.slice(0, -1)) || stems.has(stem.slice(0, SHORTEST_STEM))
    );
  };
}

export function subjectOf({ lang, title, hook, lead }: CardText, firstSentence: string): Subject {
  const { smallWords, synonyms } = listsOf(RULES[lang]);
  const wordsIn = (text: string): string[] =>
    wordsOf(foldCase(text)).filter((word) => word.length > 1 && !smallWords.has(word));

  const [, openingName = ''] = RULES[lang].facts.openingName.exec(hook) ?? [];
  const named = wordsIn(nameIn(title));
  const isPerson = RULES[lang].facts.isPerson(lead, firstSentence);
  const called = wordsIn(openingName);
  const isPartOfName = anyFormOf([...named, ...called]);
  const initials = named
    .map((word) => word.charAt(0))
    .join('')
    .toUpperCase();
  const isAcronym = (word: string): boolean =>
    initials.length > 1 && (word === initials || word === `${initials}s`);
  const isOneWord = isPerson || named.length < 2 || called.length === 1;

  // A reader takes "the film" for the subject even where the hook was cut before that word.
  const [, kind = ''] = RULES[lang].facts.kind.exec(firstSentence) ?? [];
  const shown = wordsIn(`${title} ${hook} ${kind}`);
  const kinds = [...wordsIn(kind), ...named.slice(-1)];
  const isShown = anyFormOf(shown);
  const meansOneOf = (word: string, isOne: (word: string) => boolean): boolean =>
    synonyms.some((group) => group.includes(foldCase(word)) && group.some(isOne));

  return {
    lead,
    hook,
    isPerson,
    isName: (word) => isPartOfName(word) || isAcronym(word),
    isNamedIn(text) {
      const words = wordsOf(text);
      return words.some(isAcronym) || words.filter(isPartOfName).length >= (isOneWord ? 1 : 2);
    },
    isKind: (word) =>
      !isPerson && (kinds.some(anyFormOf([foldCase(word)])) || meansOneOf(word, anyFormOf(kinds))),
    isKnown: (word) =>
      isShown(word) ||
      shown.some((each) => word.length >= SHORTEST_STEM && each.startsWith(foldCase(word))) ||
      meansOneOf(word, isShown),
  };
}
