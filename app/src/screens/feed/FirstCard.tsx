import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { END_PAGE } from '../../stores/feed/pages';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, ThemeContext } from '../../ui/theme';
import { PageView } from './pager/PageView';
import { useExpectedHeight } from './pager/useExpectedHeight';

/** Gives the reader their card to read while the tabs and the pager mount behind it. */
export function FirstCard(): ReactElement {
  const page = useStore(useStores().feed, ({ pages, position }) => pages[position] ?? END_PAGE);
  const height = useExpectedHeight();

  return (
    <ThemeContext value={OVER_PICTURE}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
        <PageView page={page} height={height} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: OVER_PICTURE.background, pointerEvents: 'box-only' },
});
