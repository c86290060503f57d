import type { RoundState } from '../../stores/quiz/round';
import { useAppNavigation } from '../../ui/routes';

/** Starts a round and shows its screen. */
export function useStartRound(
  store: { getState(): RoundState },
  screen: 'Quiz' | 'Review',
): () => void {
  const navigation = useAppNavigation();

  return () => {
    // A double tap must not swap the round that earns XP for a second one that does not.
    const { round, start } = store.getState();
    if (round || start()) navigation.navigate(screen);
  };
}
