import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Page } from '../../../stores/feed/pagerStore';
import { useStores } from '../../../ui/storesContext';
import { OffScreenContext } from '../../../ui/Touchable';
import { FeedCard } from '../card/FeedCard';
import { DayCard } from '../day/DayCard';
import { HEADER_HEIGHT } from '../FeedHeader';
import { EndPage } from './EndPage';

const Content = memo(function Content({ page }: { page: Page }): ReactElement {
  if (page === 'end') return <EndPage />;
  if (page === 'day') return <DayCard />;
  return <FeedCard card={page.card} reason={page.reason} />;
});

/** One screenful, below the header. Only the page in view is there for screen readers and the keyboard. */
export function FeedPage({ page, height }: { page: Page; height: number }): ReactElement {
  const offScreen = useStore(useStores().pager, ({ pages, position }) => pages[position] !== page);
  const insets = useSafeAreaInsets();

  // The neighbours are drawn when there is time, so they delay neither a launch nor a swipe.
  const unhurried = useDeferredValue<Page | null>(page, null);
  const drawn = offScreen ? unhurried : page;

  return (
    <View
      role="article"
      aria-hidden={offScreen}
      style={{ height, paddingTop: insets.top + HEADER_HEIGHT, overflow: 'hidden' }}
    >
      <OffScreenContext value={offScreen}>{drawn && <Content page={drawn} />}</OffScreenContext>
    </View>
  );
}
