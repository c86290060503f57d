import { useEffect, useState, type ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { Button } from '../../ui/Button';
import { secondsUntilResend, type Mail } from './signInStore';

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

  return (
    <Button
      kind="plain"
      label={waiting ? t.resendIn(seconds) : t.resend}
      disabled={waiting}
      busy={busy}
      onPress={onPress}
    />
  );
}
