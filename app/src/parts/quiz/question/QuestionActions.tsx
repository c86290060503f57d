import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asked } from '../../../stores/review/answers';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { space, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

function Action({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <AppText variant="caption" tone="muted" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  question: Asked;
  answered: boolean;
  onDrop(): void;
}

/** The ways out: of this question, and once it is answered, of its review. */
export function QuestionActions({ question, answered, onDrop }: Props): ReactElement {
  const t = useMessages();
  const { review, notices } = useStores();
  const { reviewId, card, key } = question;
  const held = useStore(review, ({ reviewOf }) => reviewOf(reviewId));

  function stop(): void {
    const undo = review.getState().stop(reviewId);
    if (undo)
      notices.getState().show({ text: ({ quiz }) => quiz.stopped, subject: card.title, undo });
  }

  function drop(): void {
    notices.getState().show({ text: ({ quiz }) => quiz.dropped });
    onDrop();
  }

  return (
    <View style={styles.actions}>
      {!held?.dropped.includes(key) && <Action label={t.quiz.drop} onPress={drop} />}
      {answered && held && <Action label={t.quiz.stop} onPress={stop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.md },
  label: { fontSize: 13, textDecorationLine: 'underline' },
});
