import { DAILY_GOAL, goalMet } from '@learning-feed/core/progress/day';
import type { DayRow } from '@learning-feed/core/sync/rows';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../ui/theme';

const BAR_SHARE = 0.7;
/** The opacity, in hex, of a day short of its goal. */
const FAINT = '55';

interface Props {
  days: readonly DayRow[];
  width: number;
  height: number;
}

/** One bar a day under a dashed line at the goal. This is the only module that loads the chart library. */
export default function DayBars({ days, width, height }: Props): ReactElement {
  const theme = useTheme();
  const slot = width / days.length;
  const gap = slot * (1 - BAR_SHARE);
  const bars = days.map((day) => ({
    value: day.articlesRead,
    frontColor: goalMet(day) ? theme.goal : theme.muted + FAINT,
  }));

  return (
    <BarChart
      data={bars}
      // The library divides by the highest value, which is 0 for a new reader.
      maxValue={Math.max(DAILY_GOAL, ...bars.map(({ value }) => value))}
      noOfSections={1}
      width={width}
      height={height}
      minHeight={3}
      barWidth={slot - gap}
      barBorderRadius={5}
      spacing={gap}
      // The library applies this twice, and half a gap centres each bar over its weekday.
      initialSpacing={gap / 4}
      endSpacing={0}
      hideRules
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      showReferenceLine1
      referenceLine1Position={DAILY_GOAL}
      referenceLine1Config={{ color: theme.muted, thickness: 1, dashWidth: 3, dashGap: 3, width }}
      // With a pointer, which no touch reaches, the bars are not wrapped in a button that takes the focus.
      pointerConfig={{}}
      disablePress
      disableScroll
    />
  );
}
