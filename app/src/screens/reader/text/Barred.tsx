import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** In ems. A phone stands a view on the baseline, so the text's descent has to hang out of it. */
const DESCENT = 0.26;
const BAR_HEIGHT = 0.92;

interface Props {
  /** What comes before the bar, and must stay on its line. */
  stem: ReactNode;
  fontSize: number;
  colour: string;
  children: ReactNode;
}

/** Text under a bar. React Native has no overline, and most fonts misplace Unicode's on a digit. */
export function Barred({ stem, fontSize, colour, children }: Props): ReactElement {
  const em = fontSize * useWindowDimensions().fontScale;
  const hanging = { marginBottom: -DESCENT * em };

  return (
    <View style={styles.number}>
      <View style={hanging}>{stem}</View>
      <View>
        <View style={hanging}>{children}</View>
        <View style={[styles.bar, { bottom: BAR_HEIGHT * em, backgroundColor: colour }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row' },
  bar: { position: 'absolute', left: 0, right: 0, height: 1 },
});
