import type { Cell } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { TableCell } from './TableCell';
import type { Heights } from './useHeights';

interface Props {
  cells: readonly Cell[];
  edges: readonly number[];
  rows: Heights;
}

/** A copy of the cells that name a table's rows, which stays put over the table while that scrolls. */
export function FirstColumn({ cells, edges, rows }: Props): ReactElement {
  const theme = useTheme();

  function draw(cell: Cell): ReactElement {
    const left = edges[cell.column] ?? 0;
    const width = (edges[cell.column + cell.columnSpan] ?? 0) - left;
    const height = rows.total(cell.row, cell.rowSpan);
    const look = { backgroundColor: theme.surface, boxShadow: `1px 0 0 ${theme.muted}` };

    return (
      <View
        key={`${cell.row} ${cell.column}`}
        style={[styles.cell, look, { left, top: rows.total(0, cell.row) }]}
      >
        <TableCell cell={cell} width={width} place={{ height }} />
      </View>
    );
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {cells.map(draw)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  cell: { position: 'absolute' },
});
