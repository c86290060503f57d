import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SwipeLabel } from './SwipeLabel';
import { useSideSwipe } from './useSideSwipe';

/** Right saves the card in view, and left is "Not interested". One gesture serves the whole pager. */
export function SideSwipe({ children }: { children: ReactNode }): ReactElement {
  const { pan, swipe, offset, opacity } = useSideSwipe();

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.pages, { opacity, transform: [{ translateX: offset }] }]}>
          {children}
        </Animated.View>
        {swipe && <SwipeLabel swipe={swipe} offset={offset} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1 },
});
