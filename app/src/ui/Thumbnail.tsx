import type { Category } from '@learning-feed/core/model/category';
import type { Size } from '@learning-feed/core/picture/framing';
import { PICTURE_WIDTHS, pictureAt } from '@learning-feed/core/picture/thumbnail';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { categoryLook } from './categoryLook';
import { KeptImage } from './KeptImage';
import { OVER_PICTURE, PLATE, radius } from './theme';
import { useKeptPicture } from './useKeptPicture';
import { useRoom } from './useRoom';

export const THUMBNAIL_SIZE = 60;

interface Props {
  /** Lets it show offline, if that article is downloaded. */
  articleId?: string;
  url: string | null;
  size?: Size | null;
  category: Category | null;
  style?: ViewStyle;
}

/** A small square picture, over its category's gradient until it loads. It gives way to large text. */
export function Thumbnail({ articleId, url, size, category, style }: Props): ReactElement | null {
  const { Icon, gradient } = categoryLook(category);
  const kept = useKeptPicture(articleId);
  const [loaded, setLoaded] = useState<string | null>();
  if (useRoom().narrow) return null;

  return (
    <View aria-hidden style={[styles.square, gradient, style]}>
      <Icon size={24} color={OVER_PICTURE.muted} />
      <KeptImage
        key={url}
        kept={kept}
        url={pictureAt({ imageUrl: url, imageSize: size }, PICTURE_WIDTHS.row)}
        onLoad={() => setLoaded(url)}
        style={[StyleSheet.absoluteFill, loaded === url && { backgroundColor: PLATE }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
