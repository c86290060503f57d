import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BackupSheets } from '../../parts/backup/BackupSheets';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

export function BackupSection(): ReactElement {
  const t = useMessages().backup;
  const { busy, exportFile, pickFile } = useStore(useStores().backup);

  return (
    <Section title={t.title} hint={t.hint}>
      <View style={styles.actions}>
        <Button
          kind="secondary"
          icon={Upload}
          label={t.export}
          busy={busy === 'export'}
          onPress={() => void exportFile()}
          style={styles.action}
        />
        <Button
          kind="secondary"
          icon={Download}
          label={t.import}
          busy={busy === 'pick'}
          onPress={() => void pickFile()}
          style={styles.action}
        />
      </View>

      <BackupSheets />
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
