import type { Piece } from './pieces';

export const FOLD_BUTTON = { kind: 'foldButton' } as const;

export type Shown = Piece | typeof FOLD_BUTTON;

const isFolded = (piece: Piece): boolean => piece.kind === 'text' && piece.style.folded === true;

/** A text with the button for its pronunciation, which shows if asked for or if Find has a match in it. */
export function withFolds(pieces: readonly Piece[], open: boolean): readonly Shown[] {
  const first = pieces.findIndex(isFolded);
  if (first < 0) return pieces;

  const shows = open || pieces.some((piece) => isFolded(piece) && piece.match);
  const before = pieces.slice(0, first);
  const after = pieces.slice(first).filter((piece) => shows || !isFolded(piece));

  // The button belongs to the name, so it goes ahead of a bracket that has just opened.
  const last = before.at(-1);
  if (last?.kind !== 'text' || !last.text.endsWith(' (')) return [...before, FOLD_BUTTON, ...after];

  const name = { ...last, text: last.text.slice(0, -2) };
  return [...before.slice(0, -1), name, FOLD_BUTTON, { ...last, text: ' (' }, ...after];
}
