import { useEffect, useState } from 'react';
import { useAccount } from '../../parts/account/useAccount';
import { ageOf, type Mail, type MailAge } from '../../stores/account/mail';
import { useStores } from '../../ui/storesContext';

/** Each tick asks the clock, since timers stand still while the reader is in their mail app. */
export function useMailAge(mail: Mail): MailAge {
  const { clock } = useStores().services;
  const { signIn } = useAccount();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    function tick(): void {
      setNow(clock.now());
      signIn.getState().dropOutdated();
    }

    tick();
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [mail, clock, signIn]);

  return ageOf(mail, now);
}
