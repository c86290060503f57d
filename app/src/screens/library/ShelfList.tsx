import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShelfRow } from '../../stores/library/shelves';
import { useStores } from '../../ui/storesContext';
import { column } from '../../ui/theme';
import { LibraryRow } from './LibraryRow';

const USUAL_ROW_HEIGHT = 84;

const keyOfRow = ({ id }: ShelfRow): string => id;

export const ShelfList = memo(function ShelfList({ rows }: { rows: ShelfRow[] }): ReactElement {
  const { services, library } = useStores();
  const { remove } = library.getState();

  // A row that Undo brings back has a new stamp, so it never returns swiped aside.
  const renderRow = useCallback(
    ({ item }: { item: ShelfRow }) => (
      <View style={column}>
        <LibraryRow key={item.stamp} row={item} onRemove={remove} />
      </View>
    ),
    [remove],
  );

  return (
    <LegendList
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      estimatedItemSize={USUAL_ROW_HEIGHT}
      recycleItems={false}
      {...services.renderer.listUnderKeyboard}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The last row can be scrolled clear of the Undo notice.
  content: { paddingBottom: USUAL_ROW_HEIGHT },
});
