import { TEXT_SIZES, textPoints } from '@learning-feed/core/model/settings';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { useStores } from '../../../ui/storesContext';
import { radius, space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ToolTray } from './ToolTray';

export function TextSizeBar({ onClose }: { onClose(): void }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { textSize, update } = useStore(useStores().settings);

  function stepping(by: 1 | -1): { disabled: boolean; onPress(): void } {
    const next = TEXT_SIZES.find((size) => size === textSize + by);
    return { disabled: !next, onPress: () => update({ textSize: next }) };
  }

  return (
    <ToolTray>
      <View style={styles.bar}>
        <IconButton disc repeats icon={AArrowDown} label={t.reader.smallerText} {...stepping(-1)} />
        <View style={styles.scale}>
          <AppText variant="smallLabel" centred aria-live="polite">
            {t.reader.points(textPoints(textSize))}
          </AppText>
          <View style={styles.steps}>
            {TEXT_SIZES.map((size) => (
              <View
                key={size}
                style={[
                  styles.step,
                  { backgroundColor: size <= textSize ? theme.accent : theme.line },
                ]}
              />
            ))}
          </View>
        </View>
        <IconButton disc repeats icon={AArrowUp} label={t.reader.largerText} {...stepping(1)} />
        <IconButton icon={X} label={t.common.close} onPress={onClose} />
      </View>
    </ToolTray>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  scale: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, height: 5, borderRadius: radius.pill },
});
