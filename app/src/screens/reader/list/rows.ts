import type { Block } from '@learning-feed/core/article/model';
import { progressMarks } from '@learning-feed/core/article/reading';
import type { Body } from '../loading/useBody';

/** A longer list of sources is folded, so that it does not bury what follows the article. */
const MOST_UNFOLDED_SOURCES = 5;

/** A run of blocks that one button shows and hides. `start` is also its identity. */
export interface Fold {
  start: number;
  end: number;
  first: Block;
}

type Content =
  | { kind: 'head' | 'summary' | 'pending' | 'foot' }
  | { kind: 'block'; block: Block; endsFold: boolean }
  | { kind: 'fold'; fold: Fold; open: boolean };

export type Row = Content & {
  /** Of the block that it shows or stands before. The head's is -1. */
  index: number;
  /** The progress at its top and at its bottom. Null until the whole body is parsed. */
  span: readonly [number, number] | null;
};

export const keyOfRow = (row: Row): string =>
  row.kind === 'block' || row.kind === 'fold' ? `${row.kind}${row.index}` : row.kind;

export function foldsOf(blocks: readonly Block[]): Fold[] {
  const folds: Fold[] = [];

  blocks.forEach((block, index) => {
    const { box, reference } = block.place;
    const last = folds.at(-1);
    const continues = last?.end === index && (last.first.kind === 'box' ? box !== null : reference);

    if (last && continues) last.end += 1;
    else if (block.kind === 'box' || reference)
      folds.push({ start: index, end: index + 1, first: block });
  });

  return folds.filter(
    ({ first, start, end }) => first.kind === 'box' || end - start > MOST_UNFOLDED_SOURCES,
  );
}

/** What the list shows, from the lead picture to the licence line. */
export function rowsOf(
  { status, blocks }: Pick<Body, 'status' | 'blocks'>,
  openFolds: readonly number[],
): Row[] {
  const marks = status === 'done' ? progressMarks(blocks) : null;
  const folds = new Map(foldsOf(blocks).map((fold) => [fold.start, fold]));
  const rows: Row[] = [];

  function add(content: Content, index: number): void {
    const next = content.kind === 'block' ? index + 1 : index;
    rows.push({ ...content, index, span: marks && [marks[index] ?? 0, marks[next] ?? 0] });
  }

  add({ kind: 'head' }, -1);
  if (blocks.length === 0) add({ kind: 'summary' }, -1);

  let within = { end: 0, open: true };
  blocks.forEach((block, index) => {
    const fold = folds.get(index);
    if (fold) {
      within = { end: fold.end, open: openFolds.includes(index) };
      add({ kind: 'fold', fold, open: within.open }, index);
    }
    if (block.kind !== 'box' && (within.open || index >= within.end)) {
      add({ kind: 'block', block, endsFold: index + 1 === within.end }, index);
    }
  });

  add({ kind: status === 'done' || status === 'failed' ? 'foot' : 'pending' }, blocks.length);
  return rows;
}
