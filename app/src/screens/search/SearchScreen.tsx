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
import { Invitation } from './Invitation';
import { SearchOutcome } from './SearchOutcome';
import { useField } from './useField';

export function SearchScreen({ route }: { route: RouteProp<TabRoutes, 'Search'> }): ReactElement {
  const t = useMessages();
  const { services } = useStores();
  const openArticle = useOpenArticle();
  const isFocused = useIsFocused();
  const field = useField(route.params);

  function open(article: Routes['Reader']): void {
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
              onSubmit={() => field.submit(field.typed)}
            />
          </View>
        </>
      }
    >
      <ScreenScroller key={field.settled} {...services.renderer.listUnderKeyboard}>
        {field.settled === '' ? (
          <Invitation onSearch={field.submit} />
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
