import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Pinned } from '../../ui/Pinned';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, radius, space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { GoalPill } from './GoalPill';

export const HEADER_HEIGHT = 76;
const FILTERS = [null, ...CATEGORIES];
/** A chosen filter slides this close to the row's start, which shows its neighbours on both sides. */
const PEEK = 56;

export function FeedHeader(): ReactElement {
  const t = useMessages();
  const { feed } = useStores();
  const chosen = useStore(feed, (state) => state.filter);
  const { top, left, right } = useSafeAreaInsets();
  const row = useRef<ScrollViewInstance>(null);
  const offsets = useRef(new Map<Category | null, number>());

  useEffect(() => {
    const offset = offsets.current.get(chosen);
    if (offset !== undefined) row.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [chosen]);

  return (
    <Pinned>
      <View style={[styles.header, { top, left, right }]}>
        <GoalPill />
        <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
          <View role="radiogroup" aria-label={t.feed.filter} style={styles.filters}>
            {FILTERS.map((filter) => (
              <Touchable
                key={filter ?? 'all'}
                role="radio"
                aria-checked={filter === chosen}
                onPress={() => feed.getState().setFilter(filter)}
                onLayout={({ nativeEvent }) => offsets.current.set(filter, nativeEvent.layout.x)}
                style={[styles.chip, filter === chosen && styles.chosen]}
              >
                <AppText variant="smallLabel" tone={filter === chosen ? 'onAccent' : 'text'}>
                  {filter ? t.common.categories[filter] : t.feed.all}
                </AppText>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.xs,
    paddingLeft: space.lg,
  },
  row: { flexGrow: 0, borderTopLeftRadius: radius.pill, borderBottomLeftRadius: radius.pill },
  filters: { flexDirection: 'row', gap: space.sm, paddingRight: space.lg },
  chip: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: OVER_PICTURE.line,
    backgroundColor: OVER_PICTURE.surface,
  },
  chosen: { backgroundColor: OVER_PICTURE.accent },
});
