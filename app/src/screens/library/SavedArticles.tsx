import type { List } from '@learning-feed/core/library/lists';
import { inOrder, type Showing } from '@learning-feed/core/library/shelf';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { savedItems } from '../../stores/library/items';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { SmallButton } from '../../ui/SmallButton';
import { useStores } from '../../ui/storesContext';
import { column, space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { NoMatches } from './NoMatches';
import { ItemList } from './rows/ItemList';
import { ShelfBar } from './top/ShelfBar';
import { useCatalogue } from './useCatalogue';

/** Of the lists and the chips, which Saved always has. */
const LEAST_TOP_HEIGHT = 230;

interface Props {
  list?: List;
  /** Scrolls with the rows, and makes way for a search. */
  top: ReactElement;
}

/** All saved articles or one list's, to filter, sort and search. */
export function SavedArticles({ list, top }: Props): ReactElement {
  const { library: t, common } = useMessages();
  const { settings, library } = useStores();
  const lang = useStore(settings, (state) => state.language);
  const order = useStore(library, (state) => state.order);
  const [showing, setShowing] = useState<Showing>('all');
  const [search, setSearch] = useState<string | null>(null);
  const typed = useDeferredValue(search ?? '');

  const catalogue = useCatalogue();
  const { minutesOf } = catalogue;
  const saved = catalogue.saved();
  const sorted = useMemo(
    () => inOrder(saved, { order, lang, minutesOf }),
    [saved, order, lang, minutesOf],
  );
  const items = useCallback(
    () => savedItems(catalogue, sorted, { typed, showing, list }),
    [catalogue, sorted, typed, showing, list],
  );

  const header = (
    <>
      {search === null && top}
      <ShelfBar
        count={search === null ? (list?.articleIds.size ?? saved.length) : undefined}
        showing={showing}
        onShow={setShowing}
        onSearch={search === null ? () => setSearch('') : undefined}
      />
    </>
  );
  const empty =
    typed === '' && showing !== 'all' ? (
      <EmptyState icon={BookCheck} {...t.none[showing]} />
    ) : (
      <NoMatches />
    );

  return (
    <>
      {search !== null && (
        <View style={styles.search}>
          <View style={styles.field}>
            <SearchField autoFocus label={t.saved.filter} value={search} onChange={setSearch} />
          </View>
          <SmallButton label={common.cancel} onPress={() => setSearch(null)} />
        </View>
      )}
      <ItemList
        key={search === null ? null : typed}
        items={items}
        list={list}
        header={header}
        headerHeight={search === null && !list ? LEAST_TOP_HEIGHT : undefined}
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  field: { flex: 1 },
});
