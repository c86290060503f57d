import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadProgress } from '../../../parts/offline/DownloadProgress';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Skeleton } from '../../../ui/Skeleton';
import { useStores } from '../../../ui/storesContext';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { FreeSpaceSheet } from './FreeSpaceSheet';
import { useSpaceUsed } from './useSpaceUsed';

function Size({ name, bytes }: { name: string; bytes: number | undefined }): ReactElement {
  const t = useMessages().offline;

  return (
    <View accessible style={styles.size}>
      <AppText style={styles.name}>{name}</AppText>
      {bytes === undefined ? (
        <Skeleton width={48} />
      ) : (
        <AppText variant="label">{t.size(bytes)}</AppText>
      )}
    </View>
  );
}

export function OfflineSection(): ReactElement {
  const t = useMessages().offline;
  const { downloadAgain } = useStores().articles.getState();
  const [step, setStep] = useState<'choosing' | 'freeing' | 'queueing' | null>(null);
  const used = useSpaceUsed(step === null);

  function run(busy: 'freeing' | 'queueing', action: () => Promise<void>): void {
    setStep(busy);
    void action().finally(() => setStep(null));
  }

  return (
    <Section title={t.title} hint={t.hint}>
      <View style={styles.sizes}>
        <Size name={t.downloaded} bytes={used?.downloaded} />
        <Size name={t.opened} bytes={used?.opened} />
      </View>
      <DownloadProgress />

      {used && used.removed > 0 && (
        <Button
          kind="secondary"
          icon={Download}
          label={t.downloadAgain(used.removed)}
          busy={step === 'queueing'}
          onPress={() => run('queueing', downloadAgain)}
        />
      )}
      {used && used.downloaded + used.opened > 0 && (
        <Button
          kind="secondary"
          label={t.free.title}
          busy={step === 'freeing'}
          onPress={() => setStep('choosing')}
        />
      )}

      {used && step === 'choosing' && (
        <FreeSpaceSheet
          used={used}
          onChoose={(remove) => run('freeing', remove)}
          onClose={() => setStep(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  sizes: { gap: space.xs },
  size: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
