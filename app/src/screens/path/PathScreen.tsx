import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { useStores } from '../../ui/storesContext';
import { TopBar } from '../../ui/TopBar';
import { FollowedPath } from './FollowedPath';
import { UnmadePath } from './UnmadePath';

export function PathScreen({ route: { params }, navigation }: ScreenProps<'Path'>): ReactElement {
  const { paths, pathBuilder } = useStores();
  const { pathOf, cardOf, stepCards } = useStore(paths);
  const attempt = useStore(pathBuilder, ({ attempts }) => attempts[params.id]);
  const path = pathOf(params.id);

  if (path) {
    return (
      <FollowedPath
        path={path}
        subject={cardOf(path.id)}
        cards={stepCards(path)}
        attempt={attempt}
      />
    );
  }
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <UnmadePath attempt={attempt} />
    </Screen>
  );
}
