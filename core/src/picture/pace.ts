import { PICTURE_WIDTHS } from './thumbnail';

const WIDTHS = { widest: PICTURE_WIDTHS.card, usual: 500, narrowest: 330 };
/** Pictures are meant to keep up with a swipe this often. Anything faster is not looking. */
const BRISK_SWIPE_MS = 600;
/** The share of a card's time that its picture may take. The rest is for text, and for catching up. */
const PICTURE_SHARE = 0.85;
const REMEMBERED = 5;

/** How fast the link and the reader have lately been. */
interface Pace {
  /**
   * Milliseconds for each pixel of a picture's width. Its bytes grow with its area and the wait for
   * the first of them not at all, so its time grows about as its width does.
   */
  costs: readonly number[];
  staysMs: readonly number[];
}

export const UNKNOWN_PACE: Pace = { costs: [], staysMs: [BRISK_SWIPE_MS] };

export function afterDownload(pace: Pace, width: number, ms: number): Pace {
  // A tiny picture tells of nothing but the wait.
  if (width < WIDTHS.narrowest) return pace;
  return { ...pace, costs: [...pace.costs, ms / width].slice(-REMEMBERED) };
}

export function afterStay(pace: Pace, ms: number): Pace {
  return { ...pace, staysMs: [...pace.staysMs, ms].slice(-REMEMBERED) };
}

/** The widest pictures that the link brings as fast as the reader uses them. */
export function widthFor({ costs, staysMs }: Pace): number {
  // Text that shares the link only ever slows a picture, so the quicker downloads are believed.
  const cost = [...costs].sort((a, b) => a - b)[Math.floor(costs.length / 3)];
  if (cost === undefined) return WIDTHS.usual;

  const allowedMs = PICTURE_SHARE * Math.max(BRISK_SWIPE_MS, Math.min(...staysMs));
  return Object.values(WIDTHS).find((width) => width * cost <= allowedMs) ?? WIDTHS.narrowest;
}
