import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStores } from '../../shell/storesContext';
import { column } from '../../ui/theme';
import { LibraryRow } from './LibraryRow';
import type { ShelfRow } from './shelves';

const USUAL_ROW_HEIGHT = 84;
/** The list's web build would pass these on to a `div`. */
const KEYBOARD = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

const keyOfRow = ({ id }: ShelfRow): string => id;

export const ShelfList = memo(function ShelfList({ rows }: { rows: ShelfRow[] }): ReactElement {
  const { remove } = useStores().library.getState();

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
      {...KEYBOARD}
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
