import type { RoundState } from '../../stores/quiz/roundMoves';
import { useAppNavigation } from '../../ui/routes';

/** Starts a round and shows its screen. */
export function useStartRound<State extends RoundState>(
  store: { getState(): State },
  screen: 'Quiz' | 'Review' | 'Practice',
  start: (state: State) => Promise<boolean>,
): () => void {
  const navigation = useAppNavigation();

  async function open(): Promise<void> {
    // A double tap must not swap the round that earns XP for a second one that does not.
    const state = store.getState();
    if (state.round || (await start(state))) navigation.navigate(screen);
  }

  return () => void open();
}
