import { countThings } from '@learning-feed/core/backup/read';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SKIPPED_KINDS, type Skipped } from '../../stores/backup/skipped';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

/** Says what an import left out as removed, and offers it back. */
export function SkippedRows({ rows }: { rows: readonly Skipped[] }): ReactElement {
  const t = useMessages().backup.skipped;
  const { busy, restoreSkipped, dismiss } = useStore(useStores().backup);
  const restoring = busy === 'import';

  return (
    <>
      {SKIPPED_KINDS.map((kind) => {
        const count = countThings(rows.filter((row) => row.kind === kind));
        return count === 0 ? null : (
          <AppText key={kind} tone="muted">
            {t.why[kind](count)}
          </AppText>
        );
      })}
      <Button
        label={t.restore(rows.length)}
        busy={restoring}
        onPress={() => void restoreSkipped()}
      />
      <Button kind="plain" label={t.decline} disabled={restoring} onPress={dismiss} />
    </>
  );
}
