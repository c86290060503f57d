import fc from 'fast-check';
import type { Card } from '../src/model/card';
import { hookOf } from '../src/text/hook';
import { cleanLead } from '../src/text/lead';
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
  const hook = hookOf(extract, overrides.lang ?? 'en', title);
  return makeCard(pageId, {
    title,
    hook,
    lead: cleanLead(extract, overrides.lang ?? 'en'),
    ...overrides,
  });
}
