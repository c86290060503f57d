import { createContext, useCallback, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { column, space } from './theme';

type OnLayout = (event: LayoutChangeEvent) => void;

/** The `onLayout` for a child of the screen that is to stay in view, such as a field with its error. */
export const KeepInViewContext = createContext<OnLayout | undefined>(undefined);

export function ScreenScroller({ children, ...props }: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const bottoms = useRef({ child: 0, view: Infinity });

  const note = useCallback((edge: 'child' | 'view', bottom: number) => {
    bottoms.current[edge] = bottom;
    const y = bottoms.current.child - bottoms.current.view;
    if (y > 0) scroller.current?.scrollTo({ y, animated: false });
  }, []);

  const keepInView = useCallback<OnLayout>(
    ({ nativeEvent: { layout } }) => note('child', layout.y + layout.height),
    [note],
  );

  return (
    <ScrollView
      {...props}
      ref={scroller}
      onLayout={({ nativeEvent }) => note('view', nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The column is inside the scroller, since a tablet is held and scrolled by its margins.
  content: { ...column, flexGrow: 1, gap: space.md, padding: space.xl, paddingTop: space.xs },
});
