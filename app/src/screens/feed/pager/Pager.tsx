import { clamp } from '@learning-feed/core/model/numbers';
import type { Size } from '@learning-feed/core/picture/framing';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Platform,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useStore } from 'zustand';
import type { FeedPage } from '../../../stores/feed/pages';
import { useStores } from '../../../ui/storesContext';
import { useReducedMotion } from '../../../ui/useReducedMotion';
import { PageView } from './PageView';

/**
 * One page a swipe. iOS limits a fling only when paging. Android pages by whole pixels and would
 * drift when a page's height is fractional, so it snaps to each page's own offset.
 */
function snapping(count: number): object {
  if (Platform.OS === 'ios') return { pagingEnabled: true };

  return {
    snapToIndices: Array.from({ length: count }, (_, index) => index),
    disableIntervalMomentum: true,
    decelerationRate: 'fast',
  };
}

const keyOfPage = ({ key }: FeedPage): string => key;

/** Keeps a list of full-height pages at the position that the store holds. */
export const Pager = memo(function Pager(size: Size): ReactElement {
  const {
    feed,
    services: { PagerInput },
  } = useStores();
  const pages = useStore(feed, (state) => state.pages);
  const focused = useIsFocused();
  const reducedMotion = useReducedMotion();

  const { height } = size;
  const list = useRef<LegendListRef>(null);
  const [firstPosition] = useState(feed.getState().position);
  /** Where the list is scrolled to, or is on its way to, so that a swipe is not scrolled again. */
  const heading = useRef<number | null>(firstPosition);

  const scrollTo = useCallback(
    (page: number, animated: boolean) =>
      void list.current?.scrollToOffset({ offset: page * height, animated }),
    [height],
  );

  useLayoutEffect(() => feed.getState().setVisible(focused), [feed, focused]);

  // The position is followed without a render, so a swipe draws the list again only for new pages.
  useEffect(() => {
    function follow(): void {
      const { position, pages: latest } = feed.getState();
      if (latest !== pages) return;

      if (focused && heading.current !== position) scrollTo(position, false);
      heading.current = focused ? position : null;
    }

    follow();
    return feed.subscribe(follow);
  }, [feed, focused, pages, scrollTo]);

  const scrolling = useMemo(() => {
    if (PagerInput) return {};

    function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
      const nearest = Math.round(nativeEvent.contentOffset.y / height);
      if (heading.current === null || heading.current === nearest) return;
      heading.current = nearest;
      feed.getState().turnTo(nearest);
    }
    return { ...snapping(pages.length), onScroll, scrollsToTop: false };
  }, [PagerInput, feed, pages.length, height]);

  function turn(step: number): void {
    const { position, turnTo } = feed.getState();
    const next = clamp(position + step, 0, pages.length - 1);
    heading.current = next;
    scrollTo(next, !reducedMotion);
    turnTo(next);
  }

  const pageHeight = useCallback(() => height, [height]);
  const renderPage = useCallback(
    ({ item }: { item: FeedPage }) => <PageView page={item} height={height} />,
    [height],
  );

  const pagesList = (
    <LegendList
      ref={list}
      data={pages}
      keyExtractor={keyOfPage}
      renderItem={renderPage}
      getFixedItemSize={pageHeight}
      estimatedItemSize={height}
      estimatedListSize={size}
      initialScrollIndex={firstPosition || undefined}
      drawDistance={height}
      recycleItems
      showImmediately
      maintainVisibleContentPosition={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      {...scrolling}
    />
  );

  if (!PagerInput) return pagesList;
  return (
    <PagerInput
      active={focused}
      onTurn={turn}
      onDrag={(distance) => scrollTo(feed.getState().position + distance / height, false)}
    >
      {pagesList}
    </PagerInput>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
});
