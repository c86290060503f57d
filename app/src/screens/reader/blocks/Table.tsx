import type { TableBlock } from '@learning-feed/core/article/model';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../ui/theme';
import { FoundContext, usePage } from '../pageContext';
import { VOICES } from '../text/voices';
import { columnEdges } from './columnEdges';
import { TableGrid } from './TableGrid';

/** Some rows of a table, which scroll sideways together with its other rows. */
export function Table({ block, room }: { block: TableBlock; room: number }): ReactElement {
  const { fontSize, width, tableScrolls } = usePage();
  const { current } = useContext(FoundContext);
  const { fontScale } = useWindowDimensions();
  const view = useRef<ComponentRef<typeof ScrollView>>(null);

  const em = Math.round(fontSize * VOICES.data.scale) * fontScale;
  const edges = columnEdges(block.columns, em, Math.floor(room) - 1);
  const together = tableScrolls(block.table);
  const moveTo = useCallback((x: number) => view.current?.scrollTo({ x, animated: false }), []);

  useEffect(() => together.join(moveTo), [together, moveTo]);

  const foundCell = block.cells.find((cell) => cell.runs === current?.runs);
  const foundAt = foundCell && edges[foundCell.column];
  useEffect(() => {
    if (foundAt === undefined) return;
    together.scrolled(moveTo, foundAt);
    moveTo(foundAt);
  }, [together, moveTo, foundAt, current]);

  // A table that runs off the very edge of the screen shows that there is more of it.
  const bleeds = room === width;

  return (
    <ScrollView
      ref={view}
      horizontal
      tabIndex={0}
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => together.scrolled(moveTo, nativeEvent.contentOffset.x)}
      onContentSizeChange={() => moveTo(together.offset())}
      style={bleeds && styles.bleeding}
      contentContainerStyle={bleeds && styles.margins}
    >
      <TableGrid block={block} edges={edges} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleeding: { marginHorizontal: -space.xl },
  margins: { paddingHorizontal: space.xl },
});
