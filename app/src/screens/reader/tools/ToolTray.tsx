import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pinned } from '../../../ui/Pinned';
import { column, space, useTheme } from '../../../ui/theme';

/** Holds a tool under the article: near the thumb, and where it moves no line of the text. */
export function ToolTray({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();

  return (
    <View style={[styles.tray, { borderColor: theme.line }]}>
      <Pinned>{children}</Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
});
