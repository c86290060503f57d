import { resized, type Resize } from '@learning-feed/core/highlight/passage';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '../../../stores/highlights/selectionStore';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  selection: Selection;
  onResize(how: Resize): void;
  onClose(): void;
}

/** Buttons do what a selection's handles would, a sentence at a time. */
export function ResizeRow({ selection, onResize, onClose }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { passage, card, lastResize } = selection;
  const sign = { size: 16, color: theme.accent };
  const can = (how: Resize): boolean => resized(passage, how, card.lang) !== null;
  const drop =
    lastResize === 'takePrevious' || lastResize === 'dropFirst' ? 'dropFirst' : 'dropLast';
  const offered: Resize[] = ['takePrevious', 'takeNext'];
  if (can(drop)) offered.push(drop);

  return (
    <View style={styles.row}>
      {offered.map((how) => (
        <Touchable
          key={how}
          repeats
          aria-label={t.highlight[how].spoken}
          disabled={!can(how)}
          onPress={() => onResize(how)}
          style={styles.take}
        >
          {how === drop ? <Minus {...sign} /> : <Plus {...sign} />}
          <AppText variant="smallLabel" tone="accent" numberOfLines={1} style={styles.label}>
            {t.highlight[how].shown}
          </AppText>
        </Touchable>
      ))}
      <View style={styles.close}>
        <IconButton quiet icon={X} label={t.common.close} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  take: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  label: { flexShrink: 1 },
  close: { marginLeft: 'auto' },
});
