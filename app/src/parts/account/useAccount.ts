import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Account } from '../../stores/account/account';
import { isSignedIn } from '../../stores/account/session';
import { useStores } from '../../ui/storesContext';

/** For the parts that are shown only in a build that offers accounts. */
export function useAccount(): Account {
  const { account } = useStores();
  if (!account) throw new Error('useAccount needs an account server.');
  return account;
}

const NO_ACCOUNTS = createStore(() => null);

export function useCanSignIn(): boolean {
  const { account } = useStores();
  return useStore(
    account?.session ?? NO_ACCOUNTS,
    (session) => session !== null && !isSignedIn(session),
  );
}

export function useFreshStarts(): number {
  const { account } = useStores();
  return useStore(account?.session ?? NO_ACCOUNTS, (session) => session?.freshStarts ?? 0);
}
