import type { Card } from '@learning-feed/core/model/card';
import { useRef, useState } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useStores } from '../../../ui/storesContext';
import { SIDEWAYS, sidewaysReach } from '../../../ui/sideways';
import { useReducedMotion } from '../../../ui/useReducedMotion';

/** A swipe acts when it is let go this far out, or would coast there. */
export const ACTING_DISTANCE = 96;
/** A swipe from this near the screen's sides is the system's way back. */
const BACK_GESTURE_WIDTH = 32;
const LEAVING_DISTANCE = 3 * ACTING_DISTANCE;

export interface Swipe {
  card: Card;
  action: 'save' | 'dismiss';
  /** Far enough out to act. */
  armed: boolean;
  /** Where the thumb is, from the top. */
  y: number;
}

interface SideSwipe {
  pan: PanGesture;
  swipe: Swipe | null;
  offset: Animated.Value;
  opacity: Animated.Value;
}

export function useSideSwipe(): SideSwipe {
  const { services, feed, library } = useStores();
  const offset = useAnimatedValue(0);
  const opacity = useAnimatedValue(1);
  const duration = useReducedMotion() ? 0 : 160;

  const [swipe, setSwipe] = useState<Swipe | null>(null);
  /** The gesture's events come faster than renders. */
  const held = useRef(swipe);

  function hold(next: Swipe | null): void {
    held.current = next;
    setSwipe(next);
  }

  const glide = (value: Animated.Value, toValue: number): Animated.CompositeAnimation =>
    Animated.timing(value, { toValue, duration, useNativeDriver: services.renderer.nativeDriver });

  function dismiss({ id }: Card, from: number): void {
    Animated.parallel([glide(offset, from - LEAVING_DISTANCE), glide(opacity, 0)]).start(() => {
      feed.getState().dismiss(id);
      offset.setValue(0);
      glide(opacity, 1).start();
    });
  }

  const pan = usePanGesture({
    ...SIDEWAYS,
    hitSlop: { horizontal: -BACK_GESTURE_WIDTH },

    onActivate({ translationX, y }) {
      const { pages, position } = feed.getState();
      const page = pages[position];
      const action = translationX > 0 ? 'save' : 'dismiss';
      if (page?.kind === 'card') hold({ card: page.card, action, armed: false, y });
    },

    onUpdate({ translationX }) {
      if (!held.current) return;
      offset.setValue(translationX);

      const action = translationX > 0 ? 'save' : 'dismiss';
      const armed = Math.abs(translationX) >= ACTING_DISTANCE;
      if (action === held.current.action && armed === held.current.armed) return;

      if (armed) services.device.haptic('tap');
      hold({ ...held.current, action, armed });
    },

    onDeactivate(end) {
      if (!held.current) return;
      const { card, action } = held.current;
      const acts = !end.canceled && sidewaysReach(end) >= ACTING_DISTANCE;
      hold(null);

      if (acts && action === 'dismiss') return dismiss(card, end.translationX);
      if (acts) library.getState().saveWithUndo(card);
      glide(offset, 0).start();
    },
  });

  return { pan, swipe, offset, opacity };
}
