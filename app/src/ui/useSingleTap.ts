import type { GestureResponderEvent } from 'react-native';
import { useStores } from './storesContext';

/** Drops the second half of a double tap, also when the first half was on another control. */
export function useSingleTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  const { isSecondTap } = useStores();

  return (event) => {
    if (!isSecondTap(event?.nativeEvent ?? {})) onPress();
  };
}
