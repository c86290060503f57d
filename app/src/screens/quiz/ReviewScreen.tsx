import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ReviewButton } from '../../parts/quiz/ReviewButton';
import { RoundScreen } from '../../parts/quiz/round/RoundScreen';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

export function ReviewScreen(): ReactElement {
  const t = useMessages();
  const state = useStore(useStores().reviewRound);

  return (
    <RoundScreen
      state={state}
      earnings={
        <AppText tone="muted" centred>
          {t.quiz.reviewOutcome}
        </AppText>
      }
      invitation={
        <EmptyState icon={RotateCcw} title={t.quiz.reviewInvitation} hint={t.quiz.reviewHint}>
          <ReviewButton />
        </EmptyState>
      }
    />
  );
}
