import type { KeyRun } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PLATE, radius, useTheme } from '../../../ui/theme';

/** In ems. */
const HEIGHT = 0.85;
const LINE_LENGTH = 2;
const DASHES: Partial<Record<KeyRun['shape'], number>> = { solid: 1, dashed: 3, dotted: 5 };

interface Props {
  run: KeyRun;
  fontSize: number;
  room: number;
}

/** The key of a legend or the bar of a chart, in its true colour. Its edge shows it on any ground. */
export function Key({ run: { shape, colours, ems }, fontSize, room }: Props): ReactElement {
  const theme = useTheme();
  const em = fontSize * useWindowDimensions().fontScale;
  const dashes = DASHES[shape];
  const width = Math.min((ems ?? (dashes ? LINE_LENGTH : HEIGHT)) * em, room);
  const patches = dashes ? Array.from({ length: dashes }, () => colours[0]) : colours;

  return (
    <View
      style={[
        styles.key,
        shape === 'dot' && styles.dot,
        dashes !== undefined && styles.line,
        { width, height: HEIGHT * em, borderColor: `${theme.muted}99` },
      ]}
    >
      {patches.map((backgroundColor, index) => (
        <View key={index} style={[dashes ? styles.dash : styles.stripe, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', borderWidth: 1, borderRadius: 3, overflow: 'hidden' },
  dot: { borderRadius: radius.pill },
  line: { alignItems: 'center', gap: 3, paddingHorizontal: 1, backgroundColor: PLATE },
  stripe: { flex: 1 },
  dash: { flex: 1, height: 3 },
});
