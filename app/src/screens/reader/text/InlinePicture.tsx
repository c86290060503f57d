import type { Picture } from '@learning-feed/core/article/model';
import type { Size } from '@learning-feed/core/picture/framing';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { TOUCH_TARGET } from '../../../ui/theme';
import { useKeptPicture } from '../../../ui/useKeptPicture';
import { ArticlePicture, PlatedImage } from '../blocks/ArticlePicture';
import { usePage } from '../pageContext';

/** An icon can be all that a cell says, so one that cannot be shown gives way to its words. */
function Icon({ picture: { url, alt }, size }: { picture: Picture; size: Size }): ReactElement {
  const kept = useKeptPicture(usePage().id, url);
  const [failed, setFailed] = useState<string>();

  if (failed === url && kept === null && alt !== '') return <Text>{alt}</Text>;
  return <PlatedImage url={url} kept={kept} alt={alt} size={size} onFail={() => setFailed(url)} />;
}

/** A picture inside a text: a flag or a rare letter, or in a table's cell one large enough to open. */
export function InlinePicture({ picture, room }: { picture: Picture; room: number }): ReactElement {
  const width = Math.min(picture.width, room);
  const size = { width, height: (picture.height * width) / picture.width };

  return Math.min(size.width, size.height) < TOUCH_TARGET ? (
    <Icon picture={picture} size={size} />
  ) : (
    <ArticlePicture figure={{ picture, caption: [] }} size={size} />
  );
}
