import { findAddress } from '@learning-feed/core/search/address';
import { cleanQuery } from '@learning-feed/core/search/query';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../ui/routes';
import { useStores } from '../ui/storesContext';

/** What another app handed over, until it has been opened. */
export interface Handed {
  text: string;
  onOpened(): void;
}

/** Opens an article over whatever the reader was doing. Search takes all that needs more than that. */
export function HandedLink({ handed, onboarded }: { handed: Handed; onboarded: boolean }): null {
  const { notices } = useStores();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!onboarded) {
      notices.getState().show({ text: (t) => t.search.opensAfterOnboarding });
      return;
    }

    const text = cleanQuery(handed.text);
    const address = findAddress(text);
    navigation.dispatch(
      address?.kind === 'titled' && address.longer.length === 0
        ? StackActions.push('Reader', { lang: address.lang, ...address.target })
        : StackActions.popTo('Tabs', { screen: 'Search', params: { text } }),
    );
    handed.onOpened();
  }, [handed, onboarded, navigation, notices]);

  return null;
}
