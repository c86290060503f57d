import { dayXp } from '@learning-feed/core/progress/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GoalBadge } from '../../../parts/progress/GoalBadge';
import { useHistory } from '../../../parts/progress/useHistory';
import { QuizButton } from '../../../parts/quiz/QuizButton';
import { AppText } from '../../../ui/AppText';
import { Pinned } from '../../../ui/Pinned';
import { useStores } from '../../../ui/storesContext';
import { column, LIGHT, OVER_PICTURE, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useSize } from '../../../ui/useSize';
import { DayReads } from './DayReads';

/** On a shorter page the ring gives its room to the reads. */
const ROOMY_HEIGHT = 560;

function Summary({ roomy }: { roomy: boolean }): ReactElement {
  const t = useMessages();
  const day = useStore(useStores().progress, (state) => state.day);
  const { streak } = useHistory();

  return (
    <>
      <View style={styles.head}>
        {roomy && (
          <View style={styles.ring}>
            <GoalBadge size={104} />
          </View>
        )}
        <AppText role="heading" variant={roomy ? 'display' : 'title'} centred>
          {t.progress.goalMet}
        </AppText>
        <AppText variant="label" centred style={styles.gains}>
          {t.progress.gains(streak.current, dayXp(day))}
        </AppText>
      </View>
      <DayReads day={day} />
      <QuizButton scope="today" />
      <AppText variant="small" tone="muted" centred>
        {t.progress.stopOrSwipe}
      </AppText>
    </>
  );
}

/** The feed's page for a day whose goal is met. It cannot scroll, so its list shortens to fit. */
export function DayCard(): ReactElement {
  const [size, onLayout] = useSize();

  return (
    <Pinned>
      <View style={[StyleSheet.absoluteFill, styles.glow]} />
      <View onLayout={onLayout} style={[styles.page, column]}>
        {size && <Summary roomy={size.height >= ROOMY_HEIGHT} />}
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  glow: {
    opacity: 0.24,
    backgroundImage: `linear-gradient(180deg, ${LIGHT.goal}, ${OVER_PICTURE.background} 75%)`,
  },
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.lg,
  },
  head: { alignItems: 'center', gap: 2, marginBottom: space.sm },
  ring: { marginBottom: space.md },
  gains: { color: OVER_PICTURE.goal },
});
