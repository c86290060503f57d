import { factRows } from './boxes';
import type { RowLayout, SourceCell } from './containers';
import { hasClass } from './element';
import { Grid } from './grid';
import type { Rule } from './scope';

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

  scope.table = { layout, row: null };
  scope.onClose(() => layout.end?.());
};

export const row: Rule = (scope, attributes) => {
  if (!scope.table) return scope.standApart();

  const { layout } = scope.table;
  const cells: SourceCell[] = [];
  scope.table = { layout, row: cells };
  scope.onClose(() => layout.addRow(cells, attributes));
};

export const cell: Rule = (scope, attributes, name) => {
  const cells = scope.table?.row;
  if (!cells) return scope.standApart();

  const header = name === 'th';
  scope.table = null;
  scope.kind = header ? 'title' : 'paragraph';
  if (scope.place.depth > 0) scope.place = { ...scope.place, depth: 0 };
  scope.collect((blocks) => cells.push({ header, attributes, blocks }));
};
