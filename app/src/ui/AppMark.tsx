import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { categoryLook } from './categoryLook';
import { DARK, LIGHT } from './theme';

const SIDE_CARD = { y: 40, width: 21, height: 31, rx: 3.5 };

/** The app's icon, on the canvas of assets/icon.svg. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[categoryLook('science').gradient, { borderRadius: size / 4 }]}>
      <Svg width={size} height={size} viewBox="21 21 66 66">
        <Rect {...SIDE_CARD} x={31.5} transform="rotate(-13 42 55.5)" fill={DARK.goal} />
        <Rect {...SIDE_CARD} x={55.5} transform="rotate(13 66 55.5)" fill={DARK.right} />
        <Rect x={40.5} y={34} width={27} height={40} rx={4.2} fill={LIGHT.background} />
        <G fill="none" stroke={LIGHT.accent} strokeWidth={1.5} transform="translate(54 48.5)">
          <Ellipse rx={9.6} ry={4} transform="rotate(45)" />
          <Ellipse rx={9.6} ry={4} transform="rotate(-45)" />
          <Circle r={0.75} />
          <Path d="M-7.5 15h15m-15 4.5h9" strokeWidth={2.2} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}
