import type { TableBlock } from '@learning-feed/core/article/model';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../ui/theme';
import { FoundContext, usePage } from '../pageContext';
import { VOICES } from '../text/voices';
import { columnEdges, fixedColumns } from './columnEdges';
import { FirstColumn } from './FirstColumn';
import { TableGrid } from './TableGrid';
import { useHeights } from './useHeights';

/** Some rows of a table, which scroll sideways together with its other rows. */
export function Table({ block, room }: { block: TableBlock; room: number }): ReactElement {
  const { fontSize, width, tableScrolls } = usePage();
  const { current } = useContext(FoundContext);
  const { fontScale } = useWindowDimensions();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);
  const rows = useHeights();
  const [isScrolled, setScrolled] = useState(false);

  const em = Math.round(fontSize * VOICES.data.scale) * fontScale;
  const edges = columnEdges(block.columns, em, Math.floor(room) - 1);
  const fixed = fixedColumns(edges, room);
  const together = tableScrolls(block.table);
  const moveTo = useCallback((x: number) => view.current?.scrollTo({ x, animated: false }), []);

  useEffect(() => together.join(moveTo), [together, moveTo]);

  const foundCell = block.cells.find((cell) => cell.runs === current?.runs);
  const foundAt = foundCell && Math.max((edges[foundCell.column] ?? 0) - (edges[fixed] ?? 0), 0);
  useEffect(() => {
    if (foundAt === undefined) return;
    together.scrolled(moveTo, foundAt);
    moveTo(foundAt);
  }, [together, moveTo, foundAt, current]);

  // A table that runs off the very edge of the screen shows that there is more of it.
  const bleeds = room === width;

  const naming = block.cells.filter((cell) => cell.column + cell.columnSpan <= fixed);

  function onScroll(offset: number): void {
    together.scrolled(moveTo, offset);
    setScrolled(offset > (bleeds ? space.xl : 0));
  }

  return (
    <View style={bleeds && styles.bleeding}>
      <ScrollView
        ref={view}
        horizontal
        tabIndex={0}
        bounces={false}
        overScrollMode="never"
        scrollsChildToFocus={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
        onContentSizeChange={() => moveTo(together.offset())}
        contentContainerStyle={bleeds && styles.margins}
      >
        <TableGrid block={block} edges={edges} rows={rows} />
      </ScrollView>
      {isScrolled && <FirstColumn cells={naming} edges={edges} rows={rows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bleeding: { marginHorizontal: -space.xl },
  margins: { paddingHorizontal: space.xl },
});
