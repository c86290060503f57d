import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ShareSheet } from '../../parts/share/ShareSheet';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, ThemeContext } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { FeedHeader } from './FeedHeader';
import { Pager } from './pager/Pager';
import { useExpectedHeight } from './pager/useExpectedHeight';
import { SideSwipe } from './swipe/SideSwipe';

export function FeedScreen(): ReactElement {
  const expected = useExpectedHeight();
  const [measured, onLayout] = useSize();
  const height = measured?.height ?? expected;
  const { feed } = useStores();
  const placeKey = useStore(feed, (state) => state.placeKey);

  return (
    <View testID="feed" onLayout={onLayout} style={styles.screen}>
      <FeedHeader />
      <ThemeContext value={OVER_PICTURE}>
        <SideSwipe>
          {/* A new place or height makes a new pager, which opens on the current page. */}
          <Pager key={`${placeKey} ${height}`} height={height} />
        </SideSwipe>
      </ThemeContext>
      <ShareSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVER_PICTURE.background },
});
