import { quizEarnsXp } from '@learning-feed/core/progress/day';
import Brain from 'lucide-react-native/icons/brain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { QuizScope } from '../../stores/quiz/quizStore';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { useWhileFocused } from '../../ui/useWhileFocused';
import { UnavailableButton } from './UnavailableButton';
import { useStartRound } from './useStartRound';

export function QuizButton({ scope }: { scope?: QuizScope }): ReactElement {
  const t = useMessages();
  const { quiz, review, progress } = useStores();
  const unlocked = useWhileFocused(review.subscribe, quiz.getState().isUnlocked);
  const earnsXp = useStore(progress, ({ day }) => quizEarnsXp(day));
  const resumes = useStore(quiz, ({ canResume }) => canResume());
  const start = useStartRound(quiz, 'Quiz', (state) => state.start(scope));

  if (resumes) return <Button icon={Brain} label={t.quiz.resume} onPress={start} />;
  if (!unlocked)
    return <UnavailableButton icon={Lock} label={t.quiz.quiz} reason={t.quiz.locked} />;
  return <Button icon={Brain} label={earnsXp ? t.quiz.quiz : t.quiz.practice} onPress={start} />;
}
