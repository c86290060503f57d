import { DAILY_GOAL, goalMet } from '@learning-feed/core/progress/day';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';

/** The streak and today's count. The flame fills once today's goal is met. */
export function GoalPill({ onPress, style }: { onPress(): void; style: ViewStyle }): ReactElement {
  const t = useMessages();
  const { day, streak } = useStore(useStores().progress);
  const colour = streak > 0 ? OVER_PICTURE.goal : OVER_PICTURE.muted;

  return (
    <Touchable
      aria-label={t.feed.goal.standing(streak, day.articlesRead, DAILY_GOAL)}
      onPress={onPress}
      style={[style, styles.pill]}
    >
      <Flame size={17} color={colour} fill={goalMet(day) ? colour : 'none'} />
      <AppText variant="smallLabel">
        {streak} · {day.articlesRead}/{DAILY_GOAL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingLeft: space.md },
});
