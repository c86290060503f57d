import { cleanQuery } from '@learning-feed/core/search/query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { TabTitle } from '../../ui/TabTitle';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { SearchOutcome } from './SearchOutcome';

const DEBOUNCE_MS = 300;

export function SearchScreen(): ReactElement {
  const t = useMessages();
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(cleanQuery(typed)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function searchNow(text: string): void {
    setTyped(text);
    setQuery(cleanQuery(text));
  }

  return (
    <Screen
      tab
      header={
        <>
          <TabTitle title={t.common.tabs.Search} />
          <View style={styles.field}>
            <SearchField
              label={t.search.field}
              value={typed}
              onChange={setTyped}
              onSubmit={() => searchNow(typed)}
            />
          </View>
        </>
      }
    >
      <SearchOutcome query={query} onSearch={searchNow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
