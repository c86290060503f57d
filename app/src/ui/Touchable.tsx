import { createContext, useContext, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSingleTap } from './useSingleTap';

/** True inside a view that is mounted but off screen, whose buttons the keyboard must pass over. */
export const OffScreenContext = createContext(false);

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<HostInstance>;
  onPress(): void;
  /** Counts both halves of a double tap, for a button that steps through something. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({ onPress, repeats, style, ...props }: Props): ReactElement {
  const offScreen = useContext(OffScreenContext);
  const onSingleTap = useSingleTap(onPress);

  return (
    <Pressable
      role="button"
      tabIndex={offScreen ? -1 : undefined}
      {...props}
      onPress={repeats ? () => onPress() : onSingleTap}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled === true && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
