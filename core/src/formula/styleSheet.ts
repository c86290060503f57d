import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import type { LiteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';

/** The rest of each of an element's classes that start with the prefix. */
function flags(element: LiteElement | undefined, prefix: string): string[] {
  return String(element?.attributes.class ?? '')
    .split(' ')
    .filter((name) => name.startsWith(prefix))
    .map((name) => name.slice(prefix.length));
}

const elementsIn = (parent: LiteElement): LiteElement[] =>
  parent.children.filter((child) => 'children' in child);

function restoreTable(table: LiteElement): void {
  const rows = elementsIn(table).map(elementsIn);
  const [topRow = []] = rows;
  const lines = (cells: (LiteElement | undefined)[], side: string): string =>
    cells
      .slice(1)
      .map((cell) => (flags(cell, 'mwe-math-matrix-').includes(side) ? 'solid' : 'none'))
      .join(' ') || 'none';

  const leftColumn = rows.map((cells) => cells[0]);
  table.attributes.columnlines ??= lines(topRow, 'left');
  table.attributes.rowlines ??= lines(leftColumn, 'top');

  for (const pattern of flags(table, 'mwe-math-columnspacing-')) {
    const gaps = pattern.split('-');
    table.attributes.columnspacing = topRow.map((_, index) => gaps[index % gaps.length]).join(' ');
  }

  for (const cell of rows.flat()) {
    const [side] = flags(cell, 'mwe-math-columnalign-');
    if (side) cell.attributes.columnalign = side === 'l' ? 'left' : 'right';
  }
}

/**
 * Browsers know only a core of MathML, so Wikipedia leaves crossing out, and the lines and
 * alignment of tables, to classes in its style sheet. This says the same in full MathML.
 */
export function withoutStyleSheet(mathml: string, adaptor: LiteAdaptor): string {
  const body = adaptor.body(adaptor.parse(mathml));

  adaptor.tags(body, 'mtable').forEach(restoreTable);

  for (const row of adaptor.elementsByClass(body, 'menclose')) {
    row.kind = 'menclose';
    row.attributes.notation ??= flags(row, 'menclose-').join(' ');
  }
  return adaptor.innerHTML(body);
}
