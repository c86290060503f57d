import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { ImportSheet } from './ImportSheet';
import { SkippedSheet } from './SkippedSheet';

/** Offers the file that was picked and the saves that it skipped, or says what went wrong. */
export function BackupSheets(): ReactElement {
  const t = useMessages().backup;
  const { problem, field, offered, skipped, dismiss } = useStore(useStores().backup);

  return (
    <>
      {offered && <ImportSheet offered={offered} />}
      {skipped && <SkippedSheet saves={skipped.saves} />}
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
    </>
  );
}
