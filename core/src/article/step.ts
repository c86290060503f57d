/**
 * A phone's timers fire once a frame, so a step has to use most of those 16 ms. The rest is for
 * taps, and for a garbage collection that falls in the step. Scrolling has a thread of its own.
 */
export const STEP_MS = 10;
