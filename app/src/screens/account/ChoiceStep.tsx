import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Intro } from '../../parts/account/Intro';
import { UnsentWarning } from '../../parts/account/UnsentWarning';
import { useAccount } from '../../parts/account/useAccount';
import type { Choice } from '../../stores/account/session';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';

/** Asks what becomes of reading on the device that may be someone else's. */
export function ChoiceStep({ header }: { header: ReactNode }): ReactElement | null {
  const t = useMessages().account;
  const { session, signIn } = useAccount();
  const { user, ownerId, ownerDeleted } = useStore(session);
  const [confirming, setConfirming] = useState(false);
  if (!user) return null;

  const earlierAccount = ownerDeleted ? t.readingOf.deleted : t.readingOf.another;
  const choose = (choice: Choice): void => signIn.getState().choose(choice);

  return (
    <Screen header={header}>
      <Intro
        title={t.choiceTitle}
        text={user.id === ownerId ? t.readingOf.guest : earlierAccount}
      />
      <Section title={t.mergeTitle} hint={t.mergeText(user.address)}>
        <Button kind="secondary" label={t.merge} onPress={() => choose('merge')} />
      </Section>
      <Section title={t.freshTitle} hint={t.freshText}>
        <Button kind="danger" label={t.fresh} onPress={() => setConfirming(true)} />
      </Section>

      {confirming && (
        <ConfirmSheet
          title={t.eraseTitle}
          text={t.eraseText}
          confirmLabel={t.erase}
          onConfirm={() => choose('fresh')}
          onClose={() => setConfirming(false)}
        >
          {ownerDeleted ? <Warning text={t.onlyCopy} /> : <UnsentWarning />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
