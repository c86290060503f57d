import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../ui/theme';
import { RecentSearchList } from './RecentSearchList';
import { Subjects } from './Subjects';
import { YourPaths } from './YourPaths';

/** Search's page while nothing is typed. */
export function Explore({ onSearch }: { onSearch(text: string): void }): ReactElement {
  return (
    <View style={styles.page}>
      <YourPaths />
      <RecentSearchList onSearch={onSearch} />
      <Subjects onSearch={onSearch} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl, paddingTop: space.sm },
});
