import type { Card } from '@learning-feed/core/model/card';
import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { useStores } from '../../ui/storesContext';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';
import { useFollow } from './useFollow';

export function FollowButton({ card }: { card: Card }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const follow = useFollow();
  const isFollowed = useStore(useStores().paths, ({ pathOf }) => pathOf(card.id) !== undefined);
  const Icon = isFollowed ? Check : Route;

  return (
    <Touchable onPress={() => follow(card)} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: theme.accentSoft }]}>
        <Icon size={16} color={theme.accent} />
        <AppText variant="smallLabel" tone="accent">
          {isFollowed ? t.path.following : t.path.follow}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
});
