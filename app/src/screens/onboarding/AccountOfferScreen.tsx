import type { ReactElement } from 'react';
import type { ScreenProps } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { AccountPrompt } from './AccountPrompt';

export function AccountOfferScreen({ navigation }: ScreenProps<'AccountOffer'>): ReactElement {
  const { settings } = useStores();

  function finish(): void {
    const { interests, update } = settings.getState();
    if (interests.length > 0) update({ onboarded: true });
    else navigation.popTo('Interests');
  }

  return <AccountPrompt onDone={finish} />;
}
