import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hook } from '../../../parts/card/CardText';
import { CategoryTag } from '../../../ui/CategoryTag';
import { space } from '../../../ui/theme';
import { CardTitle } from './CardTitle';
import type { TypeSizes } from './typeSizes';

const TITLE_OVER_HOOK = 1.3;

/** The article that a line leads to, at the foot of its card. */
export function Subject({ card, sizes }: { card: Card; sizes: TypeSizes }): ReactElement {
  return (
    <>
      <View style={styles.name}>
        <CardTitle title={card.title} size={sizes.hook * TITLE_OVER_HOOK} />
        <CategoryTag category={card.category} />
      </View>
      <Hook text={card.hook} size={sizes.hook} />
    </>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.sm,
  },
});
