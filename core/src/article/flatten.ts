import { BLOCK_LIMITS } from './limits';
import type { Block, Figure, RichText, Run, TextRun } from './model';
import { plainText } from './text';

/** A figure that has to stand among text is scaled down to this many points. */
const MAX_PICTURE_WIDTH = 160;

export const plain = (text: string): TextRun => ({ kind: 'text', text, style: {} });

const LINE_BREAK = plain('\n');
const DOT = plain(' · ');

function joined(texts: readonly RichText[], separator: Run): RichText {
  if (texts.length < 2) return texts[0] ?? [];

  const runs: Run[] = [];
  for (const text of texts) {
    if (runs.length > 0 && text.length > 0) runs.push(separator);
    runs.push(...text);
  }
  return runs;
}

export function sideBySide(texts: readonly RichText[]): RichText {
  return joined(texts, DOT);
}

function figureRuns({ picture, caption }: Figure): RichText {
  const width = Math.min(picture.width, MAX_PICTURE_WIDTH);
  const height = Math.ceil((picture.height * width) / picture.width);
  const run: Run = { kind: 'picture', text: '', picture: { ...picture, width, height } };
  return joined([[run], caption], LINE_BREAK);
}

function blockRuns(block: Block): RichText {
  switch (block.kind) {
    case 'box':
    case 'chart':
      return [];
    case 'fact':
      return sideBySide([block.label, block.value]);
    case 'figure':
      return figureRuns(block);
    case 'gallery':
      return joined(block.figures.map(figureRuns), LINE_BREAK);
    case 'table': {
      const rows = Array.from({ length: block.rowCount }, (): RichText[] => []);
      for (const cell of block.cells) rows[cell.row]?.push(cell.runs);
      return joined(rows.map(sideBySide), LINE_BREAK);
    }
    case 'heading':
    case 'branch':
      return block.runs;
    default: {
      if (block.marker === null) return block.runs;
      const indent = '\u2003'.repeat(Math.max(block.place.depth - 1, 0));
      return [plain(`${indent}${block.marker} `), ...block.runs];
    }
  }
}

export function lengthOf(blocks: readonly Block[]): number {
  return blocks.reduce((length, block) => length + block.length, 0);
}

export function anchorsOf(blocks: readonly Block[]): string[] {
  return blocks.flatMap((block) => block.anchors);
}

/** Blocks as the lines of one text, for a cell or a caption. Null if they are too long, or drawn. */
export function flatten(blocks: readonly Block[]): RichText | null {
  const { textLength, textRuns } = BLOCK_LIMITS;
  if (blocks.length > textRuns || lengthOf(blocks) > textLength) return null;
  if (blocks.some(({ kind }) => kind === 'chart' || kind === 'branch')) return null;

  const runs = joined(blocks.map(blockRuns), LINE_BREAK);
  return runs.length > textRuns || plainText(runs).length > textLength ? null : runs;
}
