import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { UnavailableButton } from './UnavailableButton';
import { useDayPlan } from './useDayPlan';
import { useStartRound } from './useStartRound';

export function ReviewButton(): ReactElement {
  const t = useMessages();
  const { due, askedToday } = useDayPlan();
  const start = useStartRound(useStores().reviewRound, 'Review', (state) => state.start());

  if (due.length === 0) {
    const reason = askedToday > 0 ? t.quiz.reviewDone : t.quiz.nothingDue;
    return <UnavailableButton icon={RotateCcw} label={t.quiz.review} reason={reason} />;
  }
  return <Button icon={RotateCcw} label={t.quiz.due(due.length)} onPress={start} />;
}
