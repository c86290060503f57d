import type { Card } from '@learning-feed/core/model/card';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useStores } from '../../shell/storesContext';
import { IconButton } from '../../ui/IconButton';
import { useSaved } from './useSaved';

export function SaveButton({ card, disc }: { card: Card; disc?: boolean }): ReactElement {
  const t = useMessages();
  const { library } = useStores();
  const saved = useSaved(card);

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
