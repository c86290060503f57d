import type { Card } from '@learning-feed/core/model/card';
import { useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../ui/storesContext';
import { WikiImage } from '../../ui/WikiImage';

type Props = Pick<ImageProps, 'style' | 'onLoad'> & {
  card: Card;
  /** Shown instead while the feed holds no picture of this card, or if it is broken. */
  fallback?: ReactNode;
};

/** The picture that the feed fetched for a card. A sharper copy is laid over the first, so nothing blinks. */
export function CardImage({ card, fallback = null, ...props }: Props): ReactNode {
  const held = useStore(useStores().pictures, (pictures) => pictures[card.id]);
  const [broken, setBroken] = useState<readonly string[]>([]);

  const copies = held?.filter(({ uri }) => !broken.includes(uri)) ?? [];
  if (!copies[0]) return fallback;
  if (copies[0].uri === card.imageUrl)
    return <WikiImage url={card.imageUrl} fallback={fallback} {...props} />;

  return copies.map(({ uri }) => (
    <Image
      key={uri}
      accessibilityIgnoresInvertColors
      {...props}
      source={{ uri }}
      onError={() => setBroken([...broken, uri])}
    />
  ));
}
