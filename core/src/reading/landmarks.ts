import type { Block } from '../article/model';
import { progressMarks } from '../article/reading';
import { plainText, textsOf, withoutMarks } from '../article/text';
import { memoized } from '../model/memoized';
import { sum } from '../model/numbers';
import { hashOf } from '../text/hash';
import { blockOfFirstVersion } from './firstVersion';
import type { Landmarks, Line, Position } from './line';

/** So many characters make a block's opening, or its ending. */
const HASHED_LENGTH = 60;
const WEIGHTS = { opening: 4, ending: 4, before: 3, after: 2, section: 1 } as const;
const HASHES = ['opening', 'ending', 'before', 'after', 'section'] as const;

/** Footnote marks are left out, since one new source renumbers them all. */
const endsOf = memoized((block: Block) => {
  const texts = textsOf(block);
  const first = plainText(withoutMarks(texts[0] ?? []));
  const last = texts.length > 1 ? plainText(withoutMarks(texts.at(-1) ?? [])) : first;

  return {
    opening: hashOf(first.slice(0, HASHED_LENGTH)),
    ending: hashOf(last.slice(-HASHED_LENGTH)),
  };
});

const landmarksOf = memoized((blocks: readonly Block[]): Landmarks[] => {
  const ends = blocks.map(endsOf);
  const marks = progressMarks(blocks);
  let heading = -1;

  return ends.map(({ opening, ending }, index) => {
    if (blocks[index]?.kind === 'heading') heading = index;

    return {
      opening,
      ending,
      before: ends[index - 1]?.opening ?? 0,
      after: ends[index + 1]?.opening ?? 0,
      section: ends[heading]?.opening ?? 0,
      offset: index - heading,
      progress: marks[index] ?? 0,
    };
  });
});

export function lineAt(blocks: readonly Block[], { block, share }: Position): Line {
  return { block, share, landmarks: landmarksOf(blocks)[block] ?? null };
}

function likeness(sought: Landmarks, other: Landmarks): number {
  return sum(
    HASHES.map((name) => (sought[name] && sought[name] === other[name] ? WEIGHTS[name] : 0)),
  );
}

function likestBlock(all: readonly Landmarks[], sought: Landmarks): number {
  // The offset only settles ties, so it takes off less than any landmark adds.
  const scores = all.map((other) => {
    const distance = Math.abs(other.offset - sought.offset);
    return likeness(sought, other) - distance / (distance + 1);
  });
  const best = scores.reduce((most, score) => Math.max(most, score), 0);

  if (best > 0) return scores.indexOf(best);
  return all.filter(({ progress }) => progress <= sought.progress).length - 1;
}

/** Where a stored line is in these blocks. Until they are `whole`, null unless it is there unchanged. */
export function findLine(blocks: readonly Block[], line: Line, whole: boolean): Position | null {
  const { landmarks: sought, share } = line;
  if (!sought) return whole ? { block: blockOfFirstVersion(blocks, line.block), share } : null;
  if (!whole && blocks.length <= line.block) return null;

  const all = landmarksOf(blocks);
  const block = likestBlock(all, sought);
  const found = all[block];
  if (!found || (!whole && likeness(sought, found) < likeness(sought, sought))) return null;

  const isSameText = found.opening === sought.opening || found.ending === sought.ending;
  return { block, share: isSameText ? share : 0 };
}
