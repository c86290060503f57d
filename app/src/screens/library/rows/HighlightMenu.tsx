import type { Highlight } from '@learning-feed/core/highlight/highlight';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Sheet } from '../../../ui/Sheet';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';
import { MenuRow } from '../MenuRow';

interface Props {
  highlight: Highlight;
  onClose(): void;
}

/** Shows the passage and its note whole, which the article cannot once their words have left it. */
export function HighlightMenu({ highlight, onClose }: Props): ReactElement {
  const t = useMessages().library.highlights;
  const { highlights } = useStores();
  const { id, title, quote, note } = highlight;

  function remove(): void {
    onClose();
    highlights.getState().remove(id);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText serif selectable>
        {quote.text}
      </AppText>
      {note !== '' && (
        <AppText variant="small" tone="muted" selectable>
          {note}
        </AppText>
      )}
      <MenuRow icon={Trash} tone="wrong" label={t.remove} onPress={remove} />
    </Sheet>
  );
}
