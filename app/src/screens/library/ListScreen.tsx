import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCover } from '../../parts/lists/ListCover';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { radius, space } from '../../ui/theme';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { EmptyPage } from './EmptyPage';
import { ExportButton } from './ExportButton';
import { ListMenu } from './ListMenu';
import { SavedArticles } from './SavedArticles';
import { useCatalogue } from './useCatalogue';

export function ListScreen({ navigation, route }: ScreenProps<'List'>): ReactElement {
  const t = useMessages().library;
  const { lists } = useCatalogue();
  const list = lists().find(({ rowIds }) => rowIds.includes(route.params.id));
  const [isMenuOpen, setMenuOpen] = useState(false);

  const header = (
    <TopBar onBack={navigation.goBack}>
      {list && list.articleIds.size > 0 && <ExportButton what={list} />}
      {list && (
        <IconButton
          icon={Ellipsis}
          label={t.optionsFor(list.name)}
          onPress={() => setMenuOpen(true)}
        />
      )}
    </TopBar>
  );
  const top = list && (
    <View style={styles.top}>
      <ListCover list={list} style={styles.cover} />
      <View style={styles.words}>
        <AppText role="heading" variant="title">
          {list.name}
        </AppText>
        <AppText variant="small" tone="muted">
          {t.lists.count(list.articleIds.size)}
        </AppText>
      </View>
    </View>
  );

  return (
    <Screen list header={header}>
      {top && list.articleIds.size > 0 ? (
        <SavedArticles list={list} top={top} />
      ) : (
        <EmptyPage header={top}>
          <EmptyState
            icon={ListPlus}
            title={list ? t.lists.empty : t.lists.gone}
            hint={list && t.lists.emptyHint}
          >
            <Button
              kind="secondary"
              label={t.lists.toSaved}
              onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
            />
          </EmptyState>
        </EmptyPage>
      )}
      {list && isMenuOpen && (
        <ListMenu list={list} onClose={() => setMenuOpen(false)} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
  },
  cover: { width: 112, height: 84, borderRadius: radius.md },
  words: { flex: 1, gap: 2 },
});
