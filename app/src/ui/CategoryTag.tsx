import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { categoryLook } from './categoryLook';
import { OVER_PICTURE, radius, space } from './theme';
import { useMessages } from './useMessages';

export function CategoryTag({ category }: { category: Category }): ReactElement {
  const t = useMessages();
  const { Icon, colour } = categoryLook(category);

  return (
    <View style={[styles.tag, { backgroundColor: colour }]}>
      <Icon size={14} color={OVER_PICTURE.text} />
      <AppText variant="caption" style={styles.name}>
        {t.common.categories[category]}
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
