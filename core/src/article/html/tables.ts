import type { Block } from '../model';
import { factRows } from './boxes';
import { hasClass, type Attributes } from './element';
import { Grid } from './grid';
import type { Rule } from './scope';

/** A cell as it was written. What becomes of it depends on its row and its table. */
export interface SourceCell {
  header: boolean;
  attributes: Attributes;
  blocks: Block[];
}

/** Turns rows into blocks. */
export interface RowLayout {
  addRow(cells: SourceCell[], attributes: Attributes): void;
  end?(): void;
}

export interface Table {
  layout: RowLayout;
  /** The cells so far of the row that is open. */
  row: SourceCell[] | null;
}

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
