import { useState, type ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Warning } from '../../ui/Warning';
import { useAccount } from './useAccount';

export function DeleteAccountSheet({
  address,
  onClose,
}: {
  address: string;
  onClose(): void;
}): ReactElement {
  const t = useMessages().account;
  const { notices } = useStores();
  const { session } = useAccount();
  const [phase, setPhase] = useState<'asking' | 'deleting' | 'failed'>('asking');

  async function deleteAccount(): Promise<void> {
    setPhase('deleting');
    if (await session.getState().deleteAccount())
      notices.getState().show({ text: ({ account }) => account.deleted });
    else setPhase('failed');
  }

  return (
    <ConfirmSheet
      title={t.deleteTitle}
      text={t.deleteText(address)}
      confirmLabel={t.deleteForGood}
      busy={phase === 'deleting'}
      onConfirm={() => void deleteAccount()}
      onClose={onClose}
    >
      {phase === 'failed' && <Warning text={t.deleteFailed} />}
    </ConfirmSheet>
  );
}
