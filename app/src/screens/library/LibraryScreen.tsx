import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSyncOnFocus } from '../../parts/account/useSyncOnFocus';
import { matching, shelved, SHELVES, type Shelf } from '../../stores/library/shelves';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Segmented } from '../../ui/Segmented';
import { useStores } from '../../ui/storesContext';
import { TabTitle } from '../../ui/TabTitle';
import { column, space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useWhileFocused } from '../../ui/useWhileFocused';
import { ShelfList } from './ShelfList';

const ICONS = { saved: Bookmark, recent: Clock };

function EmptyShelf({ shelf }: { shelf: Shelf }): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { empty, emptyHint } = t.library[shelf];

  return (
    <ScrollView contentContainerStyle={styles.grow}>
      <EmptyState icon={ICONS[shelf]} title={empty} hint={emptyHint}>
        <Button
          kind="secondary"
          label={t.library.toFeed}
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

function ShelfView({ shelf }: { shelf: Shelf }): ReactElement {
  const t = useMessages();
  const { replica } = useStores();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const stored = useWhileFocused(replica.subscribe, () => replica.list(shelf));
  const rows = useMemo(() => shelved(shelf, stored), [shelf, stored]);
  const matches = useMemo(() => matching(rows, query), [rows, query]);

  if (rows.length === 0 && typed === '') return <EmptyShelf shelf={shelf} />;
  return (
    <>
      <View style={styles.control}>
        <SearchField label={t.library[shelf].filter} value={typed} onChange={setTyped} />
      </View>
      {matches.length > 0 ? (
        <ShelfList key={query} rows={matches} />
      ) : (
        <ScrollView contentContainerStyle={styles.grow}>
          <EmptyState icon={SearchX} title={t.library.noMatches} hint={t.library.noMatchesHint} />
        </ScrollView>
      )}
    </>
  );
}

export function LibraryScreen(): ReactElement {
  const t = useMessages();
  const [shelf, setShelf] = useState<Shelf>('saved');
  useSyncOnFocus();

  return (
    <Screen tab list header={<TabTitle title={t.common.tabs.Library} />}>
      <View style={styles.control}>
        <Segmented<Shelf>
          tabs
          label={t.common.tabs.Library}
          options={SHELVES}
          value={shelf}
          nameOf={(option) => t.library[option].name}
          onChange={setShelf}
        />
      </View>
      <ShelfView key={shelf} shelf={shelf} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { ...column, paddingHorizontal: space.xl, paddingBottom: space.sm },
  grow: { flexGrow: 1, paddingHorizontal: space.xl },
});
