import { DAILY_GOAL, goalMet } from '@learning-feed/core/progress/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { ScoreRing } from '../../ui/ScoreRing';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';

export function TodayPanel(): ReactElement {
  const t = useMessages();
  const { day, streak } = useStore(useStores().progress);
  const { narrow } = useRoom();
  const read = day.articlesRead;
  const nudge = streak > 0 ? t.progress.extendStreak(streak + 1) : t.progress.startStreak;

  return (
    <Panel style={!narrow && styles.abreast}>
      <ScoreRing count={read} outOf={DAILY_GOAL} label={t.progress.dailyGoal(read, DAILY_GOAL)} />
      <View style={styles.words}>
        <AppText variant="title">
          {goalMet(day) ? t.progress.goalMet : t.progress.toGo(DAILY_GOAL - read)}
        </AppText>
        <AppText variant="small" tone="muted">
          {goalMet(day) ? t.progress.keepStreak : nudge}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flexShrink: 1, gap: 2 },
});
