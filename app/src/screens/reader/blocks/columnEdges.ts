import { sum } from '@learning-feed/core/model/numbers';

export const CELL_PADDING = 8;
/** In ems. A wider column holds prose, and gives up the excess if the table then fits. */
const WRAPPABLE = 7.5;
/** If the table scrolls even so, it gives up only this share, to keep its rows low. */
const SHARE_WHEN_SCROLLING = 0.4;
/** The columns that stay in view take at most this share of the room. */
const MOST_FIXED = 0.5;
/** In points. A narrower first column holds a rank or a colour, and the names are in the next. */
const LEAST_NAMING = 64;

/** Where each column starts, and last of all where the table ends: at `room`, or else beyond it. */
export function columnEdges(columns: readonly number[], em: number, room: number): number[] {
  const wanted = columns.map((ems) => ems * em + 2 * CELL_PADDING + 1);
  const spare = columns.map((ems) => Math.max(0, ems - WRAPPABLE) * em);
  const excess = sum(wanted) - room;

  const shares = excess < 0 ? wanted : spare;
  const rate = excess > sum(spare) ? SHARE_WHEN_SCROLLING : excess / sum(shares) || 0;
  const widths = wanted.map((width, column) => width - rate * (shares[column] ?? 0));
  if (excess > sum(spare) && widths.length > 1) {
    widths[0] = Math.min(widths[0] ?? 0, Math.floor(room * MOST_FIXED));
  }

  return [0, ...widths.map((_, column) => Math.round(sum(widths.slice(0, column + 1))))];
}

/** How many columns name the rows, and so stay in view while the table scrolls. */
export function fixedColumns(
  [, first = 0, second = 0, third]: readonly number[],
  room: number,
): number {
  const hasBoth = third !== undefined && second <= room * MOST_FIXED + LEAST_NAMING;
  return first < LEAST_NAMING && hasBoth ? 2 : 1;
}
