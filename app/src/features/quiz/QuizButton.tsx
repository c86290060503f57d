import { quizEarnsXp } from '@learning-feed/core/progress/day';
import Brain from 'lucide-react-native/icons/brain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { useWhileFocused } from '../../shell/useWhileFocused';
import { Button } from '../../ui/Button';
import { useStartRound } from './round/useStartRound';
import { UnavailableButton } from './UnavailableButton';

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
