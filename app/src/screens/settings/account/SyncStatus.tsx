import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../../parts/account/useAccount';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { useStores } from '../../../ui/storesContext';
import { space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

export function SyncStatus(): ReactElement {
  const t = useMessages().account;
  const theme = useTheme();
  const { phase, setAside, accountFull, syncNow } = useStore(useAccount().sync);
  const offline = useStore(useStores().device, (state) => state.online === false);

  function describe(): { Icon: LucideIcon; colour: string; text: string } {
    if (offline && phase !== 'idle')
      return { Icon: CloudOff, colour: theme.muted, text: t.status.offline };
    if (phase === 'failed') return { Icon: CloudAlert, colour: theme.goal, text: t.status.failed };
    if (phase !== 'idle') return { Icon: Cloud, colour: theme.muted, text: t.status.syncing };
    if (accountFull) return { Icon: CloudAlert, colour: theme.goal, text: t.full(setAside) };
    if (setAside > 0) return { Icon: CloudAlert, colour: theme.goal, text: t.setAside(setAside) };
    return { Icon: CloudCheck, colour: theme.right, text: t.status.synced };
  }

  const { Icon, colour, text } = describe();

  return (
    <View style={styles.status}>
      <Icon size={20} color={colour} />
      <AppText variant="small" tone="muted" style={styles.text}>
        {text}
      </AppText>
      <IconButton icon={RefreshCw} label={t.syncNow} onPress={() => void syncNow()} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
