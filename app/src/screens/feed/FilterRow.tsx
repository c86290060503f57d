import { CATEGORIES, type Category } from '@learning-feed/core/model/category';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';

/** A chosen filter slides this close to the row's start, which shows its neighbours on both sides. */
const PEEK = 56;

/** All, then the reader's own categories, then the others. */
export function FilterRow({ chipStyle }: { chipStyle: ViewStyle }): ReactElement {
  const t = useMessages();
  const { feed, settings } = useStores();
  const chosen = useStore(feed, (state) => state.filter);
  const interests = useStore(settings, (state) => state.interests);
  const filters = [null, ...new Set([...interests, ...CATEGORIES])];

  const row = useRef<ScrollViewInstance>(null);
  const offsets = useRef(new Map<Category | null, number>());

  const showChosen = useCallback(() => {
    const offset = offsets.current.get(chosen);
    if (offset !== undefined) row.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [chosen]);
  useEffect(showChosen, [showChosen]);

  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
      {/* In a new order the chips are measured anew: a browser reports no layout for a mere move. */}
      <View
        key={filters.join()}
        role="radiogroup"
        aria-label={t.feed.filter}
        style={styles.filters}
      >
        {filters.map((filter) => (
          <Touchable
            key={filter ?? 'all'}
            role="radio"
            aria-checked={filter === chosen}
            onPress={() => feed.getState().setFilter(filter)}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(filter, nativeEvent.layout.x);
              if (filter === chosen) showChosen();
            }}
            style={[chipStyle, filter === chosen && styles.chosen]}
          >
            <AppText variant="smallLabel" tone={filter === chosen ? 'onAccent' : 'text'}>
              {filter ? t.common.categories[filter] : t.feed.all}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, borderTopLeftRadius: radius.pill, borderBottomLeftRadius: radius.pill },
  filters: { flexDirection: 'row', gap: space.sm, paddingRight: space.lg },
  chosen: { backgroundColor: OVER_PICTURE.accent },
});
