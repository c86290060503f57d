/** The two halves of a double tap end this close together, in milliseconds and in points. */
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_REACH = 24;

/** A press by a screen reader or a phone's keyboard has no time or place. */
interface Press {
  timestamp?: number;
  pageX?: number;
  pageY?: number;
  /** A browser counts clicks itself, by the reader's own double-click setting. */
  detail?: number;
}

/** Is told of every press in the app, and says if it is the second half of a double tap. */
export type IsSecondTap = (press: Press) => boolean;

export function watchTaps(): IsSecondTap {
  let first = { timestamp: NaN, pageX: NaN, pageY: NaN };

  // The times are the touches' own, so a slow render between the two changes nothing.
  return ({ detail, timestamp = NaN, pageX = NaN, pageY = NaN }) => {
    if (detail !== undefined) return detail === 2;

    const soon = timestamp - first.timestamp < DOUBLE_TAP_MS;
    const near = Math.hypot(pageX - first.pageX, pageY - first.pageY) < DOUBLE_TAP_REACH;
    if (soon && near) return true;

    first = { timestamp, pageX, pageY };
    return false;
  };
}
