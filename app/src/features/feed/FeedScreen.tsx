import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVER_PICTURE, ThemeContext } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { FeedHeader } from './FeedHeader';
import { Pager } from './pager/Pager';
import { useExpectedSize } from './pager/useExpectedSize';

export function FeedScreen(): ReactElement {
  const expected = useExpectedSize();
  const [measured, onLayout] = useSize();
  const size = measured ?? expected;

  return (
    <ThemeContext value={OVER_PICTURE}>
      <View onLayout={onLayout} style={styles.screen}>
        <FeedHeader />
        {/* A new height makes a new pager, which opens on the same card. */}
        <Pager key={size.height} {...size} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVER_PICTURE.background },
});
