import type { Span } from '../../text/words';
import { OPTION_COUNT, WRONG_COUNT, type Draft } from '../question';
import { gapDraft, type Setting } from './gap';

export interface Found extends Span {
  text: string;
}

export function foundBy(pattern: RegExp, sentence: string): Found[] {
  return Array.from(sentence.matchAll(pattern), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

interface Scale {
  value: number;
  /** The next plausible number below (-1) or above (1) another. Null where there is none. */
  next(from: number, direction: -1 | 1): number | null;
  write(value: number): string;
}

function neighbours({ value, next }: Scale, direction: -1 | 1): number[] {
  const found: number[] = [];

  for (let at = next(value, direction); at !== null; at = next(at, direction)) {
    if (found.push(at) === WRONG_COUNT) break;
  }
  return found;
}

/**
 * Four rising numbers. A number is asked only if it has three plausible ones on each side, so the
 * right one is as often lowest or highest as in between.
 */
export function numberDraft(setting: Setting, found: Found, scale: Scale): Draft | null {
  const below = neighbours(scale, -1).reverse().map(scale.write);
  const above = neighbours(scale, 1).map(scale.write);
  const all = [...below, found.text, ...above];
  if (new Set(all).size < 2 * WRONG_COUNT + 1) return null;

  const first = Math.floor(setting.sources.random() * OPTION_COUNT);
  return gapDraft(setting, found, all.slice(first, first + OPTION_COUNT), found.text);
}
