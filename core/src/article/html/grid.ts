import { anchorsOf, flatten, lengthOf } from '../flatten';
import { BLOCK_LIMITS } from '../limits';
import type { Block, Cell, Place } from '../model';
import { plainText } from '../text';
import { Columns } from './columns';
import type { RowLayout, SourceCell } from './containers';
import { positiveInteger, type Attributes } from './element';
import type { Emit } from './flow';
import { Tints } from './tints';

interface GridOptions {
  id: number;
  place: Place;
  /** Whether the page marks it as data. Other tables may be there only to arrange things. */
  holdsData: boolean;
  emit: Emit;
}

/** The rows that will make the next block. */
interface Group {
  cells: Cell[];
  rowCount: number;
  length: number;
  runCount: number;
  /** What the cells were made of. */
  blocks: Block[];
}

/** A group ends at the first row past any of these that no cell reaches beyond. */
const USUAL = { rows: 10, cells: 80, length: 2_000, runs: 300 };
/** Where cells keep reaching on, it ends at this multiple, and short ones repeat in the next. */
const STRETCH = BLOCK_LIMITS.tableRows / USUAL.rows;
const LONGEST_REPEATED = 100;

const emptyGroup = (): Group => ({ cells: [], rowCount: 0, length: 0, runCount: 0, blocks: [] });

const fullness = ({ rowCount, cells, length, runCount }: Group): number =>
  Math.max(
    rowCount / USUAL.rows,
    cells.length / USUAL.cells,
    length / USUAL.length,
    runCount / USUAL.runs,
  );

const isStructure = ({ kind }: Block): boolean =>
  kind === 'table' || kind === 'heading' || kind === 'gallery' || kind === 'box';

function continuation(cell: Cell, rowsDown: number): Cell {
  const isLabel = cell.runs.length + plainText(cell.runs).length <= LONGEST_REPEATED;
  return {
    ...cell,
    row: 0,
    rowSpan: cell.row + cell.rowSpan - rowsDown,
    runs: isLabel ? cell.runs : [],
  };
}

/** Gives each cell of a table its row and column, and deals the rows into blocks. */
export class Grid implements RowLayout {
  private readonly options: GridOptions;
  private readonly columns = new Columns();
  private readonly tints = new Tints();
  /** Held until the table ends, since its last row can still widen a column. */
  private readonly blocks: Block[] = [];
  private group = emptyGroup();
  private firstRow = 0;
  /** The cells that reach down into the next row, from left to right. */
  private reaching: Cell[] = [];

  constructor(options: GridOptions) {
    this.options = options;
  }

  addRow(sources: SourceCell[], attributes: Attributes): void {
    if (sources.length === 0 && this.reaching.length === 0) return;

    const cells = this.placed(sources, attributes);
    const blocks = sources.flatMap((source) => source.blocks);
    const length = lengthOf(blocks);
    const runCount = cells?.reduce((count, cell) => count + cell.runs.length, 0) ?? 0;
    if (!cells || length > STRETCH * USUAL.length || runCount > STRETCH * USUAL.runs) {
      return this.spill(blocks);
    }

    const { group } = this;
    for (const cell of cells) this.columns.measure(cell);
    group.cells.push(...cells);
    group.blocks.push(...blocks);
    group.rowCount += 1;
    group.length += length;
    group.runCount += runCount;

    this.reaching = this.reaching
      .concat(cells)
      .filter((cell) => cell.row + cell.rowSpan > group.rowCount)
      .sort((a, b) => a.column - b.column);

    if (fullness(group) >= (this.reaching.length > 0 ? STRETCH : 1)) this.endGroup();
  }

  end(): void {
    this.endGroup();
    this.columns.settle();
    this.blocks.forEach(this.options.emit);
  }

  /** Null for a row that does not fit in a grid. */
  private placed(sources: SourceCell[], row: Attributes): Cell[] | null {
    const tints = this.tints.ofRow(sources, row);
    const cells: Cell[] = [];
    let column = 0;
    let passed = 0;

    for (const { header, attributes, blocks } of sources) {
      let above = this.reaching[passed];
      while (above && above.column <= column) {
        column = above.column + above.columnSpan;
        above = this.reaching[++passed];
      }

      const room = (above?.column ?? BLOCK_LIMITS.tableColumns) - column;
      const runs = this.options.holdsData || !blocks.some(isStructure) ? flatten(blocks) : null;
      if (!runs || room < 1) return null;

      const rowSpan = positiveInteger(attributes.rowspan) ?? 1;
      const columnSpan = Math.min(positiveInteger(attributes.colspan) ?? 1, room);
      const tint = tints[cells.length] ?? null;
      cells.push({ row: this.group.rowCount, column, rowSpan, columnSpan, header, tint, runs });
      column += columnSpan;
    }
    return cells;
  }

  /** Shows a row's content as ordinary blocks, between the rows before and after it. */
  private spill(blocks: Block[]): void {
    this.endGroup();
    for (const block of blocks) this.blocks.push(block);
    this.startGroup(1);
  }

  private endGroup(): void {
    const { cells, rowCount, length, blocks } = this.group;
    if (rowCount === 0) return;

    const cut = this.reaching;
    this.startGroup(rowCount);
    for (const cell of cut) cell.rowSpan = rowCount - cell.row;
    if (cells.every((cell) => cell.runs.length === 0)) return;

    this.blocks.push({
      kind: 'table',
      place: this.options.place,
      anchors: anchorsOf(blocks),
      length,
      table: this.options.id,
      columns: this.columns.widths,
      firstRow: this.firstRow,
      rowCount,
      cells: cells.sort((a, b) => a.row - b.row || a.column - b.column),
    });
    this.firstRow += rowCount;
  }

  /** Starts so many rows below the last group's top, with copies of the cells that reach there. */
  private startGroup(rowsDown: number): void {
    this.reaching = this.reaching
      .map((cell) => continuation(cell, rowsDown))
      .filter((cell) => cell.rowSpan > 0);
    for (const cell of this.reaching) this.columns.measure(cell);
    this.group = { ...emptyGroup(), cells: [...this.reaching] };
  }
}
