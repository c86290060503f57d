import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../parts/account/useAccount';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { useMessages } from '../../../ui/useMessages';
import { Warning } from '../../../ui/Warning';

export function DeleteAccountSheet({
  address,
  onClose,
}: {
  address: string;
  onClose(): void;
}): ReactElement {
  const t = useMessages().account;
  const { session } = useAccount();
  const [phase, setPhase] = useState<'asking' | 'deleting' | 'failed'>('asking');

  async function deleteAccount(): Promise<void> {
    setPhase('deleting');
    if (!(await session.getState().deleteAccount())) setPhase('failed');
  }

  return (
    <ConfirmSheet
      title={t.deleteTitle}
      text={t.deleteText(address)}
      confirmLabel={phase === 'deleting' ? t.deleting : t.deleteForGood}
      busy={phase === 'deleting'}
      onConfirm={() => void deleteAccount()}
      onClose={onClose}
    >
      {phase === 'failed' && <Warning text={t.deleteFailed} />}
    </ConfirmSheet>
  );
}
