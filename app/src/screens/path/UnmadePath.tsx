import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { Attempt } from '../../stores/paths/pathBuilder';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingRows } from '../../ui/LoadingRows';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { PathHead } from './PathHead';

/** A path that is being made, could not be, or is followed no more. */
export function UnmadePath({ attempt }: { attempt: Attempt | undefined }): ReactElement {
  const t = useMessages();
  const { follow } = useStores().pathBuilder.getState();
  const navigation = useAppNavigation();
  const explore = (
    <Button
      kind="secondary"
      label={t.path.explore}
      onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
    />
  );

  if (attempt?.problem === null) {
    return (
      <>
        <PathHead title={attempt.subject.title} subject={attempt.subject} kicker={t.path.name}>
          <AppText variant="small" tone="muted">
            {t.path.building}
          </AppText>
        </PathHead>
        <LoadingRows />
      </>
    );
  }

  const words = t.path.problems[attempt?.problem ?? 'gone'];
  if (!attempt || attempt.problem === 'thin' || attempt.problem === 'tooMany') {
    return (
      <EmptyState icon={RouteOff} {...words}>
        {explore}
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={attempt.problem === 'offline' ? WifiOff : CloudAlert} {...words}>
      <Button label={t.common.retry} onPress={() => void follow(attempt.subject)} />
    </EmptyState>
  );
}
