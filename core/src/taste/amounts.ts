export interface Shift {
  from: number;
  to: number;
}

/** Four decimals keep a stored profile small. */
export const rounded = (value: number): number => Math.round(value * 1e4) / 1e4 || 0;

/** The value without an earlier shift. What of it has since faded towards `rest` is not taken twice. */
export function takenBack(value: number, { from, to }: Shift, rest: number): number {
  return rounded(Math.max(value - (to - from), Math.min(value, from, rest)));
}
