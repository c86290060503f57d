import { useEffect, type ReactElement } from 'react';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { TakeOverSheet } from './TakeOverSheet';

/** What the account has to show by itself, over whichever screen is open. */
export function AccountDialogs(): ReactElement | null {
  const { account } = useStores();
  const navigation = useAppNavigation();

  // The system may have ended the app while the reader was fetching their code.
  useEffect(() => {
    if (account?.signIn.getState().mail) navigation.navigate('SignIn');
  }, [account, navigation]);

  return account && <TakeOverSheet />;
}
