import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { ImportOffer } from './ImportOffer';
import { SkippedRows } from './SkippedRows';

/**
 * Offers the file that was picked, then what the import skipped, or says what went wrong. The steps
 * share one mounted sheet, since iOS presents no modal while another is leaving.
 */
export function BackupSheets(): ReactElement | null {
  const t = useMessages().backup;
  const { problem, field, offered, skipped, dismiss } = useStore(useStores().backup);

  const sheet = (title: string, content: ReactElement): ReactElement => (
    <Sheet title={title} onClose={dismiss}>
      {content}
    </Sheet>
  );

  if (offered) return sheet(t.ask, <ImportOffer offered={offered} />);
  if (skipped) return sheet(t.imported, <SkippedRows rows={skipped} />);
  if (!problem) return null;

  return sheet(
    t.problems[problem].title,
    <>
      <AppText tone="muted">{t.problems[problem].advice}</AppText>
      {field !== undefined && (
        <AppText variant="small" tone="muted" numberOfLines={3}>
          {t.wrongField(field)}
        </AppText>
      )}
      <Button kind="secondary" label={t.understood} onPress={dismiss} />
    </>,
  );
}
