import { MIN_INTERESTS } from '@learning-feed/core/model/settings';
import { useState, type ReactElement } from 'react';
import { InterestPicker } from '../../parts/interests/InterestPicker';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

/** Nothing changes until Save, since dropping an interest even briefly would cost its weight. */
export function InterestsSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useMessages();
  const { settings } = useStores();
  const [chosen, setChosen] = useState(() => settings.getState().interests);
  const tooFew = chosen.length < MIN_INTERESTS;

  function save(): void {
    settings.getState().update({ interests: chosen });
    onClose();
  }

  return (
    <Sheet title={t.settings.interests} onClose={onClose}>
      <InterestPicker chosen={chosen} onChange={setChosen} />
      <AppText variant="small" tone="muted" centred aria-live="polite">
        {tooFew ? t.settings.tooFewInterests : t.onboarding.selected(chosen.length)}
      </AppText>
      <Button label={t.settings.saveInterests} disabled={tooFew} onPress={save} />
    </Sheet>
  );
}
