import { CATEGORIES } from '@learning-feed/core/model/category';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { isPathFilter, pathFilter, type Filter } from '../../stores/feed/filter';
import { AppText } from '../../ui/AppText';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLanguage, useMessages } from '../../ui/useMessages';

/** A chosen filter slides this close to the row's start, which shows its neighbours on both sides. */
const PEEK = 56;

/** All, then the reader's paths and own categories, then the others. */
export function FilterRow({ chipStyle }: { chipStyle: ViewStyle }): ReactElement {
  const t = useMessages();
  const lang = useLanguage();
  const { feed, settings, paths } = useStores();
  const chosen = useStore(feed, (state) => state.filter);
  const interests = useStore(settings, (state) => state.interests);
  const followed = useStore(paths, (state) => state.paths).filter((path) => path.lang === lang);
  const labels = new Map<Filter, string>([
    [null, t.feed.all],
    ...followed.map(({ id, title }) => [pathFilter(id), title] as const),
    ...[...interests, ...CATEGORIES].map((each) => [each, t.common.categories[each]] as const),
  ]);
  const filters = [...labels.keys()];

  const row = useRef<ScrollViewInstance>(null);
  const offsets = useRef(new Map<Filter, number>());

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
            style={[chipStyle, styles.chip, filter === chosen && styles.chosen]}
          >
            {isPathFilter(filter) && (
              <Route size={16} color={OVER_PICTURE[filter === chosen ? 'onAccent' : 'text']} />
            )}
            <AppText
              variant="smallLabel"
              tone={filter === chosen ? 'onAccent' : 'text'}
              numberOfLines={1}
              style={styles.label}
            >
              {labels.get(filter)}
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
  chip: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { maxWidth: 130 },
  chosen: { backgroundColor: OVER_PICTURE.accent },
});
