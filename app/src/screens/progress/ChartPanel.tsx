import type { DayRow } from '@learning-feed/core/sync/rows';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useSize } from '../../ui/useSize';

const DayBars = lazy(() => import('./DayBars').catch(() => ({ default: Counts })));

const BARS_HEIGHT = 104;
/** The chart library leaves this much above its highest bar. */
const HEADROOM = 10;

interface Props {
  days: readonly DayRow[];
}

/** Stands where the bars will, until their library has loaded or if it cannot. */
function Counts({ days }: Props): ReactElement {
  return (
    <View style={[styles.columns, styles.counts]}>
      {days.map(({ id, articlesRead }) => (
        <AppText key={id} variant="caption" centred allowFontScaling={false} style={styles.column}>
          {articlesRead}
        </AppText>
      ))}
    </View>
  );
}

/** The chart's axis, which also reads each day out to a screen reader. */
function Weekdays({ days }: Props): ReactElement {
  const t = useMessages();

  return (
    <View style={styles.columns}>
      {days.map((day) => {
        const date = new Date(day.id);
        const label = t.progress.chartDay(t.feed.dayAndMonth(day.id), day.articlesRead);
        const isToday = day === days.at(-1);

        return (
          <View key={day.id} accessible role="img" aria-label={label} style={styles.column}>
            <AppText
              variant="caption"
              tone={isToday ? 'text' : 'muted'}
              centred
              maxFontSizeMultiplier={1.2}
              style={[styles.weekday, isToday && styles.today]}
            >
              {t.progress.weekdays[date.getUTCDay()]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ChartPanel({ days }: Props): ReactElement {
  const t = useMessages();
  const [size, onLayout] = useSize();
  const counts = <Counts days={days} />;

  return (
    <Panel style={styles.panel}>
      <AppText role="heading" aria-level={2} variant="label">
        {t.progress.chart}
      </AppText>
      <View aria-hidden onLayout={onLayout} style={styles.bars}>
        <Suspense fallback={counts}>
          {size && <DayBars days={days} width={size.width} height={BARS_HEIGHT} />}
        </Suspense>
      </View>
      <Weekdays days={days} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  bars: { height: BARS_HEIGHT + HEADROOM, overflow: 'hidden', pointerEvents: 'none' },
  counts: { marginTop: 'auto' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  // Two letters must fit a fourteenth of the narrowest screen.
  weekday: { fontSize: 10.5 },
  today: { fontWeight: '700' },
});
