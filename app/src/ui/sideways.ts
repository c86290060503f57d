/** Whichever way a finger first moves this far decides between swiping sideways and scrolling. */
export const SIDEWAYS_SLOP = 14;
const COASTING_SECONDS = 0.1;

/** For a pan gesture inside or around something that scrolls up and down. */
export const SIDEWAYS: Record<'activeOffsetX' | 'failOffsetY', [number, number]> = {
  activeOffsetX: [-SIDEWAYS_SLOP, SIDEWAYS_SLOP],
  failOffsetY: [-SIDEWAYS_SLOP, SIDEWAYS_SLOP],
};

/** How far out a swipe that is let go would coast. A flick back shortens it. */
export function sidewaysReach(end: { translationX: number; velocityX: number }): number {
  return Math.sign(end.translationX) * (end.translationX + end.velocityX * COASTING_SECONDS);
}
