import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../ui/AppText';
import type { TabRoutes } from '../ui/routes';
import { useStores } from '../ui/storesContext';
import { column, DARK, OVER_PICTURE, space, TAB_BAR_HEIGHT, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useMessages } from '../ui/useMessages';
import { DueBadge } from './DueBadge';

const ICONS = { Feed: Layers, Search, Library: Bookmark, Progress: Flame, Settings };
const UNDER_FEED = { ...DARK, surface: OVER_PICTURE.background, accent: OVER_PICTURE.accent };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useMessages();
  const appTheme = useTheme();
  const names = state.routeNames as (keyof TabRoutes)[];
  const theme = names[state.index] === 'Feed' ? UNDER_FEED : appTheme;
  const due = useStore(useStores().review, ({ loaded, plan }) => (loaded ? plan().due.length : 0));

  return (
    <View
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          backgroundColor: theme.surface,
          borderColor: theme.line,
        },
      ]}
    >
      <View role="tablist" style={[styles.tabs, column]}>
        {names.map((name, index) => {
          const Icon = ICONS[name];
          const selected = index === state.index;
          const color = selected ? theme.accent : theme.muted;
          const hasBadge = name === 'Progress' && due > 0;

          return (
            <Touchable
              key={name}
              role="tab"
              accessibilityHint={hasBadge ? t.quiz.due(due) : undefined}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon size={22} color={color} />
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[{ color }, selected && styles.selected]}
              >
                {t.common.tabs[name]}
              </AppText>
              {hasBadge && <DueBadge count={due} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  selected: { fontWeight: '600' },
});
