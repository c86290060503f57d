import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme } from './theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  colour: string;
  style: StyleProp<ViewStyle>;
}

/** A bar that pictures a figure given in words beside it. */
export function Meter({ share, colour, style }: Props): ReactElement {
  const theme = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: theme.line }, style]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
