import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useStores } from '../../ui/storesContext';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useMessages } from '../../ui/useMessages';
import { isFault } from '../../wikipedia/contentSource';

interface Props {
  error: Error;
  retry(): void;
}

function useCause(error: Error): { icon: LucideIcon; title: string; hint: string } {
  const t = useMessages();
  const offline = useStore(useStores().device, (state) => state.online === false);
  if (offline) return { icon: WifiOff, title: t.search.offline, hint: t.search.offlineHint };

  const title = isFault(error, 'busy') ? t.search.busy : t.search.failed;
  return { icon: CloudAlert, title, hint: t.search.failedHint };
}

export function Failure({ error, retry }: Props): ReactElement {
  const t = useMessages();

  return (
    <EmptyState {...useCause(error)}>
      <Button kind="secondary" label={t.common.retry} onPress={retry} />
    </EmptyState>
  );
}

/** Stands above the hits of the searches that did answer. */
export function PartialFailure({ error, retry }: Props): ReactElement {
  const t = useMessages();
  const text = `${useCause(error).title}. ${t.search.incomplete}`;
  useAnnouncement(text);

  return (
    <View style={styles.partial}>
      <AppText role="alert" aria-live="polite" variant="small" tone="muted" style={styles.text}>
        {text}
      </AppText>
      <Button kind="secondary" label={t.common.retry} onPress={retry} style={styles.retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  partial: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  retry: { maxWidth: '50%', minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
});
