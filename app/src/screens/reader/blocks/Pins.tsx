import type { Pin } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { LIGHT, radius, space, type } from '../../../ui/theme';

const DOT = 11;
const { lineHeight } = type.caption;

/** The name goes on the side of the dot that has more room. */
function placeOf({ x, y }: Pin): ViewStyle {
  const top = `${y * 100}%` as const;

  return x > 0.5
    ? { top, left: 0, right: `${100 - x * 100}%`, flexDirection: 'row-reverse' }
    : { top, left: `${x * 100}%`, right: 0, flexDirection: 'row' };
}

/** Lies over a map. Screen readers have the names from the text under it. */
export function Pins({ pins }: { pins: readonly Pin[] }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {pins.map((pin, index) => (
        <View key={index} style={[styles.pin, placeOf(pin)]}>
          {pin.colour !== null && <View style={[styles.dot, { backgroundColor: pin.colour }]} />}
          {pin.label !== '' && (
            <Text allowFontScaling={false} numberOfLines={1} style={[type.caption, styles.label]}>
              {pin.label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    height: lineHeight,
    marginTop: -lineHeight / 2,
    marginHorizontal: -DOT / 2,
    alignItems: 'center',
    gap: 2,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderWidth: 1.5,
    borderColor: LIGHT.surface,
    borderRadius: radius.pill,
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    color: LIGHT.text,
    backgroundColor: `${LIGHT.surface}D9`,
  },
});
