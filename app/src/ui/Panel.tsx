import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from './theme';

export function Panel({ style, ...props }: ViewProps): ReactElement {
  const theme = useTheme();

  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.line }, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.lg, borderWidth: 1, borderRadius: radius.lg },
});
