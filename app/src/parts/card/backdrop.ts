import type { ViewStyle } from 'react-native';
import { OVER_PICTURE } from '../../ui/theme';

/** A deep colour at the top of a card, fading to the feed's black behind its text. */
export function backdrop(deep: string): ViewStyle {
  return {
    backgroundColor: OVER_PICTURE.background,
    backgroundImage: `linear-gradient(${deep} 12%, ${OVER_PICTURE.background} 82%)`,
  };
}
