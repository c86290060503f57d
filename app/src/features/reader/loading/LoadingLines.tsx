import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { Skeleton } from '../../../ui/Skeleton';
import { space } from '../../../ui/theme';

export function LoadingLines(): ReactElement {
  const t = useMessages();

  return (
    <View accessible role="progressbar" aria-label={t.common.loading} style={styles.lines}>
      <Skeleton />
      <Skeleton width="94%" />
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md, paddingVertical: space.xs },
});
