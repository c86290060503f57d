import type { Article, Block, RichText, Run } from './model';
import { plainForm } from './plainForm';

export function plainText(runs: RichText): string {
  return runs.reduce((text, run) => text + run.text, '');
}

/** The runs between two offsets of their plain text. A formula or a picture goes where it starts. */
export function sliceRuns(runs: RichText, start: number, end: number): RichText {
  const slice: Run[] = [];
  let from = 0;

  for (const run of runs) {
    if (from >= end) break;

    const to = from + run.text.length;
    if (from >= start && (to <= end || run.kind !== 'text')) slice.push(run);
    else if (to > start && run.kind === 'text')
      slice.push({ ...run, text: run.text.slice(Math.max(start - from, 0), end - from) });
    from = to;
  }
  return slice;
}

/** Without the marks of footnotes, such as "[3]". */
export function withoutMarks(runs: RichText): RichText {
  return runs.filter((run) => run.kind !== 'text' || run.style.link?.kind !== 'reference');
}

/** Every text that a block shows, in reading order. */
export function textsOf(block: Block): RichText[] {
  switch (block.kind) {
    case 'box':
    case 'chart':
      return [];
    case 'fact':
      return [block.label, block.value];
    case 'figure':
      return [block.caption];
    case 'gallery':
      return block.figures.map((figure) => figure.caption);
    case 'table':
      return block.cells.map((cell) => cell.runs);
    default:
      return [block.runs];
  }
}

function linesOf(block: Block): string[] {
  if (block.kind === 'chart') return [`[chart] ${block.label}`.trim()];
  if (block.kind === 'branch') return [`${block.lines} ${plainForm(block.runs)}`];
  if (block.kind === 'table') {
    const rows = Array.from({ length: block.rowCount }, (): string[] => []);
    for (const cell of block.cells) rows[cell.row]?.push(plainForm(cell.runs));
    return rows.map((cells) => cells.join('\t'));
  }

  const texts = textsOf(block).map(plainForm);
  if (block.kind === 'fact') return [texts.join('\t')];

  const indent = '  '.repeat(block.place.depth);
  const marker = 'marker' in block && block.marker ? `${block.marker} ` : '';
  return texts.filter(Boolean).map((text) => indent + marker + text);
}

/** All that the reader can show of an article, collapsed parts included. Tabs part a row's cells. */
export function articleText({ title, description, blocks }: Article): string {
  return [title, description, ...blocks.flatMap(linesOf)].filter(Boolean).join('\n');
}
