import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardImage } from '../../../parts/picture/CardImage';
import { PictureViewer } from '../../../parts/picture/PictureViewer';

/** A card's whole picture, with its author and licence. */
export function CardViewer({
  card,
  onClose,
}: {
  card: Card;
  onClose(): void;
}): ReactElement | null {
  const { lang, title, imageUrl: url, imageSize: size } = card;
  if (!url || !size) return null;

  const image = <CardImage card={card} style={StyleSheet.absoluteFill} />;
  return (
    <PictureViewer
      lang={lang}
      url={url}
      caption={title}
      preview={{ size, image }}
      onClose={onClose}
    />
  );
}
