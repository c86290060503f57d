import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { exportMarkdown, type Exported } from '../../stores/export/exportMarkdown';
import { IconButton } from '../../ui/IconButton';
import { useStores } from '../../ui/storesContext';
import { TOUCH_TARGET, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

export function ExportButton({ what }: { what: Exported }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const stores = useStores();
  const [isBusy, setBusy] = useState(false);

  async function start(): Promise<void> {
    setBusy(true);
    await exportMarkdown(stores, what, t);
    setBusy(false);
  }

  return isBusy ? (
    <ActivityIndicator aria-label={t.common.loading} color={theme.accent} style={styles.busy} />
  ) : (
    <IconButton icon={FileDown} label={t.library.export.action} onPress={() => void start()} />
  );
}

const styles = StyleSheet.create({ busy: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
