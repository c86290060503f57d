import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogueState } from '../../stores/library/catalogue';
import type { Item } from '../../stores/library/items';
import { SearchField } from '../../ui/SearchField';
import { column, space } from '../../ui/theme';
import { NoMatches } from './NoMatches';
import { ItemList } from './rows/ItemList';
import { useCatalogue } from './useCatalogue';

interface Props {
  label: string;
  itemsOf(catalogue: CatalogueState, typed: string): Iterable<Item>;
}

/** A list under the field that filters it. */
export function FilteredItems({ label, itemsOf }: Props): ReactElement {
  const catalogue = useCatalogue();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const items = useCallback(() => itemsOf(catalogue, query), [itemsOf, catalogue, query]);

  return (
    <>
      <View style={styles.field}>
        <SearchField label={label} value={typed} onChange={setTyped} />
      </View>
      <ItemList key={query} items={items} empty={<NoMatches />} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { ...column, paddingHorizontal: space.xl, paddingBottom: space.sm },
});
