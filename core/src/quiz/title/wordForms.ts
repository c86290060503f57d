import { QUIZ_RULES } from '../../language/quizLanguages';
import type { Language } from '../../model/language';

const SHORTEST_STEM = 3;

/** A word this long is recognisable inside another, or by how it begins. */
const RECOGNISABLE = 5;
const LONG_ROOT = 6;

/** The word itself, and whatever it may be an inflected form of. */
function stemsOf(word: string, lang: Language): string[] {
  const { grammar } = QUIZ_RULES[lang];
  const cuts: string[] = [];

  for (let end = SHORTEST_STEM; end < word.length; end += 1) {
    if (grammar.endings.test(word.slice(end))) cuts.push(word.slice(0, end));
  }
  return grammar.stemsOf(word, cuts);
}

function beginAlike(a: string, b: string, length: number): boolean {
  return a.length >= length && b.startsWith(a.slice(0, length));
}

/** "Astronomy" and "astronomer", but not "transport" and "translate". */
function shareRoot(a: string, b: string): boolean {
  return beginAlike(a, b, Math.max(RECOGNISABLE, Math.min(a.length - 2, b.length - 2, LONG_ROOT)));
}

/** "Karadelik" holds "delik". */
function holds(compound: string, part: string): boolean {
  return part.length >= RECOGNISABLE && compound.includes(part);
}

/** A test for the words that would give `titleWord` away. All words are accent-folded. */
export function formsOf(titleWord: string, lang: Language): (word: string) => boolean {
  if (titleWord.length === 1) return (word) => word === titleWord;

  const { endings } = QUIZ_RULES[lang].grammar;
  const stems = stemsOf(titleWord, lang);
  return (word) =>
    stems.some((stem) => word.startsWith(stem) && endings.test(word.slice(stem.length))) ||
    shareRoot(titleWord, word) ||
    holds(word, titleWord) ||
    holds(titleWord, word);
}

function consonantsOf(name: string): string {
  return name
    .replace(/(?!^)[aeiouyh]/g, '')
    .replace(/[cq]/g, 'k')
    .replaceAll('w', 'v')
    .replace(/(.)\1/g, '$1');
}

/** Whether two accent-folded names are spellings of one: "Mohamed" and "Muhammad". */
export function soundAlike(a: string, b: string): boolean {
  if (Math.min(a.length, b.length) < RECOGNISABLE) return false;

  const consonants = consonantsOf(a);
  return (
    beginAlike(a, b, RECOGNISABLE) ||
    (consonants.length >= SHORTEST_STEM && consonants === consonantsOf(b))
  );
}
