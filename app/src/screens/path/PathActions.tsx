import type { Card } from '@learning-feed/core/model/card';
import { PATH_LIMITS, type Path } from '@learning-feed/core/path/path';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import { useStartRound } from '../../parts/quiz/useStartRound';
import type { Attempt } from '../../stores/paths/pathBuilder';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useStores } from '../../ui/storesContext';
import { space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

/** A longer title would take the button past two lines on a small phone. */
const LONGEST_NAMED = 28;

interface Props {
  path: Path;
  cards: readonly Card[];
  read: readonly Card[];
  next: Card | undefined;
  attempt: Attempt | undefined;
}

/** One main button to go on, and the quiz once there is something to ask. */
export function PathActions({ path, cards, read, next, attempt }: Props): ReactElement {
  const t = useMessages();
  const { pathBuilder, practice } = useStores();
  const openArticle = useOpenArticle();
  const startQuiz = useStartRound(practice, 'Practice', ({ start }) => start(read, cards, path.id));

  const isFull = path.steps.length >= PATH_LIMITS.steps;
  const problem = isFull ? 'noMore' : attempt?.problem;
  const goOn = read.length > 0 ? t.path.continueWith : t.path.startWith;

  return (
    <>
      {!next && problem && (
        <AppText role="alert" variant="small" tone="muted" centred>
          {t.path.problems[problem].title}. {t.path.problems[problem].hint}
        </AppText>
      )}
      <View style={styles.buttons}>
        {next ? (
          <Button
            label={next.title.length > LONGEST_NAMED ? t.path.readNext : goOn(next.title)}
            onPress={() => openArticle(next)}
            style={styles.main}
          />
        ) : (
          <Button
            label={t.path.goDeeper}
            busy={attempt?.problem === null}
            disabled={isFull}
            onPress={() => void pathBuilder.getState().goDeeper(path.id)}
            style={styles.main}
          />
        )}
        {read.length > 0 && <Button kind="secondary" label={t.path.quiz} onPress={startQuiz} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
