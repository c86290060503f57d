import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from './theme';

interface Props {
  /** The ring is full from 1 up. */
  share: number;
  size: number;
  thickness: number;
  /** Shown in the middle. */
  children?: ReactNode;
}

/** Fills clockwise from the top. */
export function Ring({ share, size, thickness, children }: Props): ReactElement {
  const theme = useTheme();
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - thickness / 2, strokeWidth: thickness };
  const length = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={theme.line} />
          {share > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={theme.goal}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(1, share), length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
