import { clamp } from '@learning-feed/core/model/numbers';
import type { ReactElement } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { column, space, type } from './theme';

const SIZES = { large: type.display.fontSize, medium: 25, small: 20 };
const LEADING = type.display.lineHeight / type.display.fontSize;
/** In ems, and on the wide side for the bold serif. */
const LETTER_WIDTH = 0.68;
/** The most characters that are set large. */
const SHORT_TITLE = 32;
const MOST_SCALE = 1.5;

type Props = TextProps & {
  title: string;
  /** In points. Without it, the size follows the title's length and the system's text size. */
  size?: number;
  centred?: boolean;
};

/** An article's title across the screen. It shrinks rather than break a word. */
export function Headline({ title, size, ...props }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = Math.min(useSafeAreaFrame().width, column.maxWidth) - 2 * space.xl;

  const usual = SIZES[title.length <= SHORT_TITLE ? 'large' : 'medium'];
  const wanted = size ?? usual * clamp(fontScale, 1, MOST_SCALE);
  const longestWord = Math.max(...title.split(/[\s-]/).map(({ length }) => length));
  const unbroken = Math.max(SIZES.small, width / (longestWord * LETTER_WIDTH));
  const fontSize = Math.floor(Math.min(wanted, unbroken));

  return (
    <AppText
      role="heading"
      variant="display"
      allowFontScaling={false}
      {...props}
      style={{ maxWidth: '100%', fontSize, lineHeight: Math.round(fontSize * LEADING) }}
    >
      {title}
    </AppText>
  );
}
