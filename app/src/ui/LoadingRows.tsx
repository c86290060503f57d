import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from './Loading';
import { Skeleton } from './Skeleton';
import { space } from './theme';
import { THUMBNAIL_SIZE } from './Thumbnail';

export function LoadingRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Loading>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} style={styles.row}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <View style={styles.text}>
            <Skeleton width="50%" />
            <Skeleton width="85%" height={12} />
          </View>
        </View>
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  text: { flex: 1, gap: space.sm },
});
