import { calendarDateSchema } from '@learning-feed/core/model/calendar';
import type { Language } from '@learning-feed/core/model/language';
import type { Stores } from '../../../stores';
import type { Intake } from './intake';

type Needs = Pick<Stores, 'storage' | 'wikipedia' | 'device' | 'lifetime'> & {
  intake: Intake;
  onDailyPicks(): void;
};

/** Returns what fetches a language's picks of the day: once a day, or once a launch while it fails. */
export function createDaily({
  storage,
  wikipedia,
  device,
  lifetime,
  intake,
  onDailyPicks,
}: Needs): (lang: Language) => Promise<void> {
  const tried = new Set<string>();

  return async (lang) => {
    const { today } = device.getState();
    if (tried.has(`${lang}/${today}`)) return;
    tried.add(`${lang}/${today}`);

    const fetchedOn = storage.record(`dailyPicks/${lang}`, {
      version: 1,
      schema: calendarDateSchema,
    });
    if (fetchedOn.read() === today) return;

    // Ordinary surprises keep the slots, so a failure is nothing that the reader needs to hear of.
    const picks = await wikipedia.daily(lang, today, { signal: lifetime }).catch(() => null);
    if (!picks || lifetime.aborted) return;

    intake.daily(lang, today, picks);
    fetchedOn.write(today);
    onDailyPicks();
  };
}
