import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../platform/services';

const ignoreChanges = (): Unsubscribe => () => undefined;

/**
 * Follows a value that is costly to show, but only while the screen is in view. A tab stays mounted
 * once opened, and would otherwise sort thousands of rows at each save made elsewhere.
 */
export function useWhileFocused<T>(
  subscribe: (onChange: () => void) => Unsubscribe,
  read: () => T,
): T {
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, read);
}
