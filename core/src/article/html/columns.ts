import { sum } from '../../model/numbers';
import type { Cell, RichText } from '../model';
import { plainText } from '../text';

// All widths are in ems. A character is given more than its average, so that few words break.
const CHARACTER = 0.62;
const BOLD = 1.1;
const POINT = 1 / 14;
const NARROWEST = 1;
/** A line up to this wide is not wrapped. Headers wrap sooner, since they often top short figures. */
const UNWRAPPED = { cell: 11, header: 6 };
const WIDEST = 20;

function longest(text: string, separator: string): number {
  return text.split(separator).reduce((most, part) => Math.max(most, part.length), 0);
}

function textWidth(text: string, header: boolean): number {
  const unwrapped = header ? UNWRAPPED.header : UNWRAPPED.cell;
  if (text.length * CHARACTER <= UNWRAPPED.header) return text.length * CHARACTER;

  const line = longest(text, '\n') * CHARACTER;
  if (line <= unwrapped) return line;

  // The more text, the wider its column, so that rows of prose do not grow very tall.
  const word = longest(text.replaceAll('\n', ' '), ' ') * CHARACTER;
  const comfortable = Math.max(unwrapped, word, 1.5 * Math.sqrt(text.length));
  return Math.min(line, comfortable, WIDEST);
}

/** Pictures and formulas cannot wrap. */
function rigidWidth(runs: RichText): number {
  return runs.reduce((widest, run) => {
    if (run.kind === 'text') return widest;
    if (run.kind === 'key') return Math.max(widest, run.ems ?? NARROWEST);
    if (run.kind === 'omission') return Math.max(widest, UNWRAPPED.cell);

    const width = run.kind === 'picture' ? run.picture.width * POINT : run.text.length * CHARACTER;
    return Math.max(widest, width);
  }, 0);
}

function cellWidth({ runs, header }: Cell): number {
  const text = textWidth(plainText(runs), header) * (header ? BOLD : 1);
  const rigid = Math.min(rigidWidth(runs), 2 * WIDEST);

  // A flag shares its line with a name, while anything large has a line to itself.
  return rigid < 3 ? text + rigid : Math.max(text, rigid);
}

/** Estimates the widths of a table's columns from its text, since no layout can be asked. */
export class Columns {
  readonly widths: number[] = [];
  private readonly spanning: { cell: Cell; width: number }[] = [];

  measure(cell: Cell): void {
    const { widths } = this;
    while (widths.length <= cell.column) widths.push(NARROWEST);

    const width = cellWidth(cell);
    if (cell.columnSpan > 1) this.spanning.push({ cell, width });
    else if (width > (widths[cell.column] ?? 0)) widths[cell.column] = width;
  }

  /** Makes room for the cells that span columns, once those have their own widths. */
  settle(): void {
    const { widths } = this;

    for (const { cell, width } of this.spanning) {
      // Editors write a span of 99 for "to the end of the row".
      cell.columnSpan = Math.min(cell.columnSpan, widths.length - cell.column);

      const spanned = widths.slice(cell.column, cell.column + cell.columnSpan);
      const lack = width - sum(spanned);
      if (lack <= 0) continue;

      const widened = spanned.map((own) => own + lack / spanned.length);
      widths.splice(cell.column, widened.length, ...widened);
    }
  }
}
