import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Loading } from '../../../ui/Loading';
import { Skeleton } from '../../../ui/Skeleton';
import { space } from '../../../ui/theme';

export function LoadingLines(): ReactElement {
  return (
    <Loading style={styles.lines}>
      <Skeleton />
      <Skeleton width="94%" />
      <Skeleton />
      <Skeleton width="60%" />
    </Loading>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md, paddingVertical: space.xs },
});
