import type { DayRow } from '@learning-feed/core/sync/rows';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';
import { useSize } from '../../ui/useSize';

const DayBars = lazy(() => import('./DayBars').catch(() => ({ default: () => <View /> })));

const BARS_HEIGHT = 88;
/** The chart library leaves this much above its highest bar. */
const HEADROOM = 10;

interface Props {
  days: readonly DayRow[];
}

/** Each day's count, above its bar. They are there even if the bars' library cannot load. */
function Counts({ days }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.columns}>
      {days.map(({ id, articlesRead }) => (
        <AppText
          key={id}
          variant="caption"
          centred
          maxFontSizeMultiplier={1.2}
          style={[styles.column, styles.small, styles.strong]}
        >
          {articlesRead > 0 && articlesRead}
        </AppText>
      ))}
    </View>
  );
}

/** The chart's axis, which also reads each day out to a screen reader. */
function Dates({ days }: Props): ReactElement {
  const t = useMessages();
  const { narrow } = useRoom();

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
              maxFontSizeMultiplier={narrow ? 1 : 1.2}
              style={[styles.small, isToday && styles.strong]}
            >
              {`${t.progress.weekdays[date.getUTCDay()]}\n${date.getUTCDate()}`}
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
  const ends = [...days.slice(0, 1), ...days.slice(-1)].map(({ id }) => t.feed.dayAndMonth(id));

  return (
    <Section title={t.progress.chart} hint={ends.join(' – ')}>
      <View style={styles.chart}>
        <Counts days={days} />
        <View aria-hidden onLayout={onLayout} style={styles.bars}>
          <Suspense>
            {size && <DayBars days={days} width={size.width} height={BARS_HEIGHT} />}
          </Suspense>
        </View>
        <Dates days={days} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bars: { height: BARS_HEIGHT + HEADROOM, overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  // Two letters must fit a fourteenth of the narrowest screen.
  small: { fontSize: 10.5 },
  strong: { fontWeight: '700' },
});
