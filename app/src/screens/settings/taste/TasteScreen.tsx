import { leaningsOf } from '@learning-feed/core/taste/leanings';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import type { ScreenProps } from '../../../ui/routes';
import { Screen } from '../../../ui/Screen';
import { useStores } from '../../../ui/storesContext';
import { TopBar } from '../../../ui/TopBar';
import { useMessages } from '../../../ui/useMessages';
import { Leanings } from './Leanings';
import { Mix } from './Mix';
import { MutedTitles } from './MutedTitles';

export function TasteScreen({ navigation }: ScreenProps<'Taste'>): ReactElement {
  const t = useMessages().settings.taste;
  const { profile, notices, feed } = useStores();
  const { weights, taste, mutedTitles, forget, reset } = useStore(profile);
  const { likes, dislikes } = useMemo(() => leaningsOf(taste), [taste]);
  const [asking, setAsking] = useState(false);
  const { show } = notices.getState();

  const onForget = (key: string, subject: string): void =>
    show({ text: ({ settings }) => settings.taste.forgotten, subject, undo: forget(key) });

  function onReset(): void {
    setAsking(false);
    show({ text: ({ settings }) => settings.taste.wasReset });
    reset();
  }

  return (
    <>
      <Screen header={<TopBar title={t.title} onBack={navigation.goBack} />}>
        <AppText tone="muted">{t.intro}</AppText>
        <Mix weights={weights} />
        <Leanings side="likes" leanings={likes} onForget={onForget} />
        <Leanings side="dislikes" leanings={dislikes} onForget={onForget} />
        <MutedTitles titles={mutedTitles} onUnmute={feed.getState().unmute} />
        <Button kind="danger" icon={RotateCcw} label={t.reset} onPress={() => setAsking(true)} />
      </Screen>

      {asking && (
        <ConfirmSheet
          title={t.resetAsk}
          text={t.resetText}
          confirmLabel={t.resetConfirm}
          onConfirm={onReset}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
