import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount, useCanSignIn } from '../../parts/account/useAccount';
import { awaitsChoice } from '../../stores/account/session';
import type { ScreenProps } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { TopBar } from '../../ui/TopBar';
import { AddressStep } from './AddressStep';
import { ChoiceStep } from './ChoiceStep';
import { CodeStep } from './CodeStep';

function Steps({ onBack }: { onBack(): void }): ReactElement {
  const { session, signIn } = useAccount();
  const mail = useStore(signIn, (state) => state.mail);
  const choosing = useStore(session, awaitsChoice);
  const [address, setAddress] = useState(mail?.address ?? session.getState().expired ?? '');

  const header = <TopBar onBack={onBack} />;
  if (choosing) return <ChoiceStep header={header} />;

  return mail ? (
    <CodeStep header={header} mail={mail} />
  ) : (
    <AddressStep header={header} address={address} onChange={setAddress} />
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement | null {
  const { account } = useStores();
  const canSignIn = useCanSignIn();

  // When a link opens this screen during onboarding, no other lies under it.
  const close = useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('AccountOffer')),
    [navigation],
  );

  useEffect(() => {
    if (!canSignIn) close();
  }, [canSignIn, close]);

  // Only a sign-in that the system cut short reopens at launch, not one that the reader left.
  useEffect(
    () => navigation.addListener('beforeRemove', () => account?.signIn.getState().leave()),
    [account, navigation],
  );

  return canSignIn ? <Steps onBack={close} /> : null;
}
