import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { verdictsOf, type Round } from '../../../stores/quiz/round';
import { radius, space, useTheme } from '../../../ui/theme';

const COLOURS = { right: 'right', wrong: 'wrong', dropped: 'muted' } as const;

/** A dash for each question: right, wrong, dropped, on screen or still to come. */
export function Steps({ round }: { round: Round }): ReactElement {
  const theme = useTheme();
  const colours = verdictsOf(round).map((verdict) => COLOURS[verdict]);
  const colourOf = (index: number): string =>
    theme[colours[index] ?? (index === round.index ? 'accent' : 'line')];

  return (
    <View style={styles.steps}>
      {Array.from({ length: round.length }, (_, index) => (
        <View key={index} style={[styles.step, { backgroundColor: colourOf(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flex: 1, flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md },
  step: { flex: 1, height: 6, borderRadius: radius.pill },
});
