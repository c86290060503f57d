import type { Category } from '@learning-feed/core/model/category';
import type { Size } from '@learning-feed/core/picture/framing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryLook } from '../../ui/categoryLook';
import { OVER_PICTURE, radius } from '../../ui/theme';

/** Diameters, in heights of the icon. */
const RINGS = [1.9, 3];
const ICON_SHARE = 0.38;

interface Props {
  category: Category | null;
  room: Size;
}

/** Stands in for a picture: the category's icon on its gradient, amid ripples. */
export function Emblem({ category, room }: Props): ReactElement {
  const { Icon, gradient } = categoryLook(category);
  const size = Math.min(room.width, room.height) * ICON_SHARE;

  return (
    <View style={[styles.emblem, room, gradient]}>
      {RINGS.map((ring) => (
        <View key={ring} style={[styles.ring, { width: ring * size, height: ring * size }]} />
      ))}
      <Icon size={size} strokeWidth={0.9} color={OVER_PICTURE.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.05)',
  },
});
