import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Ring } from './Ring';

interface Props {
  count: number;
  outOf: number;
  /** The same in words, for screen readers. */
  label: string;
}

export function ScoreRing({ count, outOf, label }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Ring share={count / outOf} size={104} thickness={11}>
        <AppText variant="figure" allowFontScaling={false}>
          {count}/{outOf}
        </AppText>
      </Ring>
    </View>
  );
}
