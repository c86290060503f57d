import type { Wording } from '@learning-feed/core/feed/wording';
import { clamp } from '@learning-feed/core/model/numbers';
import { MOST_FONT_SCALE, PINNED_FONT_SCALE } from '../../../ui/theme';

/** In points, for a short, a middling and a long text. */
const POINTS = {
  tall: {
    title: [31, 27, 23],
    fact: [24, 22, 20],
    firstSentence: [21, 20, 19],
    opening: [28, 24, 21],
    hook: 14,
    year: 64,
  },
  short: {
    title: [23, 21, 19],
    fact: [18, 17, 16],
    firstSentence: [17, 16, 15],
    opening: [21, 19, 17],
    hook: 13,
    year: 40,
  },
} as const;
/** The most characters in a short and in a middling text. */
const LENGTHS = { title: [22, 48], sentence: [90, 160] } as const;
const SMALLEST_HOOK = 11;
/** The title stays at least this much larger than the line. */
const TITLE_LEAD = 1.12;

export interface TypeSizes {
  title: number;
  line: number;
  /** For a line that has no title before it. */
  opening: number;
  hook: number;
  year: number;
}

interface Setting {
  short: boolean;
  fontScale: number;
  /** Below 1 where the text would not fit even without the picture. */
  squeeze: number;
}

function stepOf({ length }: string, [short, middling]: readonly [number, number]): 0 | 1 | 2 {
  if (length <= short) return 0;
  return length <= middling ? 1 : 2;
}

export function typeSizes(
  text: Wording & { title: string },
  { short, fontScale, squeeze }: Setting,
): TypeSizes {
  const points = POINTS[short ? 'short' : 'tall'];
  const scale = squeeze * clamp(fontScale, 1, PINNED_FONT_SCALE);
  const displayScale = squeeze * clamp(fontScale, 1, MOST_FONT_SCALE.display);

  const step = stepOf(text.line, LENGTHS.sentence);
  const line = points[text.hook === null ? 'firstSentence' : 'fact'][step] * scale;
  const title = points.title[stepOf(text.title, LENGTHS.title)] * displayScale;

  return {
    title,
    line: Math.min(line, title / TITLE_LEAD),
    opening: points.opening[step] * displayScale,
    hook: Math.max(SMALLEST_HOOK, points.hook * scale),
    year: points.year * squeeze,
  };
}
