import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

/** Says how many saves an import left out as removed, and offers them back. */
export function SkippedSaves({ saves }: { saves: number }): ReactElement {
  const t = useMessages().backup.skipped;
  const { busy, restoreSkipped, dismiss } = useStore(useStores().backup);
  const restoring = busy === 'import';

  return (
    <>
      <AppText tone="muted">{t.why(saves)}</AppText>
      <Button label={t.restore(saves)} busy={restoring} onPress={() => void restoreSkipped()} />
      <Button kind="plain" label={t.decline} disabled={restoring} onPress={dismiss} />
    </>
  );
}
