import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { ImportSheet } from './ImportSheet';

export function BackupSection(): ReactElement {
  const t = useMessages().backup;
  const { busy, problem, field, offered, exportFile, pickFile, dismiss } = useStore(
    useStores().backup,
  );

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

      {offered && <ImportSheet offered={offered} />}
      {problem && (
        <Sheet title={t.problems[problem].title} onClose={dismiss}>
          <AppText tone="muted">{t.problems[problem].advice}</AppText>
          {field !== undefined && (
            <AppText variant="small" tone="muted" numberOfLines={3}>
              {t.wrongField(field)}
            </AppText>
          )}
          <Button kind="secondary" label={t.understood} onPress={dismiss} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
