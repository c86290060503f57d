import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../../ui/theme';

/** Holds a tool under the article: near the thumb, and where it moves no line of the text. */
export function ToolTray({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();

  return <View style={[styles.tray, { borderColor: theme.line }]}>{children}</View>;
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
});
