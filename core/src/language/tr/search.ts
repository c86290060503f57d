import type { Reading, SearchRules } from '../searchRules';

/** What each key stands in for on a keyboard without Turkish letters. */
const TURKISH_LETTERS: Record<string, string> = { c: 'ç', g: 'ğ', i: 'ı', o: 'ö', s: 'ş', u: 'ü' };

/** For each vowel, those that follow it by vowel harmony, and those that do in loanwords and compounds. */
const NEXT_VOWELS: Record<string, readonly [native: string, borrowed: string]> = {
  a: ['aı', 'eiou'],
  ı: ['aı', 'ei'],
  o: ['au', 'eio'],
  u: ['au', 'eio'],
  e: ['ei', 'aou'],
  i: ['ei', 'aou'],
  ö: ['eü', 'au'],
  ü: ['eü', 'ai'],
};

const USUAL = 0;
const COMMON = 0.5;
const UNUSUAL = 1;
const RARE = 2.5;

function vowelCost(vowel: string, before: string): number {
  const previous = /([aeıioöuü])[^aeıioöuü]*$/.exec(before)?.[1] ?? '';
  const [native, borrowed] = NEXT_VOWELS[previous] ?? ['aeiouöü', 'ı'];

  if (native.includes(vowel)) return USUAL;
  return borrowed.includes(vowel) ? UNUSUAL : RARE;
}

function costOf(letter: string, before: string, after: string): number {
  const followsVowel = /[aeıioöuü]$/.test(before);
  const wantsVoiceless = before === '' || after === '' || /[çfhkpsşt]$/.test(before);

  switch (letter) {
    case 'g':
      return followsVowel ? UNUSUAL : USUAL;
    case 'ğ':
      return followsVowel ? USUAL : Infinity;
    case 'c':
      return wantsVoiceless ? UNUSUAL : USUAL;
    case 'ç':
      return wantsVoiceless ? USUAL : COMMON;
    case 'ş':
      return before === '' ? UNUSUAL : COMMON;
    default:
      return letter in NEXT_VOWELS ? vowelCost(letter, before) : USUAL;
  }
}

export const search: SearchRules = {
  lowerCase: (text) => text.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase(),

  readings: (typed, before, after) =>
    [...(typed + (TURKISH_LETTERS[typed] ?? ''))]
      .map((letter): Reading => [letter, costOf(letter, before, after)])
      .filter(([, cost]) => cost < Infinity),
};
