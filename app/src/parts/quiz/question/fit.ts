import { PINNED_FONT_SCALE } from '../../../ui/theme';

/** In points, for a short, a middling and a long question. */
const POINTS = [28, 25, 22] as const;
const LENGTHS = { short: 90, middling: 170 };
const SMALLEST = { usual: 15, tiny: 13 };
const STEP = 0.88;

/** From here on a step takes something away, which only a page that cannot scroll needs. */
export const LAST_WHOLE_STEP = 2;
export const LAST_STEP = 9;

export interface Fit {
  /** The question's size. It stays the largest text at every step. */
  points: number;
  /** How far its text follows the system's size. */
  mostFontScale: number;
  compact: boolean;
  /** After the answer, the picture stands beside the title. */
  smallPicture: boolean;
  /** After the answer, only the right option and a wrongly chosen one stay. */
  fewOptions: boolean;
  extraFact: boolean;
  /** The last resort, for the longest questions on the smallest phones. */
  tiny: boolean;
}

function startingPoints({ length }: string): number {
  if (length <= LENGTHS.short) return POINTS[0];
  return POINTS[length <= LENGTHS.middling ? 1 : 2];
}

/** How a question is set after so many steps of making room. */
export function fitAt(step: number, prompt: string): Fit {
  const tiny = step >= 6;

  return {
    points: Math.max(SMALLEST[tiny ? 'tiny' : 'usual'], startingPoints(prompt) * STEP ** step),
    mostFontScale: Math.max(1, PINNED_FONT_SCALE * STEP ** Math.max(0, step - 5)),
    compact: step >= 1,
    smallPicture: step >= 2,
    fewOptions: step >= 3,
    extraFact: step < 5,
    tiny,
  };
}
