import type { List } from '@learning-feed/core/library/lists';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListChoices } from '../../../parts/lists/ListChoices';
import type { ShelfRow } from '../../../stores/library/libraryStore';
import { Sheet } from '../../../ui/Sheet';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';
import { MenuRow } from '../MenuRow';

interface Props {
  row: ShelfRow;
  list?: List;
  onClose(): void;
}

export function ArticleMenu({ row, list, onClose }: Props): ReactElement {
  const t = useMessages().library;
  const stores = useStores();
  const [isChoosing, setChoosing] = useState(false);

  const { id, card } = row;
  const { isSaved, saveWithUndo, setFinished, remove } = stores.library.getState();
  const isFinished = stores.catalogue.getState().isFinished(id);

  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };

  // One sheet serves both steps, since iOS presents no modal while another is leaving.
  return (
    <Sheet title={isChoosing ? t.lists.addTo : card.title} onClose={onClose}>
      {isChoosing ? (
        <ListChoices card={card} onDone={onClose} />
      ) : (
        <View>
          <MenuRow icon={ListPlus} label={t.lists.addTo} onPress={() => setChoosing(true)} />
          {!isSaved(id) && (
            <MenuRow icon={Bookmark} label={t.save} onPress={closing(() => saveWithUndo(card))} />
          )}
          {row.kind === 'saved' && (
            <MenuRow
              icon={isFinished ? RotateCcw : Check}
              label={isFinished ? t.markUnread : t.markFinished}
              onPress={closing(() => setFinished(id, !isFinished))}
            />
          )}
          {list && (
            <MenuRow
              icon={ListMinus}
              label={t.lists.takeOut}
              onPress={closing(() => stores.lists.getState().takeOutWithUndo(list, card))}
            />
          )}
          <MenuRow
            icon={Trash}
            tone="wrong"
            label={row.kind === 'saved' ? t.unsave : t.recent.remove}
            onPress={closing(() => remove(row))}
          />
        </View>
      )}
    </Sheet>
  );
}
