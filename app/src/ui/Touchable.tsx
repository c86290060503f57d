import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type HostInstance,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSingleTap } from './useSingleTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<HostInstance>;
  onPress(): void;
  /** Counts both halves of a double tap, for a button that steps through something. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({ onPress, repeats, style, ...props }: Props): ReactElement {
  const onSingleTap = useSingleTap(onPress);

  return (
    <Pressable
      role="button"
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
