import type { Size } from '@learning-feed/core/picture/framing';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../../ui/theme';

/** A page fills whatever the tab bar leaves, so the first need not wait for a layout. */
export function useExpectedSize(): Size {
  const { width, height } = useSafeAreaFrame();
  return { width, height: height - useSafeAreaInsets().bottom - TAB_BAR_HEIGHT };
}
