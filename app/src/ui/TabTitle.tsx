import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { space } from './theme';

export function TabTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="display" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.md },
});
