import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  onSearch(text: string): void;
}

export function RecentSearchList({ onSearch }: Props): ReactElement | null {
  const t = useMessages();
  const theme = useTheme();
  const { searches, clear } = useStore(useStores().recentSearches);
  if (searches.length === 0) return null;

  return (
    <View>
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} variant="title" style={styles.words}>
          {t.explore.recent}
        </AppText>
        <Touchable aria-label={t.explore.clearRecent} onPress={clear} style={styles.clear}>
          <AppText variant="smallLabel" tone="accent">
            {t.common.clear}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.chips}>
        {searches.map((text) => (
          <Touchable
            key={text}
            aria-label={t.search.searchFor(text)}
            onPress={() => onSearch(text)}
            style={[styles.chip, { backgroundColor: theme.surface, borderColor: theme.line }]}
          >
            <Search size={16} color={theme.muted} />
            <AppText variant="smallLabel" numberOfLines={1} style={styles.words}>
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  words: { flexShrink: 1 },
  clear: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
