import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { backdrop } from '../../parts/card/backdrop';
import { Hook, Line } from '../../parts/card/CardText';
import { AppText } from '../../ui/AppText';
import { categoryLook } from '../../ui/categoryLook';
import { CategoryTag } from '../../ui/CategoryTag';
import { Pinned } from '../../ui/Pinned';
import { OVER_PICTURE, radius, space, ThemeContext } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';
import { Saturn } from './Saturn';

const BEHIND = [
  { category: 'history', transform: [{ translateX: -14 }, { rotate: '-5deg' }, { scale: 0.92 }] },
  { category: 'nature', transform: [{ translateX: 14 }, { rotate: '5deg' }, { scale: 0.92 }] },
] as const;

/** A card like those of the feed, on top of a small pack. Its picture takes the spare height. */
export function ExampleCard(): ReactElement {
  const { title, hook, fact } = useMessages().onboarding.example;
  const { short } = useRoom();

  return (
    <ThemeContext value={OVER_PICTURE}>
      <Pinned>
        <View style={[styles.pack, !short && styles.spaced]}>
          {BEHIND.map(({ category, transform }) => (
            <View
              key={category}
              style={[styles.behind, categoryLook(category).gradient, { transform }]}
            />
          ))}
          <View style={[styles.card, backdrop(categoryLook('science').deep)]}>
            <View style={styles.sky}>
              <View aria-hidden style={StyleSheet.absoluteFill}>
                <Saturn />
              </View>
            </View>
            <View style={styles.name}>
              <AppText variant={short ? 'rowTitle' : 'title'}>{title}</AppText>
              <CategoryTag category="science" />
            </View>
            {!short && <Hook text={hook} size={12} />}
            <Line text={fact} size={short ? 14 : 17} />
          </View>
        </View>
      </Pinned>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pack: { flexGrow: 1, width: '82%', maxWidth: 360, maxHeight: 560, alignSelf: 'center' },
  spaced: { marginVertical: space.md },
  behind: { position: 'absolute', inset: 0, borderRadius: radius.lg },
  card: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    boxShadow: `0 0 0 1px ${OVER_PICTURE.line}, 0 8px 24px rgba(0, 0, 0, 0.22)`,
  },
  sky: { flexGrow: 1, minHeight: 56, borderRadius: radius.sm, backgroundColor: '#05060F' },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
