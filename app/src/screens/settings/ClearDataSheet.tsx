import { useState, type ReactElement } from 'react';
import { UnsentWarning } from '../../parts/account/UnsentWarning';
import { clearLocalData } from '../../stores/clearLocalData';
import { AppText } from '../../ui/AppText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

export function ClearDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useMessages().settings.clear;
  const stores = useStores();
  const [signedIn] = useState(() => Boolean(stores.account?.session.getState().user));
  const [step, setStep] = useState<'asking' | 'clearing' | 'failed'>('asking');

  function clear(): void {
    setStep('clearing');
    clearLocalData(stores).then(stores.restart, () => setStep('failed'));
  }

  function close(): void {
    if (step === 'asking') onClose();
    if (step === 'failed') stores.restart();
  }

  return (
    <ConfirmSheet
      title={t.ask}
      text={t.text}
      confirmLabel={t.confirm}
      busy={step === 'clearing'}
      onConfirm={clear}
      onClose={close}
    >
      {signedIn && <AppText tone="muted">{t.signsOut}</AppText>}
      <UnsentWarning />
      {step === 'failed' && <Warning text={t.failed} />}
    </ConfirmSheet>
  );
}
