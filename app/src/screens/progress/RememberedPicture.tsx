import { partsOfId } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import type { RememberedArticle } from '../../stores/review/rememberedArticles';
import { AppText } from '../../ui/AppText';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { useRoom } from '../../ui/useRoom';

/** A third of a row, or with large text a whole one. It opens its article. */
export function RememberedPicture({ article }: { article: RememberedArticle }): ReactElement {
  const openArticle = useOpenArticle();
  const { narrow } = useRoom();
  const { id, title, imageUrl, category } = article;

  return (
    <Touchable
      onPress={() => openArticle({ lang: partsOfId(id).lang, title })}
      style={[styles.tile, narrow && styles.wide]}
    >
      <Thumbnail url={imageUrl} category={category} style={styles.picture} />
      <AppText serif variant="caption" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '33.3%', minHeight: TOUCH_TARGET, gap: space.xs, padding: space.xs },
  wide: { width: '100%', justifyContent: 'center' },
  picture: { width: '100%', height: 'auto', aspectRatio: 1 },
  title: { fontWeight: '700' },
});
