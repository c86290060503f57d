import { partsOfId } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOpenArticle } from '../../parts/article/useOpenArticle';
import type { RememberedArticle } from '../../stores/review/rememberedArticles';
import { AppText } from '../../ui/AppText';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { Touchable } from '../../ui/Touchable';
import { useRoom } from '../../ui/useRoom';

/** In a narrower window, a third of a row would break a title's words. */
const THREE_ABREAST_WIDTH = 350;

/** Opens its article. With very large text it is a row of its own, and only a title. */
export function RememberedPicture({ article }: { article: RememberedArticle }): ReactElement {
  const openArticle = useOpenArticle();
  const { narrow } = useRoom();
  const { width, fontScale } = useWindowDimensions();
  const { id, title, imageUrl, category } = article;

  return (
    <Touchable
      onPress={() => openArticle({ lang: partsOfId(id).lang, title, id })}
      style={[
        styles.tile,
        width < THREE_ABREAST_WIDTH * fontScale && styles.half,
        narrow && styles.wide,
      ]}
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
  half: { width: '50%' },
  wide: { width: '100%', justifyContent: 'center' },
  picture: { width: '100%', height: 'auto', aspectRatio: 1 },
  title: { fontWeight: '700' },
});
