import { memoized } from '../model/memoized';
import { searchable } from '../text/searchable';
import type { Block, RichText } from './model';
import { plainText, textsOf } from './text';

export interface Match {
  /** The index of its block. */
  block: number;
  /** The very array that the block holds: a view finds its matches by `match.runs === runs`. */
  runs: RichText;
  /** Offsets into `plainText(runs)`. A match may cross from one run into the next. */
  start: number;
  end: number;
}

/** One common letter occurs tens of thousands of times. */
export const MAX_MATCHES = 1_000;

/** Each keystroke searches the whole article again, but need not fold it again. */
const foldedText = memoized((runs: RichText) => searchable(plainText(runs)));

/** The characters that fold to another length, such as "ß" and a soft hyphen, in order. */
const resized = memoized((runs: RichText) =>
  [...plainText(runs).matchAll(/[^ -~]/gu)]
    .map(({ 0: sign, index }) => ({ index, length: sign.length, folded: searchable(sign).length }))
    .filter(({ length, folded }) => length !== folded),
);

/** Where an offset into the folded text lies in the text. A match takes whole letters, with their accents. */
function unfolded(runs: RichText, offset: number, edge: 'start' | 'end'): number {
  let at = offset;

  for (const { index, length, folded } of resized(runs)) {
    if (at >= index + folded) at += length - folded;
    else if (at > index) return edge === 'start' ? index : index + length;
    else break;
  }
  return at;
}

/**
 * The first `MAX_MATCHES` places where the typed text stands, folded boxes included, whatever its
 * case, accents and kinds of dash.
 */
export function findInArticle(blocks: readonly Block[], typed: string): Match[] {
  const sought = searchable(typed).trim().replace(/ +/g, ' ');
  const matches: Match[] = [];
  if (sought === '') return matches;

  blocks.forEach((block, index) => {
    for (const runs of textsOf(block)) {
      const text = foldedText(runs);
      let end = 0;

      let at = text.indexOf(sought);
      while (at >= 0 && matches.length < MAX_MATCHES) {
        const start = unfolded(runs, at, 'start');
        // "s" stands twice in one "ß".
        if (start >= end) {
          end = unfolded(runs, at + sought.length, 'end');
          matches.push({ block: index, runs, start, end });
        }
        at = text.indexOf(sought, at + sought.length);
      }
    }
  });
  return matches;
}
