import type { Card } from '@learning-feed/core/model/card';
import { useAppNavigation } from '../../ui/routes';
import { useStores } from '../../ui/storesContext';

/** Shows a path's screen, going back to it if the reader came from there. */
export function useOpenPath(): (id: string) => void {
  const navigation = useAppNavigation();
  return (id) => navigation.navigate('Path', { id }, { pop: true });
}

/** Shows a subject's path, and makes it if there is none. */
export function useFollow(): (subject: Card) => void {
  const { pathBuilder } = useStores();
  const openPath = useOpenPath();

  return (subject) => {
    void pathBuilder.getState().follow(subject);
    openPath(subject.id);
  };
}
