import type { Category } from '@learning-feed/core/model/category';
import type { Size } from '@learning-feed/core/picture/framing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { space } from './theme';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

interface Props {
  articleId?: string;
  title: string;
  detail: string | null;
  imageUrl: string | null;
  imageSize?: Size | null;
  category: Category | null;
  onPress(): void;
  /** A further line under the detail. */
  children?: ReactNode;
}

/** An article in a list. */
export function ArticleRow({
  articleId,
  title,
  detail,
  imageUrl,
  imageSize,
  category,
  onPress,
  children,
}: Props): ReactElement {
  const { narrow } = useRoom();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Thumbnail articleId={articleId} url={imageUrl} size={imageSize} category={category} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={narrow ? 4 : 2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  text: { flex: 1, gap: 2 },
});
