import { isFinished, nextStep, type Path } from '@learning-feed/core/path/path';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PathProgress } from '../../../parts/path/PathProgress';
import { useOpenPath } from '../../../parts/path/useFollow';
import { AppText } from '../../../ui/AppText';
import { ArticleRow } from '../../../ui/ArticleRow';
import { Panel } from '../../../ui/Panel';
import { useStores } from '../../../ui/storesContext';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

function PathRow({ path }: { path: Path }): ReactElement {
  const t = useMessages();
  const openPath = useOpenPath();
  const { cardOf } = useStores().paths.getState();
  const subject = cardOf(path.id);
  const step = nextStep(path);
  const next = step && cardOf(step.id);

  return (
    <ArticleRow
      articleId={path.id}
      title={path.title}
      detail={next ? t.explore.next(next.title) : t.path.finished}
      imageUrl={subject?.imageUrl ?? null}
      imageSize={subject?.imageSize}
      category={subject?.category ?? null}
      onPress={() => openPath(path.id)}
    >
      <PathProgress path={path} />
    </ArticleRow>
  );
}

/** Those under way, then the finished ones. */
export function YourPaths(): ReactElement | null {
  const t = useMessages();
  const paths = useStore(useStores().paths, (state) => state.paths);
  if (paths.length === 0) return null;

  const ordered = [...paths.filter((path) => !isFinished(path)), ...paths.filter(isFinished)];

  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="title">
        {t.explore.paths}
      </AppText>
      <Panel style={styles.panel}>
        {ordered.map((path) => (
          <PathRow key={path.id} path={path} />
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  panel: { gap: 0, paddingVertical: space.sm },
});
