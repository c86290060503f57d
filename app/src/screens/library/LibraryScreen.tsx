import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncOnFocus } from '../../parts/account/useSyncOnFocus';
import { DownloadProgress } from '../../parts/offline/DownloadProgress';
import { recentItems } from '../../stores/library/items';
import { SHELVES, type Shelf } from '../../stores/library/libraryStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { TabTitle } from '../../ui/TabTitle';
import { column, space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { EmptyPage } from './EmptyPage';
import { ExportButton } from './ExportButton';
import { FilteredItems } from './FilteredItems';
import { SavedArticles } from './SavedArticles';
import { ContinueReading } from './top/ContinueReading';
import { ListStrip } from './top/ListStrip';
import { useCatalogue } from './useCatalogue';

const ICONS = { saved: Bookmark, recent: Clock };

function EmptyShelf({ shelf, top }: { shelf: Shelf; top?: ReactNode }): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { empty, emptyHint } = t.library[shelf];

  return (
    <EmptyPage header={top}>
      <EmptyState icon={ICONS[shelf]} title={empty} hint={emptyHint}>
        <Button
          kind="secondary"
          label={t.library.toFeed}
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
        />
      </EmptyState>
    </EmptyPage>
  );
}

export function LibraryScreen(): ReactElement {
  const t = useMessages();
  const [shelf, setShelf] = useState<Shelf>('saved');
  const { saved, recent, lists, highlightCount } = useCatalogue();
  const keepsAnything = saved().length + lists().length + highlightCount() > 0;
  useSyncOnFocus();

  const header = (
    <View style={styles.header}>
      <TabTitle title={t.common.tabs.Library} />
      <View style={styles.export}>{keepsAnything && <ExportButton what="library" />}</View>
    </View>
  );
  const top = (
    <>
      <ContinueReading />
      {keepsAnything && <ListStrip />}
      <DownloadProgress style={styles.downloads} />
    </>
  );
  const shelves = {
    saved:
      saved().length > 0 ? <SavedArticles top={top} /> : <EmptyShelf shelf="saved" top={top} />,
    recent:
      recent().length > 0 ? (
        <FilteredItems label={t.library.recent.filter} itemsOf={recentItems} />
      ) : (
        <EmptyShelf shelf="recent" />
      ),
  };

  return (
    <Screen tab list header={header}>
      <View style={styles.tabs}>
        <Segmented<Shelf>
          tabs
          label={t.common.tabs.Library}
          options={SHELVES}
          value={shelf}
          nameOf={(option) => t.library[option].name}
          onChange={setShelf}
        />
      </View>
      {shelves[shelf]}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  export: { paddingRight: space.sm, paddingTop: space.sm },
  downloads: { marginHorizontal: space.xl, marginBottom: space.sm },
  tabs: { ...column, paddingHorizontal: space.xl, paddingBottom: space.sm },
});
