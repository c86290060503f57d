import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hook, Line } from '../../../parts/card/CardText';
import { SPECIAL_LOOKS } from '../../../parts/card/specialLook';
import { CategoryTag } from '../../../ui/CategoryTag';
import { space } from '../../../ui/theme';
import { CardTitle } from './CardTitle';
import type { FaceProps } from './face';
import { Kicker } from './Kicker';

/** A magazine's cover: centred, with the title above the picture. */
export function FeaturedFace({
  card,
  line,
  hook,
  sizes,
  picture,
}: FaceProps<'featured'>): ReactElement {
  return (
    <>
      <View style={styles.head}>
        <Kicker kind="featured" />
        <CardTitle centred title={card.title} size={sizes.title} />
        {hook !== null && <Hook centred text={hook} size={sizes.hook} />}
      </View>
      {picture}
      <View style={styles.divider}>
        <View style={styles.rule} />
        <CategoryTag category={card.category} />
        <View style={styles.rule} />
      </View>
      <Line centred text={line} size={sizes.line} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.xs, marginBottom: space.sm },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.sm },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: SPECIAL_LOOKS.featured.tint },
});
