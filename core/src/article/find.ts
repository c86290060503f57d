import { memoized } from '../model/memoized';
import { foldCase } from '../text/fold';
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

const OTHER_SPACE = /[\u00a0\u2009\u202f\n]/g;

const comparable = (text: string): string => foldCase(text).replace(OTHER_SPACE, ' ');

/** Each keystroke searches the whole article again, but need not fold it again. */
const foldedText = memoized((runs: RichText) => comparable(plainText(runs)));

/** The first `MAX_MATCHES` places where the typed text stands, in any case, folded boxes included. */
export function findInArticle(blocks: readonly Block[], typed: string): Match[] {
  const sought = comparable(typed.normalize('NFC').trim().replace(/\s+/g, ' '));
  const matches: Match[] = [];
  if (sought === '') return matches;

  blocks.forEach((block, index) => {
    for (const runs of textsOf(block)) {
      const text = foldedText(runs);

      let start = text.indexOf(sought);
      while (start >= 0 && matches.length < MAX_MATCHES) {
        const end = start + sought.length;
        matches.push({ block: index, runs, start, end });
        start = text.indexOf(sought, end);
      }
    }
  });
  return matches;
}
