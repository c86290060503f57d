import type { Cell } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { processColor, StyleSheet, View, type TextProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '../../../ui/theme';
import { Prose } from '../text/Prose';
import { CELL_PADDING } from './columnEdges';

/** How far a tint may take any channel from the surface's, out of 255, for links to keep 4.5:1. */
const MOST_SHIFT = { light: 56, dark: 42 };

/** The page chose its colours for a light ground, and for text of its own choosing. */
function groundOf({ tint, header }: Cell, theme: Theme): string | undefined {
  const argb = processColor(tint ?? undefined);
  if (typeof argb !== 'number' || argb >>> 24 === 0) return header ? `${theme.muted}18` : undefined;

  const channels = [16, 8, 0].map((shift) => (argb >> shift) & 255);
  const opacity = theme.dark
    ? MOST_SHIFT.dark / Math.max(...channels)
    : MOST_SHIFT.light / (255 - Math.min(...channels));
  return `rgba(${channels.join(', ')}, ${Math.min(1, opacity)})`;
}

interface Props {
  cell: Cell;
  width: number;
  place: ViewStyle;
  onTextLayout?: TextProps['onLayout'];
}

export function TableCell({ cell, width, place, onTextLayout }: Props): ReactElement {
  const theme = useTheme();
  const look = { width, backgroundColor: groundOf(cell, theme), borderColor: theme.line };

  return (
    <View role="cell" style={[styles.cell, place, look]}>
      {cell.runs.length > 0 && (
        <Prose
          runs={cell.runs}
          voice={cell.header ? 'dataTitle' : 'data'}
          room={width - 2 * CELL_PADDING - 1}
          onLayout={onTextLayout}
          style={styles.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderRightWidth: 1, borderBottomWidth: 1 },
  text: { paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
});
