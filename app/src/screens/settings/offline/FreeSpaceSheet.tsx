import type { ReactElement } from 'react';
import type { SpaceUsed } from '../../../stores/articles/space';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  used: SpaceUsed;
  onChoose(remove: () => Promise<void>): void;
  onClose(): void;
}

export function FreeSpaceSheet({ used, onChoose, onClose }: Props): ReactElement {
  const t = useMessages().offline;
  const { removeOpened, removeAll } = useStores().articles.getState();

  return (
    <Sheet title={t.free.title} onClose={onClose}>
      {used.opened > 0 && (
        <Section title={t.opened} hint={t.free.openedHint}>
          <Button
            kind="secondary"
            label={t.free.removeOpened(t.size(used.opened))}
            onPress={() => onChoose(removeOpened)}
          />
        </Section>
      )}
      {used.downloaded > 0 && (
        <Section title={t.free.all} hint={t.free.allHint}>
          <Button
            kind="danger"
            label={t.free.removeAll(t.size(used.downloaded + used.opened))}
            onPress={() => onChoose(removeAll)}
          />
        </Section>
      )}
    </Sheet>
  );
}
