import type { ReactElement, ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { OVER_PICTURE } from '../../../ui/theme';
import { PX } from './pixels';

interface Props {
  pixels: number;
  serif?: boolean;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

const LEADING = 1.3;

/** The image is the same whatever text size the sender's phone is set to. */
export function Print({ pixels, serif, style, children }: Props): ReactElement {
  const { typefaces } = useStores().services.renderer;
  const print = {
    color: OVER_PICTURE.text,
    fontSize: pixels * PX,
    lineHeight: Math.round(pixels * LEADING) * PX,
  };

  return (
    <Text allowFontScaling={false} style={[print, serif && { fontFamily: typefaces.serif }, style]}>
      {children}
    </Text>
  );
}
