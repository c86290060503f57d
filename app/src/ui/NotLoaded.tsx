import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { TopBar } from './TopBar';
import { useMessages } from './useMessages';

export interface NotLoadedProps {
  onRetry(): void;
}

/** Stands in for a view whose code could not be fetched. */
export function NotLoaded({ onRetry }: NotLoadedProps): ReactElement {
  const t = useMessages().common;

  return (
    <EmptyState icon={WifiOff} title={t.notLoaded} hint={t.notLoadedHint}>
      <Button kind="secondary" label={t.retry} onPress={onRetry} />
    </EmptyState>
  );
}

export function NotLoadedScreen({ onRetry }: NotLoadedProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen header={navigation.canGoBack() && <TopBar onBack={navigation.goBack} />}>
      <NotLoaded onRetry={onRetry} />
    </Screen>
  );
}

export function NotLoadedSheet(props: NotLoadedProps & { onClose(): void }): ReactElement {
  const t = useMessages().common;

  return (
    <Sheet title={t.appName} onClose={props.onClose}>
      <NotLoaded onRetry={props.onRetry} />
    </Sheet>
  );
}
