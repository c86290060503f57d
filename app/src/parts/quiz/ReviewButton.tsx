import { answeredOn, dueReviews } from '@learning-feed/core/review/due';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { UnavailableButton } from './UnavailableButton';
import { useReviews } from './useReviews';
import { useStartRound } from './useStartRound';

export function ReviewButton(): ReactElement {
  const t = useMessages();
  const { reviewRound, device } = useStores();
  const today = useStore(device, (state) => state.today);
  const reviews = useReviews();
  const due = useMemo(() => dueReviews(reviews, today).length, [reviews, today]);
  const start = useStartRound(reviewRound, 'Review');

  if (due === 0) {
    const reason = answeredOn(reviews, today) > 0 ? t.quiz.reviewDone : t.quiz.nothingDue;
    return <UnavailableButton icon={RotateCcw} label={t.quiz.review} reason={reason} />;
  }
  return <Button kind="secondary" icon={RotateCcw} label={t.quiz.due(due)} onPress={start} />;
}
