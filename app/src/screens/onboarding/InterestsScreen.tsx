import { MIN_INTERESTS } from '@learning-feed/core/model/settings';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { InterestPicker } from '../../parts/interests/InterestPicker';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { useStores } from '../../ui/storesContext';
import { TopBar } from '../../ui/TopBar';
import { useLanguage, useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';

export function InterestsScreen({ navigation }: ScreenProps<'Interests'>): ReactElement {
  const t = useMessages();
  const language = useLanguage();
  const { short } = useRoom();
  const { services, settings, feed } = useStores();
  const { interests: chosen, update } = useStore(settings);

  // Cards are fetched while the reader chooses, so that the first is there when they finish.
  useEffect(() => feed.getState().warm(language, chosen), [feed, language, chosen]);

  function finish(): void {
    if (services.accountServer === null) update({ onboarded: true });
    else navigation.navigate('AccountOffer');
  }

  return (
    <Screen
      header={<TopBar onBack={() => navigation.popTo('Welcome')} />}
      footer={
        <>
          <AppText variant="small" tone="muted" centred aria-live="polite">
            {t.onboarding.selected(chosen.length)}
          </AppText>
          <Button
            label={t.common.continue}
            disabled={chosen.length < MIN_INTERESTS}
            onPress={finish}
          />
        </>
      }
    >
      <AppText role="heading" variant={short ? 'title' : 'display'}>
        {t.onboarding.curious}
      </AppText>
      <AppText variant={short ? 'small' : 'body'} tone="muted">
        {t.onboarding.pick}
      </AppText>
      <InterestPicker chosen={chosen} onChange={(interests) => update({ interests })} />
    </Screen>
  );
}
