import { Platform } from 'react-native';
import type { Renderer } from '../platform/services';

export const renderer: Renderer = {
  typefaces:
    Platform.OS === 'ios'
      ? { serif: 'Georgia', monospace: 'Menlo' }
      : { serif: 'serif', monospace: 'monospace' },
  linesGrow: false,
  nativeDriver: true,
  listUnderKeyboard: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' },
  listOfTexts: { scrollsChildToFocus: false },
  // Without a role, React Native makes every pressable text a link for screen readers.
  longPress: (onLongPress) => ({
    onLongPress,
    accessibilityRole: 'text',
    suppressHighlighting: true,
  }),
};
