import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MostFontScaleContext } from './Pinned';
import { useStores } from './storesContext';
import { MOST_FONT_SCALE, type, useTheme } from './theme';

type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'right' | 'wrong';

type Props = TextProps & {
  variant?: keyof typeof type;
  tone?: Tone;
  centred?: boolean;
  /** Titles are, unless told otherwise. */
  serif?: boolean;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  serif = variant === 'display' || variant === 'title' || variant === 'rowTitle',
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const { typefaces } = useStores().services.renderer;
  const mostScale = Math.min(MOST_FONT_SCALE[variant], useContext(MostFontScaleContext));

  return (
    <Text
      maxFontSizeMultiplier={mostScale}
      {...props}
      style={[
        type[variant],
        { color: theme[tone] },
        serif && { fontFamily: typefaces.serif },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
