import LogIn from 'lucide-react-native/icons/log-in';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { UnsentWarning } from '../../../parts/account/UnsentWarning';
import { useAccount } from '../../../parts/account/useAccount';
import { isSignedIn } from '../../../stores/account/session';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { useAppNavigation } from '../../../ui/routes';
import { Section } from '../../../ui/Section';
import { useStores } from '../../../ui/storesContext';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { Warning } from '../../../ui/Warning';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SyncStatus } from './SyncStatus';

function SignedIn({ address }: { address: string }): ReactElement {
  const t = useMessages().account;
  const { notices } = useStores();
  const { session, sync } = useAccount();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);

  function signOut(): void {
    void session.getState().signOut();
    notices.getState().show({ text: ({ account }) => account.signedOut });
  }

  function askOrSignOut(): void {
    if (sync.getState().countUnsent() > 0) setAsking('signOut');
    else signOut();
  }

  return (
    <>
      <AppText variant="label">{address}</AppText>
      <SyncStatus />
      <View style={styles.actions}>
        <Button kind="secondary" label={t.signOut} onPress={askOrSignOut} style={styles.action} />
        <Button
          kind="plain"
          label={t.delete}
          onPress={() => setAsking('delete')}
          style={styles.action}
        />
      </View>

      {asking === 'signOut' && (
        <ConfirmSheet
          title={t.signOutTitle}
          text={t.signOutText}
          confirmLabel={t.signOutAnyway}
          onConfirm={signOut}
          onClose={close}
        >
          <UnsentWarning />
        </ConfirmSheet>
      )}
      {asking === 'delete' && <DeleteAccountSheet address={address} onClose={close} />}
    </>
  );
}

function Standing(): ReactElement {
  const t = useMessages().account;
  const navigation = useAppNavigation();
  const session = useStore(useAccount().session);
  const { user, expired, notDeleted } = session;

  if (user && isSignedIn(session)) return <SignedIn address={user.address} />;

  return (
    <>
      {notDeleted ? (
        <Warning text={t.notDeleted} />
      ) : (
        <AppText variant="small" tone="muted">
          {expired ? t.expired : t.pitch}
        </AppText>
      )}
      <Button icon={LogIn} label={t.signIn} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
}

/** The account's panel in Settings. A build that offers no accounts has none. */
export function AccountSection(): ReactElement | null {
  const t = useMessages().account;
  const { account } = useStores();
  if (!account) return null;

  return (
    <Section title={t.title}>
      <Standing />
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
