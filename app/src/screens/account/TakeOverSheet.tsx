import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { UnsentWarning } from '../../parts/account/UnsentWarning';
import { useAccount } from '../../parts/account/useAccount';
import { holdsAnothersReading } from '../../stores/account/sessionStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useMessages } from '../../ui/useMessages';

/** Asks what becomes of an earlier account's reading. Closing it puts the choice off, and sync with it. */
export function TakeOverSheet(): ReactElement | null {
  const t = useMessages().account;
  const session = useStore(useAccount().session);
  const { user, choicePutOff, putOffChoice, takeOver } = session;
  if (!user || !holdsAnothersReading(session) || choicePutOff) return null;

  return (
    <Sheet title={t.takeOverTitle} onClose={() => putOffChoice(true)}>
      <AppText tone="muted">{t.takeOverText(user.address)}</AppText>
      <AppText tone="muted">{t.freshText}</AppText>
      <UnsentWarning />
      <Button kind="secondary" label={t.merge} onPress={() => takeOver('merge')} />
      <Button kind="danger" label={t.fresh} onPress={() => takeOver('fresh')} />
    </Sheet>
  );
}
