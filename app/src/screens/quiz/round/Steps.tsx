import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { verdictsOf, type Round } from '../../../stores/quiz/round';
import { radius, space, useTheme } from '../../../ui/theme';

/** A dash for each question: right, wrong, on screen or still to come. */
export function Steps({ round }: { round: Round }): ReactElement {
  const theme = useTheme();
  const verdicts = verdictsOf(round);
  const colourOf = (index: number): string =>
    theme[verdicts[index] ?? (index === round.index ? 'accent' : 'line')];

  return (
    <View style={styles.steps}>
      {round.questions.map(({ card }, index) => (
        <View key={card.id} style={[styles.step, { backgroundColor: colourOf(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flex: 1, flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md },
  step: { flex: 1, height: 6, borderRadius: radius.pill },
});
