import type { Cell, TableBlock } from '@learning-feed/core/article/model';
import { sum } from '@learning-feed/core/model/numbers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { TableCell } from './TableCell';

/** A row of empty cells is there for its colours. */
const LOWEST_ROW = 14;

type OnLayout = (event: LayoutChangeEvent) => void;

/** The heights of some views, by number. A hidden view keeps the height that it last had. */
function useHeights(): [Partial<Record<number, number>>, (view: number) => OnLayout] {
  const [heights, setHeights] = useState<Record<number, number>>({});

  const measure =
    (view: number): OnLayout =>
    ({
      nativeEvent: {
        layout: { height },
      },
    }) => {
      if (height > 0)
        setHeights((known) => (known[view] === height ? known : { ...known, [view]: height }));
    };
  return [heights, measure];
}

const range = (from: number, length: number): number[] =>
  Array.from({ length }, (_, offset) => from + offset);

interface Props {
  block: TableBlock;
  edges: readonly number[];
}

/**
 * Flexbox has no row spans. A cell with one hangs from its first row over the gaps that later
 * rows leave for it, and those rows share out the height that its text needs.
 */
export function TableGrid({ block: { cells, rowCount, firstRow }, edges }: Props): ReactElement {
  const theme = useTheme();
  const [rowHeights, measureRow] = useHeights();
  const [textHeights, measureText] = useHeights();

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

    const minHeight = sum(range(cell.row, cell.rowSpan).map((spanned) => rowHeights[spanned] ?? 0));
    const place = { position: 'absolute', top: 0, left: startOf(cell), minHeight } as const;
    return (
      <TableCell
        key={cell.column}
        {...props}
        place={place}
        onTextLayout={measureText(spanning.indexOf(cell))}
      />
    );
  }

  function drawRow(row: number): ReactElement {
    const needs = spanning.flatMap((cell, index) =>
      cell.row <= row && row < cell.row + cell.rowSpan
        ? ((textHeights[index] ?? 0) + 1) / cell.rowSpan
        : [],
    );

    return (
      <View
        key={row}
        role="row"
        onLayout={needs.length > 0 ? measureRow(row) : undefined}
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
      {range(0, rowCount).map(drawRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderLeftWidth: 1 },
  top: { borderTopWidth: 1 },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
});
