import { MIN_INTERESTS } from '@learning-feed/core/model/settings';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { AccountPrompt } from './AccountPrompt';

export function AccountOfferScreen({ navigation }: ScreenProps<'AccountOffer'>): ReactElement {
  const { settings } = useStores();

  function finish(): void {
    const { interests, update } = settings.getState();
    if (interests.length >= MIN_INTERESTS) update({ onboarded: true });
    else navigation.popTo('Interests');
  }

  return <AccountPrompt onDone={finish} />;
}
