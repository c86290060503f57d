import type { Picture } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { ArticlePicture, PlatedImage } from '../blocks/ArticlePicture';
import { TOUCH_TARGET } from '../../../ui/theme';

/** A picture inside a text: a flag or a rare letter, or in a table's cell one large enough to open. */
export function InlinePicture({ picture, room }: { picture: Picture; room: number }): ReactElement {
  const width = Math.min(picture.width, room);
  const size = { width, height: (picture.height * width) / picture.width };

  return Math.min(size.width, size.height) < TOUCH_TARGET ? (
    <PlatedImage url={picture.url} alt={picture.alt} size={size} />
  ) : (
    <ArticlePicture figure={{ picture, caption: [] }} size={size} />
  );
}
