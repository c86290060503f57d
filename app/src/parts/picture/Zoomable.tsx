import type { Size } from '@learning-feed/core/picture/framing';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { IconButton } from '../../ui/IconButton';
import { OVER_PICTURE, radius, space } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { confined, enlarged, FITTED, type Zoom } from './zoom';

const CLOSE_UP = 2.5;

interface Props {
  /** Of the picture when all of it shows. */
  size: Size;
  room: Size;
  children: ReactNode;
}

/** Enlarges a picture by pinch, double tap or button, and moves it by drag. */
export function Zoomable({ size, room, children }: Props): ReactElement {
  const t = useMessages();
  const [{ scale, x, y }, setZoom] = useState(FITTED);

  const change = (next: (zoom: Zoom) => Zoom): void =>
    setZoom((zoom) => confined(next(zoom), size, room));
  const enlarge = (factor: number, left: number, top: number): void =>
    change((zoom) =>
      enlarged(zoom, factor, { x: left - room.width / 2, y: top - room.height / 2 }),
    );
  const toggle = (left: number, top: number): void =>
    scale > 1 ? setZoom(FITTED) : enlarge(CLOSE_UP, left, top);

  const gestures = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => enlarge(scaleChange, focalX, focalY),
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) =>
        change((zoom) => ({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY })),
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: space.xxl,
      onActivate: (tap) => toggle(tap.x, tap.y),
    }),
  );

  return (
    <>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={[styles.room, room]}>
          <View
            style={[
              styles.picture,
              size,
              { transform: [{ translateX: x }, { translateY: y }, { scale }] },
            ]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton
          icon={scale > 1 ? ZoomOut : ZoomIn}
          label={scale > 1 ? t.picture.zoomOut : t.picture.zoomIn}
          onPress={() => toggle(room.width / 2, room.height / 2)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center' },
  picture: { pointerEvents: 'none' },
  button: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: OVER_PICTURE.surface,
  },
});
