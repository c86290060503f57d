import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { lazyView } from '../../ui/lazyView';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

const ListChoices = lazyView(async () => (await import('./ListChoices')).ListChoices);

/** Opens over any screen, when the reader takes up the offer of a save's notice. */
export function AddToListSheet(): ReactElement | null {
  const t = useMessages().library.lists;
  const { toList, closeLists } = useStore(useStores().library);
  if (!toList) return null;

  return (
    <Sheet title={t.addTo} onClose={closeLists}>
      <ListChoices card={toList} onDone={closeLists} />
    </Sheet>
  );
}
