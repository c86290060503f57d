import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Meter } from '../../ui/Meter';
import { useStores } from '../../ui/storesContext';
import { space, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMessages } from '../../ui/useMessages';

/** How far a download of many articles has come, and what it waits for. Nothing while there is none. */
export function DownloadProgress({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { offline: t, common } = useMessages();
  const theme = useTheme();
  const { articles } = useStores();
  const bulk = useStore(articles, (state) => state.bulk);
  if (!bulk) return null;

  const { counts, done, total, status } = bulk;
  const isWaiting = status === 'waitingForWifi';
  const count = t.counts[counts](common.number(done), common.number(total));

  return (
    <View style={[styles.progress, style]}>
      <View style={styles.row}>
        <View accessible style={styles.words}>
          <AppText variant="small">{t.statuses[status]}</AppText>
          <AppText variant="caption" tone="muted">
            {count}
          </AppText>
        </View>
        {(isWaiting || status === 'onMobileData') && (
          <Touchable
            onPress={() => articles.getState().allowMobileData(isWaiting)}
            style={styles.choice}
          >
            <AppText variant="small" tone="accent" style={styles.choiceText}>
              {isWaiting ? t.useMobileData : t.waitForWifi}
            </AppText>
          </Touchable>
        )}
      </View>
      <Meter share={done / total} colour={theme.accent} style={styles.meter} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  choice: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  choiceText: { fontWeight: '600' },
  meter: { height: 4 },
});
