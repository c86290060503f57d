import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FeedPage } from '../../../stores/feed/pages';
import { useStores } from '../../../ui/storesContext';
import { OffScreenContext } from '../../../ui/Touchable';
import { FeedCard } from '../card/FeedCard';
import { DayCard } from '../day/DayCard';
import { HEADER_HEIGHT } from '../FeedHeader';
import { QuestionCard } from '../question/QuestionCard';
import { EndPage } from './EndPage';

const Content = memo(function Content({ page }: { page: FeedPage }): ReactElement {
  switch (page.kind) {
    case 'card':
      return <FeedCard card={page.card} reason={page.reason} />;
    case 'day':
      return <DayCard />;
    case 'question':
      return <QuestionCard page={page} />;
    case 'end':
      return <EndPage />;
  }
});

/** One screenful, below the header. Only the page in view is there for screen readers and the keyboard. */
export function PageView({ page, height }: { page: FeedPage; height: number }): ReactElement {
  const offScreen = useStore(
    useStores().feed,
    ({ pages, position }) => pages[position]?.key !== page.key,
  );
  const insets = useSafeAreaInsets();

  // The neighbours are drawn when there is time, so they delay neither a launch nor a swipe.
  const unhurried = useDeferredValue<FeedPage | null>(page, null);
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
