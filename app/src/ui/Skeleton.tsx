import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radius, useTheme } from './theme';

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
}

/** Holds the place of a line of text or a picture that is on its way. */
export function Skeleton({ width = '100%', height = 16 }: Props): ReactElement {
  const theme = useTheme();

  return <View style={{ width, height, borderRadius: radius.sm, backgroundColor: theme.line }} />;
}
