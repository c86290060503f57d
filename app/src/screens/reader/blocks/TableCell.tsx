import type { Cell } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextProps, type ViewStyle } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { Prose } from '../text/Prose';
import { CELL_PADDING } from './columnEdges';

export const TEXT_MARGIN = 6;

interface Props {
  cell: Cell;
  width: number;
  place: ViewStyle;
  onTextLayout?: TextProps['onLayout'];
}

export function TableCell({ cell, width, place, onTextLayout }: Props): ReactElement {
  const theme = useTheme();
  const backgroundColor = cell.tint ?? (cell.header ? `${theme.muted}18` : undefined);
  const look = { width, backgroundColor, borderColor: theme.line };

  return (
    <View role="cell" style={[styles.cell, place, look]}>
      {cell.runs.length > 0 && (
        <Prose
          runs={cell.runs}
          voice={cell.header ? 'dataTitle' : 'data'}
          room={width - 2 * CELL_PADDING - 1}
          ground={cell.tint}
          onLayout={onTextLayout}
          style={styles.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderRightWidth: 1, borderBottomWidth: 1 },
  // Not padding: Android's hit test ignores a text's, so links would answer beside themselves.
  text: { marginHorizontal: CELL_PADDING, marginVertical: TEXT_MARGIN },
});
