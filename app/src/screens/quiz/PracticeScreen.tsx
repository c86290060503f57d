import Brain from 'lucide-react-native/icons/brain';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { RoundScreen } from '../../parts/quiz/round/RoundScreen';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

export function PracticeScreen(): ReactElement {
  const t = useMessages();
  const state = useStore(useStores().practice);

  return (
    <RoundScreen
      state={state}
      earnings={
        <AppText tone="muted" centred>
          {t.quiz.practiceOutcome}
        </AppText>
      }
      invitation={<EmptyState icon={Brain} title={t.quiz.practice} hint={t.quiz.practiceOver} />}
    />
  );
}
