import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useStores } from '../ui/storesContext';
import { useMessages } from '../ui/useMessages';

export function CrashScreen(): ReactElement {
  const t = useMessages();
  const { restart } = useStores();

  return (
    <Screen>
      <EmptyState icon={TriangleAlert} title={t.common.crashed} hint={t.common.crashedHint}>
        <Button label={t.common.restart} onPress={restart} />
      </EmptyState>
    </Screen>
  );
}
