import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../ui/AppText';

interface Props {
  text: string;
  /** In points, with the system's text size already applied. */
  size: number;
  centred?: boolean;
}

const LEADING = 1.34;

const sized = (fontSize: number): object => ({
  fontSize,
  lineHeight: Math.round(fontSize * LEADING),
});

/** The sentence that a reader stops for. */
export function Line({
  text,
  size,
  centred,
  bold,
}: Props & { bold?: { start: number; end: number } }): ReactElement {
  return (
    <AppText serif centred={centred} allowFontScaling={false} style={sized(size)}>
      {bold ? text.slice(0, bold.start) : text}
      {bold && <Text style={styles.bold}>{text.slice(bold.start, bold.end)}</Text>}
      {bold && text.slice(bold.end)}
    </AppText>
  );
}

/** The first sentence, set quietly beside the line. */
export function Hook({ text, size, centred }: Props): ReactElement {
  return (
    <AppText tone="muted" centred={centred} allowFontScaling={false} style={sized(size)}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
});
