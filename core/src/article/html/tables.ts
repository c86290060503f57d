import { factRows } from './boxes';
import type { RowLayout, SourceCell } from './containers';
import { hasClass } from './element';
import { Grid } from './grid';
import { edgeKey } from './keys';
import { addOmission } from './omissions';
import type { Rule } from './scope';

const ONE_SIDED_BORDER = /border-(top|right|bottom|left|width)[-\w]*:[^;]*[1-9]px/i;
/** A family tree or a tournament's bracket is drawn by the borders of at least so many empty cells. */
const LEAST_LINES = 3;

const isLine = ({ blocks, attributes: { style = '' } }: SourceCell): boolean =>
  blocks.length === 0 && ONE_SIDED_BORDER.test(style);

export const table: Rule = (scope, attributes) => {
  const { draft, flow, place } = scope;
  const is = (name: string): boolean => hasClass(attributes, name);
  scope.standApart();

  const holdsFacts = is('infobox') || is('infobox-subbox') || is('infobox-table') || is('sidebar');
  const holdsData = is('wikitable');
  if (!holdsFacts && !holdsData && (attributes.role === 'presentation' || is('clade'))) {
    scope.table = null;
    return;
  }

  const layout: RowLayout = holdsFacts
    ? factRows(place, flow.emit)
    : new Grid({ id: draft.nextId(), place, holdsData, emit: flow.emit });

  const drawn = { lines: 0 };
  scope.table = { layout, drawn, row: null };

  scope.onClose(() => {
    if (!holdsFacts && !holdsData && drawn.lines >= LEAST_LINES) addOmission(scope, 'diagram');
    layout.end?.();
  });
};

export const row: Rule = (scope, attributes) => {
  if (!scope.table) return scope.standApart();

  const { layout, drawn } = scope.table;
  const cells: SourceCell[] = [];
  scope.table = { layout, drawn, row: cells };

  scope.onClose(() => {
    drawn.lines += cells.filter(isLine).length;
    layout.addRow(cells, attributes);
  });
};

export const cell: Rule = (scope, attributes, name) => {
  const cells = scope.table?.row;
  if (!cells) return scope.standApart();

  const header = name === 'th';
  scope.table = null;
  scope.kind = header ? 'title' : 'paragraph';
  if (scope.place.depth > 0) scope.place = { ...scope.place, depth: 0 };
  scope.collect((blocks) => cells.push({ header, attributes, blocks }));
  edgeKey(scope, attributes, name);
};
