import { useIsFocused } from '@react-navigation/native';
import { memo, useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../../ui/storesContext';
import { PageView } from './PageView';
import { SnappingTrack } from './SnappingTrack';

/** The page in view and its two neighbours. */
const VIEWS = 3;

/** However long the feed grows, the same few views draw it, so a swipe refills one and mounts none. */
export const Pager = memo(function Pager({ height }: { height: number }): ReactElement {
  const { feed, services } = useStores();
  const pages = useStore(feed, (state) => state.pages);
  const position = useStore(feed, (state) => state.position);
  const focused = useIsFocused();

  const { setVisible, turnTo } = feed.getState();
  useLayoutEffect(() => setVisible(focused), [setVisible, focused]);

  const Track = services.PagerTrack ?? SnappingTrack;
  const first = Math.max(0, position - 1);
  const views = Array<ReactElement | null>(VIEWS).fill(null);

  pages.slice(first, position + 2).forEach((page, step) => {
    const index = first + step;
    views[index % VIEWS] = (
      <PageView
        key={index % VIEWS}
        page={page}
        top={index * height}
        height={height}
        offScreen={index !== position}
      />
    );
  });

  return (
    <Track
      count={pages.length}
      height={height}
      position={position}
      active={focused}
      onTurn={turnTo}
    >
      {views}
    </Track>
  );
});
