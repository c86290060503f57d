import type { List } from '@learning-feed/core/library/lists';
import { detailOf } from '@learning-feed/core/library/shelf';
import { memo, type ReactElement } from 'react';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import type { Shelf, ShelfRow } from '../../../stores/library/libraryStore';
import { ArticleRow } from '../../../ui/ArticleRow';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';
import { useWhileFocused } from '../../../ui/useWhileFocused';
import { RowFrame } from './RowFrame';
import { Standing } from './Standing';

interface Props {
  shelf: Shelf;
  id: string;
  /** The list that the row is seen in. A swipe then takes it out of that alone. */
  list?: List;
  onMenu(row: ShelfRow): void;
}

export const LibraryRow = memo(function LibraryRow({
  shelf,
  id,
  list,
  onMenu,
}: Props): ReactElement | null {
  const t = useMessages();
  const { replica, library, lists } = useStores();
  const openArticle = useOpenArticle();
  const row = useWhileFocused(replica.subscribe, () => replica.get(shelf, id));
  if (row?.deleted !== false) return null;

  const { card } = row;

  return (
    <RowFrame
      menuLabel={t.library.optionsFor(card.title)}
      onMenu={() => onMenu(row)}
      onRemove={() =>
        list ? lists.getState().takeOutWithUndo(list, card) : library.getState().remove(row)
      }
    >
      {(swiping) => (
        <ArticleRow
          articleId={id}
          title={card.title}
          detail={detailOf(card)}
          imageUrl={card.imageUrl}
          imageSize={card.imageSize}
          category={card.category}
          onPress={() => swiping || openArticle(card)}
        >
          <Standing row={row} />
        </ArticleRow>
      )}
    </RowFrame>
  );
});
