import { answeredOn, dueReviews } from '@learning-feed/core/review/due';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { Button } from '../../ui/Button';
import { useStartRound } from './round/useStartRound';
import { UnavailableButton } from './UnavailableButton';
import { useReviews } from './useReviews';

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
