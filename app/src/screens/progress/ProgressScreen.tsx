import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncOnFocus } from '../../parts/account/useSyncOnFocus';
import { TodayPanel } from '../../parts/progress/TodayPanel';
import { useHistory } from '../../parts/progress/useHistory';
import { QuizButton } from '../../parts/quiz/QuizButton';
import { useDayPlan } from '../../parts/quiz/useDayPlan';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { ChartPanel } from './ChartPanel';
import { RememberedPanel } from './RememberedPanel';
import { ReviewPanel } from './ReviewPanel';
import { Tally } from './Tally';

export function ProgressScreen(): ReactElement {
  const t = useMessages();
  const { streak, xp, fortnight } = useHistory();
  const isReviewDue = useDayPlan().due.length > 0;
  useSyncOnFocus();

  return (
    <Screen tab header={<TabTitle title={t.common.tabs.Progress} />}>
      {isReviewDue && <ReviewPanel />}
      <TodayPanel />
      <View style={styles.tallies}>
        <Tally icon={Flame} name={t.progress.streak} value={streak.current} />
        <Tally icon={Trophy} name={t.progress.bestStreak} value={streak.best} />
        <Tally icon={Sparkles} name={t.progress.xp} value={xp} />
      </View>
      <QuizButton />
      <ChartPanel days={fortnight} />
      {!isReviewDue && <ReviewPanel />}
      <RememberedPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallies: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
