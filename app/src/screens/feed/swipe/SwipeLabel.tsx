import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { DARK, OVER_PICTURE, radius, space, PINNED_FONT_SCALE } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ACTING_DISTANCE, type Swipe } from './useSideSwipe';

const LOOKS = {
  save: { Icon: Bookmark, colour: DARK.right },
  dismiss: { Icon: EyeOff, colour: DARK.wrong },
};
/** Its top is this far above the touch, so that the thumb does not hide it. */
const ABOVE_THUMB = 76;
/** It follows the thumb only this far, which keeps it whole on the narrowest screen. */
const MOST_DRIFT = 40;

/** Says what letting go will do, and takes that action's colour once it would. */
export function SwipeLabel({
  swipe: { card, action, armed, y },
  offset,
}: {
  swipe: Swipe;
  offset: Animated.Value;
}): ReactElement {
  const t = useMessages();
  const saved = useStores().library.getState().isSaved(card.id);
  const labels = {
    save: saved ? t.feed.alreadySaved : t.library.save,
    dismiss: t.feed.notInterested,
  };

  const { Icon, colour } = LOOKS[action];
  const [ink, ground] = armed ? [DARK.background, colour] : [colour, DARK.surface];
  const following = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    offset.interpolate({
      inputRange: [-ACTING_DISTANCE, 0, ACTING_DISTANCE].map((distance) => distance / 2),
      outputRange,
      extrapolate: 'clamp',
    });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        {
          top: y - ABOVE_THUMB,
          backgroundColor: ground,
          opacity: following([1, 0, 1]),
          transform: [{ translateX: following([-MOST_DRIFT, 0, MOST_DRIFT]) }],
        },
      ]}
    >
      <Icon size={22} color={ink} />
      <AppText variant="label" maxFontSizeMultiplier={PINNED_FONT_SCALE} style={{ color: ink }}>
        {labels[action]}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1px ${OVER_PICTURE.line}, 0 6px 20px rgba(0, 0, 0, 0.45)`,
    pointerEvents: 'none',
  },
});
