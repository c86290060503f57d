import { useIsFocused, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import type { Routes, TabRoutes } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { ScreenScroller } from '../../ui/ScreenScroller';
import { SearchField } from '../../ui/SearchField';
import { useStores } from '../../ui/storesContext';
import { TabTitle } from '../../ui/TabTitle';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { Explore } from './explore/Explore';
import { SearchOutcome } from './SearchOutcome';
import { useField } from './useField';

export function SearchScreen({ route }: { route: RouteProp<TabRoutes, 'Search'> }): ReactElement {
  const t = useMessages();
  const { services, recentSearches } = useStores();
  const openArticle = useOpenArticle();
  const isFocused = useIsFocused();
  const field = useField(route.params);

  function submit(): void {
    recentSearches.getState().add(field.typed);
    field.submit(field.typed);
  }

  function open(article: Routes['Reader']): void {
    recentSearches.getState().add(field.settled);
    field.noteOpened();
    Keyboard.dismiss();
    openArticle(article);
  }

  return (
    <Screen
      tab
      list
      header={
        <>
          <TabTitle title={t.common.tabs.Search} />
          <View style={styles.field}>
            <SearchField
              label={t.search.field}
              value={field.typed}
              onChange={field.type}
              onSubmit={submit}
            />
          </View>
        </>
      }
    >
      <ScreenScroller key={field.settled} {...services.renderer.listUnderKeyboard}>
        {field.settled === '' ? (
          <Explore onSearch={field.submit} />
        ) : (
          <SearchOutcome
            text={field.settled}
            opensAtOnce={field.opensAtOnce && isFocused}
            onSearch={field.submit}
            onOpen={open}
          />
        )}
      </ScreenScroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
