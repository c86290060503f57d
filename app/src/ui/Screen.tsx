import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Pinned } from './Pinned';
import { ScreenScroller } from './ScreenScroller';
import { column, space, useTheme } from './theme';

interface Props {
  children: ReactNode;
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content is a list, which scrolls, pads itself and keeps to the column. */
  list?: boolean;
  /** Set when the tab bar, not this screen, clears the home bar. */
  tab?: boolean;
}

/** Keeps a screen's content clear of the system bars and the keyboard, in a readable column. */
export function Screen({ children, header, footer, list, tab }: Props): ReactElement {
  const theme = useTheme();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: theme.background }]}
    >
      <SafeAreaView edges={tab ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <View style={column}>
          <Pinned>{header}</Pinned>
        </View>
        {list ? children : <ScreenScroller>{children}</ScreenScroller>}
        {footer ? (
          <View style={styles.footer}>
            <Pinned>{footer}</Pinned>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
