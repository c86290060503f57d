import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Intro } from '../../parts/account/Intro';
import { useAccount } from '../../parts/account/useAccount';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useMessages } from '../../ui/useMessages';
import { SignInField } from './SignInField';

interface Props {
  header: ReactNode;
  address: string;
  onChange(address: string): void;
}

export function AddressStep({ header, address, onChange }: Props): ReactElement {
  const t = useMessages().account;
  const { busy, lapsed, problem, requestCode, clearProblem } = useStore(useAccount().signIn);
  const send = (): void => void requestCode(address);

  function change(typed: string): void {
    clearProblem();
    onChange(typed);
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t.sendCode} busy={busy !== null} onPress={send} />}
    >
      <Intro title={t.signIn} text={lapsed ? t.lapsedText : t.addressText} />
      <SignInField
        label={t.address}
        placeholder={t.addressExample}
        value={address}
        problem={problem}
        onChangeText={change}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
      />
      <AppText variant="small" tone="muted">
        {t.addressUse}
      </AppText>
    </Screen>
  );
}
