import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../shell/TabBar';
import { OVER_PICTURE, ThemeContext } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { FeedHeader } from './FeedHeader';
import { Pager } from './pager/Pager';

export function FeedScreen(): ReactElement {
  // The first card does not wait for a layout: the feed fills whatever the tab bar leaves.
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [measured, onLayout] = useSize();
  const size = measured ?? { width, height: height - insets.bottom - TAB_BAR_HEIGHT };

  return (
    <ThemeContext value={OVER_PICTURE}>
      <View onLayout={onLayout} style={styles.screen}>
        <FeedHeader />
        {/* A new height makes a new pager, which opens on the same card. */}
        <Pager key={size.height} size={size} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVER_PICTURE.background },
});
