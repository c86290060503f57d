import type { Card } from '@learning-feed/core/model/card';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useSyncExternalStore, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

export function SaveButton({ card, disc }: { card: Card; disc?: boolean }): ReactElement {
  const t = useMessages();
  const { replica, library } = useStores();
  const saved = useSyncExternalStore(replica.subscribe, () => library.getState().isSaved(card.id));

  return (
    <IconButton
      icon={Bookmark}
      label={saved ? t.library.unsave : t.library.save}
      filled={saved}
      disc={disc}
      onPress={() => library.getState().toggleSaved(card)}
    />
  );
}
