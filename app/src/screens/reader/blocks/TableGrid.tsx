import type { Cell, TableBlock } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { TableCell, TEXT_MARGIN } from './TableCell';
import { useHeights, type Heights } from './useHeights';

/** A row of empty cells is there for its colours. */
const LOWEST_ROW = 14;

interface Props {
  block: TableBlock;
  edges: readonly number[];
  rows: Heights;
}

/**
 * Flexbox has no row spans. A cell with one hangs from its first row over the gaps that later
 * rows leave for it, and those rows share out the height that its text needs.
 */
export function TableGrid({
  block: { cells, rowCount, firstRow },
  edges,
  rows,
}: Props): ReactElement {
  const theme = useTheme();
  const texts = useHeights();

  const spanning = cells.filter((cell) => cell.rowSpan > 1);
  const startOf = (cell: Cell): number => edges[cell.column] ?? 0;
  const endOf = (cell: Cell | undefined): number =>
    (cell && edges[cell.column + cell.columnSpan]) ?? 0;

  function drawCell(cell: Cell, index: number, row: Cell[]): ReactElement {
    const props = { cell, width: endOf(cell) - startOf(cell) };

    if (cell.rowSpan === 1) {
      const before = row
        .slice(0, index)
        .filter((other) => other.rowSpan === 1)
        .at(-1);
      return (
        <TableCell
          key={cell.column}
          {...props}
          place={{ marginLeft: startOf(cell) - endOf(before) }}
        />
      );
    }

    const minHeight = rows.total(cell.row, cell.rowSpan);
    const place = { position: 'absolute', top: 0, left: startOf(cell), minHeight } as const;
    return (
      <TableCell
        key={cell.column}
        {...props}
        place={place}
        onTextLayout={texts.measure(spanning.indexOf(cell))}
      />
    );
  }

  function drawRow(row: number): ReactElement {
    const needs = spanning.flatMap((cell, index) =>
      cell.row <= row && row < cell.row + cell.rowSpan
        ? (texts.of(index) + 2 * TEXT_MARGIN + 1) / cell.rowSpan
        : [],
    );

    return (
      <View
        key={row}
        role="row"
        onLayout={rows.measure(row)}
        style={[styles.row, { minHeight: Math.ceil(Math.max(LOWEST_ROW, ...needs)) }]}
      >
        {cells.filter((cell) => cell.row === row).map(drawCell)}
      </View>
    );
  }

  return (
    <View
      role="table"
      style={[
        styles.table,
        firstRow === 0 && styles.top,
        { width: (edges.at(-1) ?? 0) + 1, backgroundColor: theme.surface, borderColor: theme.line },
      ]}
    >
      {Array.from({ length: rowCount }, (_, row) => drawRow(row))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderLeftWidth: 1 },
  top: { borderTopWidth: 1 },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
});
