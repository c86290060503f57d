import { useState, type ReactElement } from 'react';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

/** For a sheet that asks before sync is cut off. Shows nothing when the account has every change. */
export function UnsentWarning(): ReactElement | null {
  const t = useMessages().account;
  const { account } = useStores();
  const [count] = useState(() => account?.sync.getState().countUnsent() ?? 0);

  return count > 0 ? <Warning text={t.unsent(count)} /> : null;
}
