import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from './theme';

/** A link inside a text. The faint line marks it for those who cannot tell its colour. */
export function TextLink({ style, ...props }: TextProps): ReactElement {
  const { accent } = useTheme();

  return (
    <Text
      role="link"
      {...props}
      style={[
        { color: accent, textDecorationLine: 'underline', textDecorationColor: `${accent}38` },
        style,
      ]}
    />
  );
}
