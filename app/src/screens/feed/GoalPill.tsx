import { DAILY_GOAL } from '@learning-feed/core/progress/day';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Ring } from '../../ui/Ring';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { OVER_PICTURE, radius, space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';

/** Today's count, for the feed's header. */
export function GoalPill(): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();
  const read = useStore(useStores().progress, ({ day }) => day.articlesRead);

  return (
    <Touchable
      aria-label={t.progress.dailyGoal(read, DAILY_GOAL)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      style={styles.pill}
    >
      <Ring share={read / DAILY_GOAL} size={20} thickness={3.5} />
      <AppText variant="smallLabel">
        {read}/{DAILY_GOAL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    paddingRight: 14,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: OVER_PICTURE.line,
    backgroundColor: OVER_PICTURE.surface,
  },
});
