import { clamp } from '@learning-feed/core/model/numbers';
import type { ReactElement } from 'react';
import { useWindowDimensions, type TextProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { column, MOST_FONT_SCALE, space, type } from './theme';

const SIZES = { large: type.display.fontSize, medium: 25, small: 20 };
const LEADING = type.display.lineHeight / type.display.fontSize;
/** In ems, and on the wide side for the bold serif. */
const LETTER_WIDTH = 0.68;

/** The most characters that are set large and medium, and how far the system's text size is followed. */
const PLACES = {
  page: { large: 32, medium: Infinity, mostScale: 1.5 },
  card: { large: 26, medium: 60, mostScale: MOST_FONT_SCALE.display },
  shortCard: { large: 0, medium: 26, mostScale: 1 },
};

type Place = keyof typeof PLACES;

function sizeFor({ length }: string, place: Place): number {
  if (length <= PLACES[place].large) return SIZES.large;
  return length <= PLACES[place].medium ? SIZES.medium : SIZES.small;
}

type Props = TextProps & { title: string; place?: Place };

/** An article's title across the screen. It shrinks with its length, and rather than break a word. */
export function Headline({ title, place = 'page', ...props }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = Math.min(useSafeAreaFrame().width, column.maxWidth) - 2 * space.xl;

  const wanted = sizeFor(title, place) * clamp(fontScale, 1, PLACES[place].mostScale);
  const longestWord = Math.max(...title.split(/[\s-]/).map(({ length }) => length));
  const fontSize = Math.floor(clamp(width / (longestWord * LETTER_WIDTH), SIZES.small, wanted));

  return (
    <AppText
      role="heading"
      variant="display"
      allowFontScaling={false}
      {...props}
      style={{ fontSize, lineHeight: Math.round(fontSize * LEADING) }}
    >
      {title}
    </AppText>
  );
}
