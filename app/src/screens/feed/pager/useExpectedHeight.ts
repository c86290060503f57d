import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../../ui/theme';

/** A page fills whatever the tab bar leaves, so the first need not wait for a layout. */
export function useExpectedHeight(): number {
  return useSafeAreaFrame().height - useSafeAreaInsets().bottom - TAB_BAR_HEIGHT;
}
