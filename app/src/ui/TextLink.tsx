import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from './theme';
import { useSingleTap } from './useSingleTap';

interface Props extends TextProps {
  onPress(): void;
}

/** A link inside a text. The faint line marks it for those who cannot tell its colour. */
export function TextLink({ onPress, style, ...props }: Props): ReactElement {
  const { accent } = useTheme();
  const onSingleTap = useSingleTap(onPress);

  return (
    <Text
      role="link"
      {...props}
      onPress={onSingleTap}
      style={[
        { color: accent, textDecorationLine: 'underline', textDecorationColor: `${accent}38` },
        style,
      ]}
    />
  );
}
