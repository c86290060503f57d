import { PINNED_FONT_SCALE } from '../../../ui/theme';

/** In points, for a short, a middling and a long question. */
const POINTS = { most: [28, 25, 22], least: [18, 15, 15], tiny: [17, 15, 13] } as const;
const LENGTHS = { short: 90, middling: 170 };
const STEP = 0.88;

/** What can scroll need not be set as tight as what cannot. */
export const LAST_STEP = { scrolling: 3, fixed: 9 };

export interface Fit {
  /** The question's size. It stays the largest text at every step. */
  points: number;
  /** How far its text follows the system's size. */
  mostFontScale: number;
  compact: boolean;
  /** The picture waits for the answer, and then stands beside the title. */
  smallPicture: boolean;
  /** After the answer, only the right option and a wrongly chosen one stay. */
  fewOptions: boolean;
  extraFact: boolean;
  /** The last resort, for the longest questions on the smallest phones. */
  tiny: boolean;
}

function lengthOf({ length }: string): 0 | 1 | 2 {
  if (length <= LENGTHS.short) return 0;
  return length <= LENGTHS.middling ? 1 : 2;
}

/** How a question is set after so many steps of making room. */
export function fitAt(step: number, prompt: string): Fit {
  const length = lengthOf(prompt);
  const tiny = step >= 6;

  return {
    points: Math.max(POINTS[tiny ? 'tiny' : 'least'][length], POINTS.most[length] * STEP ** step),
    mostFontScale: Math.max(1, PINNED_FONT_SCALE * STEP ** Math.max(0, step - 5)),
    compact: step >= 1,
    smallPicture: step >= 2,
    fewOptions: step >= 3,
    extraFact: step < 5,
    tiny,
  };
}
