import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { categoryLook } from './categoryLook';
import { OVER_PICTURE, radius, space } from './theme';
import { useMessages } from './useMessages';

/** An article of none of the six categories is tagged as general knowledge. */
export function CategoryTag({ category }: { category: Category | null }): ReactElement {
  const t = useMessages();
  const { Icon, colour } = categoryLook(category);

  return (
    <View style={[styles.tag, { backgroundColor: colour }]}>
      <Icon size={14} color={OVER_PICTURE.text} />
      <AppText variant="caption" style={styles.name}>
        {category ? t.common.categories[category] : t.common.noCategory}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  name: { color: OVER_PICTURE.text, fontWeight: '700' },
});
