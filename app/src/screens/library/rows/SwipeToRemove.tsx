import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useAnimatedValue, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SIDEWAYS, sidewaysReach } from '../../../ui/sideways';
import { useStores } from '../../../ui/storesContext';
import { column, space, useTheme } from '../../../ui/theme';
import { useReducedMotion } from '../../../ui/useReducedMotion';

/** A row goes when it is let go past this share of its width, or would coast there. */
const REMOVING_SHARE = 0.35;

interface Props {
  /** False when the row stays after all. */
  onRemove(): boolean;
  /** A mouse that lets go of a row also clicks it, so its buttons are to ignore presses meanwhile. */
  children(swiping: boolean): ReactNode;
}

export function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const theme = useTheme();
  const { nativeDriver } = useStores().services.renderer;
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const [swiping, setSwiping] = useState(false);
  const offset = useAnimatedValue(0);
  // Never 0: the swipe has to outlast the click that ends it.
  const duration = useReducedMotion() ? 1 : 160;

  function slide(toValue: number, then: () => void): void {
    Animated.timing(offset, { toValue, duration, useNativeDriver: nativeDriver }).start(then);
  }

  const close = (): void => slide(0, () => setSwiping(false));

  // The list may keep a removed row mounted, and Undo must not bring it back swiped aside.
  function reset(): void {
    offset.setValue(0);
    setSwiping(false);
  }

  const pan = usePanGesture({
    ...SIDEWAYS,
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => offset.setValue(translationX),

    onDeactivate(end) {
      if (end.canceled || sidewaysReach(end) < width * REMOVING_SHARE) return close();

      slide(Math.sign(end.translationX) * width, () => {
        if (onRemove()) reset();
        else close();
      });
    },
  });

  return (
    <View style={styles.frame}>
      {swiping && (
        <View style={[styles.beneath, { backgroundColor: theme.wrongSoft }]}>
          <Trash size={22} color={theme.wrong} />
          <Trash size={22} color={theme.wrong} />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={{ backgroundColor: theme.background, transform: [{ translateX: offset }] }}
        >
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  beneath: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xxl,
  },
});
