import type { List } from '@learning-feed/core/library/lists';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { NameForm } from '../../parts/lists/NameForm';
import { Sheet } from '../../ui/Sheet';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { MenuRow } from './MenuRow';

interface Props {
  list: List;
  onClose(): void;
  onDeleted(): void;
}

export function ListMenu({ list, onClose, onDeleted }: Props): ReactElement {
  const t = useMessages().library.lists;
  const { rename, remove } = useStores().lists.getState();
  const [isRenaming, setRenaming] = useState(false);

  function deleteList(): void {
    onClose();
    if (remove(list)) onDeleted();
  }

  return (
    <Sheet title={list.name} onClose={onClose}>
      {isRenaming ? (
        <NameForm
          initial={list.name}
          action={t.rename}
          onSubmit={(name) => rename(list, name)}
          onDone={onClose}
        />
      ) : (
        <View>
          <MenuRow icon={PenLine} label={t.rename} onPress={() => setRenaming(true)} />
          <MenuRow icon={Trash} tone="wrong" label={t.delete} onPress={deleteList} />
        </View>
      )}
    </Sheet>
  );
}
