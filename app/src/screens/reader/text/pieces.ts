import type { Match } from '@learning-feed/core/article/find';
import type { Direction, RichText, Run } from '@learning-feed/core/article/model';
import { sliceRuns } from '@learning-feed/core/article/text';

/** A run, or the part of one that lies inside or outside a match. */
export type Piece = Run & {
  match?: Match;
  /** For digits under a bar, the start of their number. */
  stem?: string;
  /** The last of the text's cuts before it. */
  stretch?: number;
};

const ISOLATES: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' };
const END_OF_ISOLATE = '\u2069';
const WORD_JOINER = '\u2060';
const NUMBER_SO_FAR = /[\d.,]{1,12}$/;

function cutAtMatches(runs: RichText, matches: readonly Match[]): Piece[] {
  let passed = 0;

  return runs.flatMap((run): Piece[] => {
    const from = passed;
    passed += run.text.length;
    const own = matches.filter(({ start, end }) => start < passed && end > from);
    if (own.length === 0 || run.kind !== 'text') return [{ ...run, match: own[0] }];

    const pieces: Piece[] = [];
    let cut = 0;
    for (const match of own) {
      const start = Math.max(match.start - from, 0);
      pieces.push({ ...run, text: run.text.slice(cut, start) });
      cut = match.end - from;
      pieces.push({ ...run, text: run.text.slice(start, cut), match });
    }
    return [...pieces, { ...run, text: run.text.slice(cut) }].filter(({ text }) => text !== '');
  });
}

const directionOf = (piece: Piece | undefined): Direction | undefined =>
  piece?.kind === 'text' ? piece.style.direction : undefined;

/** Fences off a phrase that runs the other way, so that it takes no number or bracket with it. */
function isolated(piece: Piece, index: number, pieces: readonly Piece[]): Piece {
  const direction = directionOf(piece);
  if (!direction || piece.kind !== 'text') return piece;

  const opening = directionOf(pieces[index - 1]) === direction ? '' : ISOLATES[direction];
  const closing = directionOf(pieces[index + 1]) === direction ? '' : END_OF_ISOLATE;
  return { ...piece, text: opening + piece.text + closing };
}

/** Keeps a mark such as "[3]" from starting a line of its own. */
function tied(piece: Piece): Piece[] {
  const isMark = piece.kind === 'text' && piece.style.script && piece.text.startsWith('[');
  return isMark ? [{ kind: 'text', text: WORD_JOINER, style: {} }, piece] : [piece];
}

const isBarred = (piece: Piece | undefined): boolean =>
  piece?.kind === 'text' && piece.style.bar === true;

function stemOf(piece: Piece | undefined, next: Piece | undefined): string {
  const isPlain = piece?.kind === 'text' && !piece.style.script && !isBarred(piece);
  return (isPlain && isBarred(next) && NUMBER_SO_FAR.exec(piece.text)?.[0]) || '';
}

/** Barred digits are a view, before which a line may break. So they take their whole number along. */
function joinedToBar(piece: Piece, index: number, pieces: readonly Piece[]): Piece {
  const stem = stemOf(pieces[index - 1], piece);
  if (stem) return { ...piece, stem };

  const given = stemOf(piece, pieces[index + 1]);
  return given && piece.kind === 'text'
    ? { ...piece, text: piece.text.slice(0, -given.length) }
    : piece;
}

function cutAt(runs: RichText, cuts: readonly number[]): Piece[] {
  return cuts.flatMap((stretch, index) =>
    sliceRuns(runs, stretch, cuts[index + 1] ?? Infinity).map((run) => ({ ...run, stretch })),
  );
}

/** `matches` may be those of the whole article. No piece crosses one of `cuts`, which rise from 0. */
export function piecesOf(
  runs: RichText,
  matches: readonly Match[],
  cuts?: readonly number[],
): Piece[] {
  const own = matches.filter((match) => match.runs === runs);
  const parts = cuts ? cutAt(runs, cuts) : runs;

  return (own.length > 0 ? cutAtMatches(parts, own) : parts)
    .map(joinedToBar)
    .map(isolated)
    .flatMap(tied);
}
