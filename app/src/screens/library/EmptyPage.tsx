import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from '../../ui/theme';

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

/** Centres an empty state in the room that a list would have had. */
export function EmptyPage({ header, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {header}
      <View style={styles.state}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexGrow: 1 },
  state: { flexGrow: 1, paddingHorizontal: space.xl },
});
