import { useWindowDimensions } from 'react-native';
import { MOST_FONT_SCALE } from './theme';

const ROOMY = { width: 250, height: 640 };

interface Room {
  /** A line holds few words, so rows stack or drop their decoration. */
  narrow: boolean;
  /** The screen holds few lines, so headings shrink and illustrations go. */
  short: boolean;
}

/** The window, measured against the system's text size. */
export function useRoom(): Room {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    narrow: width < ROOMY.width * fontScale,
    short: height < ROOMY.height * Math.min(fontScale, MOST_FONT_SCALE.display),
  };
}
