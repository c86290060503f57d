import { createContext, useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** True inside a view that is mounted but off screen, whose buttons the keyboard must pass over. */
export const OffScreenContext = createContext(false);

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, ...props }: Props): ReactElement {
  const offScreen = useContext(OffScreenContext);

  return (
    <Pressable
      role="button"
      tabIndex={offScreen ? -1 : undefined}
      {...props}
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
