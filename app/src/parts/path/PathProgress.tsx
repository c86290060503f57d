import { stepsRead, type Path } from '@learning-feed/core/path/path';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/AppText';
import { Meter } from '../../ui/Meter';
import { useStores } from '../../ui/storesContext';
import { useTheme } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

export function PathProgress({ path }: { path: Path }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const read = stepsRead(path);
  const remembered = useStore(
    useStores().review,
    ({ isRemembered }) => path.steps.filter((step) => step.read && isRemembered(step.id)).length,
  );

  return (
    <View style={styles.progress}>
      <AppText variant="small" tone="muted">
        {t.path.read(read, path.steps.length)}
        {remembered > 0 && ` · ${t.path.remembered(remembered)}`}
      </AppText>
      <Meter share={read / path.steps.length} colour={theme.accent} style={styles.meter} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  meter: { height: 4 },
});
