import { OPTION_COUNT, WRONG_COUNT, type Draft } from '../question';
import { gapDraft, type Found, type Setting } from './gap';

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
 * Four rising numbers, with the right one equally likely in each place. One with nothing plausible on
 * one side has to stand at that end, so one with only a little room there never stands at an end.
 */
export function numberDraft(setting: Setting, found: Found, scale: Scale): Draft | null {
  const sides = [neighbours(scale, -1), neighbours(scale, 1)];
  const room = Math.min(...sides.map(({ length }) => length));
  const most = room === 0 || room === WRONG_COUNT ? WRONG_COUNT : WRONG_COUNT - 1;
  const [below = [], above = []] = sides.map((side) => side.slice(0, most).map(scale.write));

  const all = [...below.reverse(), found.text, ...above];
  if (all.length < OPTION_COUNT || new Set(all).size < all.length) return null;

  const first = Math.floor(setting.sources.random() * (all.length - WRONG_COUNT));
  return gapDraft(setting, found, all.slice(first, first + OPTION_COUNT), found.text);
}
