import type { List } from '@learning-feed/core/library/lists';
import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { Replica } from '../../storage/replica';
import { useStores } from '../../ui/storesContext';
import { Thumbnail } from '../../ui/Thumbnail';

/** Each is a row to read. */
const MOST_TRIED = 6;

function coverOf({ articleIds }: List, replica: Replica): Card | undefined {
  const tried: Card[] = [];

  for (const id of articleIds) {
    const row = replica.get('saved', id);
    if (row?.deleted !== false) continue;
    if (row.card.imageUrl) return row.card;
    if (tried.push(row.card) === MOST_TRIED) break;
  }
  return tried[0];
}

/** The first picture among a list's articles. */
export function ListCover({ list, style }: { list: List; style?: ViewStyle }): ReactElement {
  const card = coverOf(list, useStores().replica);

  return (
    <Thumbnail
      articleId={card?.id}
      url={card?.imageUrl ?? null}
      size={card?.imageSize}
      category={card?.category ?? null}
      style={style}
    />
  );
}
