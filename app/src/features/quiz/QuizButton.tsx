import { quizEarnsXp } from '@learning-feed/core/progress/day';
import Brain from 'lucide-react-native/icons/brain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { useWhileFocused } from '../../shell/useWhileFocused';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { radius, space, useTheme } from '../../ui/theme';
import { useStartRound } from './round/useStartRound';

/** Not a faded `Button`, since what it says has to be read. */
function Locked(): ReactElement {
  const t = useMessages();
  const theme = useTheme();

  return (
    <View
      accessible
      role="button"
      aria-disabled
      style={[styles.locked, { backgroundColor: theme.line }]}
    >
      <Lock size={20} color={theme.muted} />
      <View style={styles.words}>
        <AppText variant="smallLabel">{t.quiz.quiz}</AppText>
        <AppText variant="small" tone="muted">
          {t.quiz.locked}
        </AppText>
      </View>
    </View>
  );
}

export function QuizButton(): ReactElement {
  const t = useMessages();
  const { quiz, review, progress } = useStores();
  const unlocked = useWhileFocused(review.subscribe, quiz.getState().isUnlocked);
  const earnsXp = useStore(progress, ({ day }) => quizEarnsXp(day));
  const start = useStartRound(quiz, 'Quiz');

  if (!unlocked) return <Locked />;
  return <Button icon={Brain} label={earnsXp ? t.quiz.quiz : t.quiz.practice} onPress={start} />;
}

const styles = StyleSheet.create({
  locked: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  words: { flexShrink: 1 },
});
