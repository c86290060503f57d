import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Pinned } from '../../../ui/Pinned';
import { column, space, useTheme } from '../../../ui/theme';

interface Props {
  /** Called by Android's back button, which closes the tool before the article. */
  onClose(): void;
  children: ReactNode;
}

/** Holds a tool under the article: near the thumb, and where it moves no line of the text. */
export function ToolTray({ onClose, children }: Props): ReactElement {
  const theme = useTheme();
  const focused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !focused) return;

    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [focused, onClose]);

  return (
    <View style={[styles.tray, { borderColor: theme.line }]}>
      <Pinned>{children}</Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { ...column, paddingHorizontal: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
});
