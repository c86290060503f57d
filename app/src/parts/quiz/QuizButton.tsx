import { quizEarnsXp } from '@learning-feed/core/progress/day';
import Brain from 'lucide-react-native/icons/brain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { useWhileFocused } from '../../ui/useWhileFocused';
import { UnavailableButton } from './UnavailableButton';
import { useStartRound } from './useStartRound';

export function QuizButton(): ReactElement {
  const t = useMessages();
  const { quiz, review, progress } = useStores();
  const unlocked = useWhileFocused(review.subscribe, quiz.getState().isUnlocked);
  const earnsXp = useStore(progress, ({ day }) => quizEarnsXp(day));
  const start = useStartRound(quiz, 'Quiz');

  if (!unlocked)
    return <UnavailableButton icon={Lock} label={t.quiz.quiz} reason={t.quiz.locked} />;
  return <Button icon={Brain} label={earnsXp ? t.quiz.quiz : t.quiz.practice} onPress={start} />;
}
