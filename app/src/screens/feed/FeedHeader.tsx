import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lazyView } from '../../ui/lazyView';
import { NotLoadedSheet } from '../../ui/NotLoaded';
import { Pinned } from '../../ui/Pinned';
import { OVER_PICTURE, radius, space, ThemeContext, TOUCH_TARGET } from '../../ui/theme';
import { FilterRow } from './FilterRow';
import { GoalPill } from './GoalPill';

const GoalSheet = lazyView(async () => (await import('./GoalSheet')).GoalSheet, NotLoadedSheet);

export const HEADER_HEIGHT = 70;

export function FeedHeader(): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const [explaining, setExplaining] = useState(false);
  useFocusEffect(useCallback(() => () => setExplaining(false), []));

  return (
    <>
      <ThemeContext value={OVER_PICTURE}>
        <Pinned>
          <View style={[styles.header, { top, left, right }]}>
            <GoalPill onPress={() => setExplaining(true)} style={styles.chip} />
            <FilterRow chipStyle={styles.chip} />
          </View>
        </Pinned>
      </ThemeContext>
      {explaining && <GoalSheet onClose={() => setExplaining(false)} />}
    </>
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
});
