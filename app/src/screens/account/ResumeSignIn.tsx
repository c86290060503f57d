import { useEffect } from 'react';
import { awaitsChoice } from '../../stores/account/session';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';

/** Reopens a sign-in that the end of the app cut short, as when the reader left to fetch the code. */
export function ResumeSignIn(): null {
  const { account } = useStores();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!account) return;
    if (account.signIn.getState().mail || awaitsChoice(account.session.getState()))
      navigation.navigate('SignIn');
  }, [account, navigation]);

  return null;
}
