import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, useAnimatedValue, type StyleProp, type ViewStyle } from 'react-native';
import { useStores } from './storesContext';
import { useReducedMotion } from './useReducedMotion';

interface Props {
  children: ReactNode;
  /** How far below its place the view starts. */
  from?: number;
  style?: StyleProp<ViewStyle>;
}

/** A view that slides into place when it first appears. */
export function Rise({ children, from = 16, style }: Props): ReactElement {
  const { nativeDriver } = useStores().services.renderer;
  const offset = useAnimatedValue(from);
  const duration = useReducedMotion() ? 0 : 220;

  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: nativeDriver,
    });
    rise.start();
    return () => rise.stop();
  }, [offset, duration, nativeDriver]);

  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}
