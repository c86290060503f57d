import type { Category } from '@learning-feed/core/model/category';
import type { Size } from '@learning-feed/core/picture/framing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryLook } from '../../../ui/categoryLook';
import { OVER_PICTURE, radius } from '../../../ui/theme';
import { PX } from './pixels';

/** Diameters, in heights of the icon. */
const RINGS = [1.75, 2.6, 3.45, 4.3];
const LARGEST_ICON = 280;

/** Stands in for a picture: the category's icon, amid ripples. */
export function Emblem({
  category,
  room,
}: {
  category: Category | null;
  room: Size;
}): ReactElement {
  const { Icon, gradient } = categoryLook(category);
  const size = Math.min(LARGEST_ICON, room.height * 0.45) * PX;

  return (
    <View style={[StyleSheet.absoluteFill, styles.emblem, gradient]}>
      {RINGS.map((ring) => (
        <View key={ring} style={[styles.ring, { width: ring * size, height: ring * size }]} />
      ))}
      <Icon size={size} strokeWidth={0.9} color={OVER_PICTURE.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.04)',
  },
});
