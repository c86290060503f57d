import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../../../ui/routes';

/** By the bar's arrow or Android's button, by the swipe on iOS, and by a browser's history. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

/** While there is a step to take back within the article, Back takes that instead of leaving. */
export function useBackFirst(step: (() => void) | null): void {
  const navigation = useAppNavigation();
  const focused = useIsFocused();

  usePreventRemove(focused && step !== null, ({ data: { action } }) => {
    if (WAYS_BACK.includes(action.type)) step?.();
    else navigation.dispatch(action);
  });
}
