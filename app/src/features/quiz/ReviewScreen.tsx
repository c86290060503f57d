import { REVIEWS_PER_DAY } from '@learning-feed/core/review/due';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { ReviewButton } from './ReviewButton';
import { RoundScreen } from './round/RoundScreen';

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
        <EmptyState
          icon={RotateCcw}
          title={t.quiz.reviewInvitation}
          hint={t.quiz.reviewHint(REVIEWS_PER_DAY)}
        >
          <ReviewButton />
        </EmptyState>
      }
    />
  );
}
