import { OPTION_COUNT, WRONG_COUNT, type Draft } from '../question';
import { gapDraft, type Found, type Setting } from './gap';

const MIDDLE_FIRST = [1, 2, 0, 3];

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
 * Four rising numbers, with the right one equally likely in each place. Where one side has too few
 * plausible numbers it takes the opposite place, so it is still at an end as often as between.
 */
export function numberDraft(setting: Setting, found: Found, scale: Scale): Draft | null {
  const [below, above] = [neighbours(scale, -1), neighbours(scale, 1)];
  const drawn = Math.floor(setting.sources.random() * OPTION_COUNT);
  const place = [drawn, WRONG_COUNT - drawn, ...MIDDLE_FIRST].find(
    (at) => at <= below.length && WRONG_COUNT - at <= above.length,
  );
  if (place === undefined) return null;

  const options = [
    ...below.slice(0, place).reverse().map(scale.write),
    found.text,
    ...above.slice(0, WRONG_COUNT - place).map(scale.write),
  ];
  return new Set(options).size === OPTION_COUNT
    ? gapDraft(setting, found, options, found.text)
    : null;
}
