import type { Category } from '@learning-feed/core/model/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryLook } from './categoryLook';
import { OVER_PICTURE, radius, space } from './theme';

/** Left, right, and on top of both. */
const SIDES = [-1, 1, 0];

/** Three cards held in a fan, as large as the spare height allows. */
export function CardFan({
  categories,
}: {
  categories: [Category, Category, Category];
}): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      {categories.map((category, index) => {
        const side = SIDES[index] ?? 0;
        const { Icon, gradient } = categoryLook(category);
        const transform = [
          { translateX: `${side * 62}%` },
          { rotate: `${side * 11}deg` },
          { scale: side === 0 ? 1 : 0.86 },
        ] as const;

        return (
          <View key={category} style={[styles.card, gradient, { transform }]}>
            <View style={styles.icon}>
              <Icon size="60%" strokeWidth={1.5} color={OVER_PICTURE.text} />
            </View>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexGrow: 1, minHeight: 130, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    height: '72%',
    maxHeight: 220,
    aspectRatio: 0.66,
    gap: 6,
    padding: space.md,
    borderRadius: radius.lg,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  icon: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  line: { height: 6, borderRadius: radius.pill, backgroundColor: OVER_PICTURE.text, opacity: 0.35 },
  titleLine: { width: '60%', height: 9, opacity: 0.9 },
});
