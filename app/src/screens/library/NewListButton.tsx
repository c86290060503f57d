import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { NameForm } from '../../parts/lists/NameForm';
import { Sheet } from '../../ui/Sheet';
import { SmallButton } from '../../ui/SmallButton';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';

export function NewListButton(): ReactElement {
  const t = useMessages().library.lists;
  const { create } = useStores().lists.getState();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <>
      <SmallButton icon={Plus} label={t.new} fullLabel={t.newList} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t.newList} onClose={close}>
          <NameForm action={t.create} onSubmit={create} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
