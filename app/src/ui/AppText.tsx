import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type, useTheme } from './theme';

type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'right' | 'wrong';

type Props = TextProps & {
  variant?: keyof typeof type;
  tone?: Tone;
  centred?: boolean;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();

  return (
    <Text
      {...props}
      style={[type[variant], { color: theme[tone] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
