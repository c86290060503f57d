import type { Cell } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { processColor, StyleSheet, View, type TextProps, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from '../../../ui/theme';
import { Prose } from '../text/Prose';
import { CELL_PADDING } from './columnEdges';

/** The opacity of the tint that lies furthest from the surface. Links keep 4.5:1 on it. */
const FAINTEST = { light: 0.22, dark: 0.16 };

/** The page chose its colours for a light ground. There the pale ones can stay almost as they are. */
function groundOf({ tint, header }: Cell, theme: Theme): string | undefined {
  const argb = processColor(tint ?? undefined);
  if (typeof argb !== 'number' || argb >>> 24 === 0) return header ? `${theme.muted}18` : undefined;

  const channels = [16, 8, 0].map((shift) => (argb >> shift) & 255);
  const depth = 1 - Math.min(...channels) / 255;
  const opacity = theme.dark ? FAINTEST.dark : 1 / (1 - depth + depth / FAINTEST.light);
  return `rgba(${channels.join(', ')}, ${opacity})`;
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
