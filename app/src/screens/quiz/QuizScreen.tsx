import { sum } from '@learning-feed/core/model/numbers';
import { XP } from '@learning-feed/core/progress/day';
import { QUIZ_LENGTH } from '@learning-feed/core/quiz/question';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { QuizButton } from '../../parts/quiz/QuizButton';
import { RoundScreen } from '../../parts/quiz/round/RoundScreen';
import { AppText } from '../../ui/AppText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { EmptyState } from '../../ui/EmptyState';
import type { ScreenProps } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

function Earnings(): ReactElement {
  const t = useMessages();
  const { attempt, paidDay, scores } = useStore(useStores().quiz);
  const [finished] = useState(scores);
  const shareRight = sum(finished) / (finished.length * QUIZ_LENGTH);

  return (
    <>
      {paidDay && attempt ? (
        <AppText variant="figure" tone="accent" centred>
          {t.progress.earned(attempt.xp)}
        </AppText>
      ) : (
        <AppText centred>{t.quiz.noXp}</AppText>
      )}
      {finished.length > 1 && (
        <AppText variant="small" tone="muted" centred>
          {t.quiz.record(t.common.percent(shareRight), t.common.number(finished.length))}
        </AppText>
      )}
    </>
  );
}

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const t = useMessages();
  const state = useStore(useStores().quiz);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const { round, paidDay, abandon } = state;

  function leave(action: NavigationAction): void {
    abandon();
    navigation.dispatch(action);
  }

  // Only XP is worth asking about.
  const isUnfinished = round !== null && round.choices.length < QUIZ_LENGTH;
  usePreventRemove(isUnfinished, ({ data }) => (paidDay ? setLeaving : leave)(data.action));

  return (
    <>
      <RoundScreen
        state={state}
        earnings={<Earnings />}
        invitation={
          <EmptyState
            icon={Brain}
            title={t.quiz.invitation}
            hint={t.quiz.invitationHint(XP.correctAnswer)}
          >
            <QuizButton />
          </EmptyState>
        }
      />
      {leaving && (
        <ConfirmSheet
          title={t.quiz.leaveTitle}
          text={t.quiz.leaveText}
          confirmLabel={t.quiz.leave}
          onConfirm={() => leave(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}
