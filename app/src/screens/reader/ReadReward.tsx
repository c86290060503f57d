import { DAILY_GOAL } from '@learning-feed/core/progress/day';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GoalBadge } from '../../parts/progress/GoalBadge';
import { useHistory } from '../../parts/progress/useHistory';
import type { Reward } from '../../stores/progress/progressStore';
import { AppText } from '../../ui/AppText';
import { Pinned } from '../../ui/Pinned';
import { Ring } from '../../ui/Ring';
import { Rise } from '../../ui/Rise';
import { useStores } from '../../ui/storesContext';
import { DARK, radius, space, ThemeContext } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useMessages } from '../../ui/useMessages';

const SHOWN_MS = { read: 3500, goal: 6000 };

function ReadCounted({ xp }: Reward): ReactElement {
  const t = useMessages();
  const read = useStore(useStores().progress, ({ day }) => day.articlesRead);
  useAnnouncement(t.progress.earned(xp));

  return (
    <Rise style={[styles.moment, styles.read]}>
      <Ring share={read / DAILY_GOAL} size={20} thickness={3.5} />
      <AppText variant="label">{t.progress.earned(xp)}</AppText>
      <AppText variant="small" tone="muted" style={styles.words}>
        {t.progress.today(read, DAILY_GOAL)}
      </AppText>
    </Rise>
  );
}

function GoalReached({ xp }: Reward): ReactElement {
  const t = useMessages();
  const { streak } = useHistory();
  const gains = t.progress.gains(streak.current, xp);
  useAnnouncement(`${t.progress.goalMet}. ${gains}`);

  return (
    <Rise from={space.xxl} style={[styles.moment, styles.goal]}>
      <GoalBadge size={56} />
      <View style={styles.words}>
        <AppText variant="title">{t.progress.goalMet}</AppText>
        <AppText variant="smallLabel" style={styles.streak}>
          {gains}
        </AppText>
      </View>
    </Rise>
  );
}

/** Shows each new reward for a moment at the foot of its parent. It never takes a touch. */
export function ReadReward({ reward }: { reward: Reward | null }): ReactElement {
  const insets = useSafeAreaInsets();
  const [past, setPast] = useState<Reward | null>(null);
  const shown = reward === past ? null : reward;

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setPast(shown), SHOWN_MS[shown.reachedGoal ? 'goal' : 'read']);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.place, { bottom: insets.bottom + space.xl }]}
    >
      <ThemeContext value={DARK}>
        <Pinned>
          {shown && (shown.reachedGoal ? <GoalReached {...shown} /> : <ReadCounted {...shown} />)}
        </Pinned>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  moment: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: DARK.goal,
    backgroundColor: DARK.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  read: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.pill,
  },
  goal: {
    gap: space.lg,
    padding: space.lg,
    paddingRight: space.xl,
    borderRadius: radius.lg,
  },
  words: { flexShrink: 1 },
  streak: { color: DARK.goal },
});
