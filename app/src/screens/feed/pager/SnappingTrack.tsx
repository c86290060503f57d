import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  ScrollView,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import type { PagerTrackProps } from '../../../platform/services';

/**
 * One page a swipe. iOS limits a fling only when paging. Android pages by whole pixels and would
 * drift when a page's height is fractional, so it snaps to each page's own offset.
 */
function snapping(count: number, height: number): ScrollViewProps {
  if (Platform.OS === 'ios') return { pagingEnabled: true };

  return {
    snapToOffsets: Array.from({ length: count }, (_, index) => index * height),
    disableIntervalMomentum: true,
    decelerationRate: 'fast',
  };
}

/** A phone's own scroll view, kept at the feed's position. */
export function SnappingTrack(props: PagerTrackProps): ReactElement {
  const { count, height, position, active, onTurn, children } = props;
  const view = useRef<ScrollViewInstance>(null);
  const [start] = useState({ x: 0, y: position * height });
  /** Where the view is scrolled to, or is on its way to, so that a swipe is not scrolled again. */
  const heading = useRef<number | null>(position);

  useEffect(() => {
    if (active && heading.current !== position)
      view.current?.scrollTo({ y: position * height, animated: false });
    heading.current = active ? position : null;
  });

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearest = Math.round(nativeEvent.contentOffset.y / height);
    if (heading.current === null || heading.current === nearest) return;
    heading.current = nearest;
    onTurn(nearest);
  }

  return (
    <ScrollView
      ref={view}
      {...useMemo(() => snapping(count, height), [count, height])}
      contentOffset={start}
      contentContainerStyle={{ height: count * height }}
      onScroll={onScroll}
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}
