import { isFinished, nextStep, stepNumber } from '@learning-feed/core/path/path';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { ArticleRow } from '../../ui/ArticleRow';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { space, useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useOpenArticle } from '../article/useOpenArticle';
import { useOpenPath } from './useFollow';

/** Leads on from the end of a step's article. Nothing for an article that is on no path. */
export function NextStep({ articleId }: { articleId: string }): ReactElement | null {
  const t = useMessages();
  const theme = useTheme();
  // One Back then leaves the path, however many steps were read in a row.
  const openArticle = useOpenArticle('replace');
  const openPath = useOpenPath();
  const { routes } = useAppNavigation().getState();
  const { paths, cardOf } = useStore(useStores().paths);

  // An article on several paths goes on with the one that the reader came from.
  const cameFrom = routes.flatMap(({ name, params }) =>
    name === 'Path' && params && 'id' in params ? params.id : [],
  );
  const holding = paths.filter((each) => stepNumber(each, articleId));
  const path = holding.find(({ id }) => id === cameFrom.at(-1)) ?? holding[0];
  if (!path) return null;

  const step = nextStep(path, articleId);
  const next = step && cardOf(step.id);
  const ending = isFinished(path) ? t.path.finishedOn : t.path.lastOn;

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <Route size={18} color={theme.accent} />
        <AppText role="heading" variant="smallLabel" tone="accent" style={styles.words}>
          {(next ? t.path.nextOn : ending)(path.title)}
        </AppText>
      </View>
      {next && (
        <ArticleRow
          articleId={next.id}
          title={next.title}
          detail={next.description ?? next.hook}
          imageUrl={next.imageUrl}
          imageSize={next.imageSize}
          category={next.category}
          onPress={() => openArticle(next)}
        />
      )}
      {next && <Button label={t.path.readNext} onPress={() => openArticle(next)} />}
      <Button
        kind={next ? 'plain' : 'primary'}
        label={isFinished(path) ? t.path.seeLearned : t.path.see}
        onPress={() => openPath(path.id)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
