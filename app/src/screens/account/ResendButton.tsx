import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { secondsUntilResend, type Mail } from '../../stores/account/signInStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

interface Props {
  mail: Mail;
  busy: boolean;
  onPress(): void;
}

export function ResendButton({ mail, busy, onPress }: Props): ReactElement {
  const t = useMessages().account;
  const { clock } = useStores().services;
  const [seconds, setSeconds] = useState(() => secondsUntilResend(mail, clock.now()));
  const waiting = seconds > 0;

  // Each tick asks the clock, since timers stand still while the reader is in their mail app.
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setSeconds(secondsUntilResend(mail, clock.now())), 1000);
    return () => clearInterval(timer);
  }, [waiting, mail, clock]);

  if (!waiting) return <Button kind="plain" label={t.resend} busy={busy} onPress={onPress} />;

  return (
    <AppText variant="small" tone="muted" centred style={styles.countdown}>
      {t.resendIn(seconds)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: space.lg, fontVariant: ['tabular-nums'] },
});
