import type { ReactElement } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useStores } from '../../shell/storesContext';
import { AccountPrompt } from '../account/AccountPrompt';

export function AccountOfferScreen({ navigation }: ScreenProps<'AccountOffer'>): ReactElement {
  const { settings } = useStores();

  function finish(): void {
    const { interests, update } = settings.getState();
    if (interests.length > 0) update({ onboarded: true });
    else navigation.popTo('Interests');
  }

  return <AccountPrompt onDone={finish} />;
}
