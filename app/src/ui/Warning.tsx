import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { space, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export function Warning({ text }: { text: string }): ReactElement {
  const theme = useTheme();
  useAnnouncement(text);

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
