import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { space, useTheme } from '../../ui/theme';

export function Warning({ text }: { text: string }): ReactElement {
  const theme = useTheme();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.warning}>
      <CircleAlert size={20} color={theme.wrong} />
      <AppText role="alert" aria-live="polite" variant="small" tone="wrong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
