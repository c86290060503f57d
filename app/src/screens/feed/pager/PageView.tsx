import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FeedPage } from '../../../stores/feed/pages';
import { FeedCard } from '../card/FeedCard';
import { HEADER_HEIGHT } from '../FeedHeader';
import { lazyView } from '../../../ui/lazyView';
import { EndPage } from './EndPage';

const DayCard = lazyView(async () => (await import('../day/DayCard')).DayCard);
const QuestionCard = lazyView(async () => (await import('../question/QuestionCard')).QuestionCard);

const Content = memo(function Content({ page }: { page: FeedPage }): ReactElement {
  switch (page.kind) {
    case 'card':
      return <FeedCard card={page.card} reason={page.reason} wording={page.wording} />;
    case 'day':
      return <DayCard />;
    case 'question':
      return <QuestionCard page={page} />;
    case 'end':
      return <EndPage />;
  }
});

interface Props {
  page: FeedPage;
  top?: number;
  height: number;
  offScreen?: boolean;
}

/** One screenful, below the header. Only the page in view is there for screen readers. */
export function PageView({ page, top = 0, height, offScreen = false }: Props): ReactElement {
  const insets = useSafeAreaInsets();

  // The neighbours are drawn when there is time, so they delay neither a launch nor a swipe.
  const unhurried = useDeferredValue<FeedPage | null>(page, null);
  const drawn = offScreen ? unhurried : page;

  return (
    <View
      role="article"
      aria-hidden={offScreen}
      style={[styles.page, { top, height, paddingTop: insets.top + HEADER_HEIGHT }]}
    >
      {drawn && <Content page={drawn} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', width: '100%', overflow: 'hidden' },
});
