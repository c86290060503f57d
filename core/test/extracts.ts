import fc from 'fast-check';
import type { Card } from '../src/model/card';
import { leadAndHook } from '../src/text/hook';
import { makeCard } from './cards';

const MARKS = [...'()[]{}"“”\'.,;:!?…-/ \n\t\u0000\u200e\ud83d', ' ', ' ', '...', '\n  \n'];
const WORDS = [
  'Moss',
  'Işık',
  'is a plant',
  'bitkidir',
  'U.S.',
  'II.',
  '1923',
  '🐙',
  'long '.repeat(40),
];
const FORMULAS = ['x{\\displaystyle x}', 'ab{\\displaystyle {\\frac {a}{b}}}', '{\\displaystyle '];

/** Everything that is hard about an extract, in any order. */
export const messyExtract = fc.string({
  unit: fc.constantFrom(...MARKS, ...WORDS, ...FORMULAS),
  maxLength: 40,
  size: 'max',
});

export function cardFromLead(
  pageId: number,
  title: string,
  extract: string,
  overrides: Partial<Card> = {},
): Card {
  return makeCard(pageId, {
    title,
    ...leadAndHook(extract, overrides.lang ?? 'en', title),
    ...overrides,
  });
}
