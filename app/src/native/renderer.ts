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
};
