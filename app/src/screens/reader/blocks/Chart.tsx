import type { ChartBlock } from '@learning-feed/core/article/model';
import { clamp } from '@learning-feed/core/model/numbers';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LIGHT, PLATE, radius, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { Omission } from './Omission';
import { Sideways } from './Sideways';

/** Any smaller and its words could not be read, so it scrolls instead. */
const LEAST_SCALE = 0.75;
const MOST_SCALE = 1.6;

export function Chart({ block, room }: { block: ChartBlock; room: number }): ReactElement {
  const t = useMessages();
  const scale = clamp((room - 2 * space.sm) / block.width, LEAST_SCALE, MOST_SCALE);
  const size = { width: Math.floor(block.width * scale), height: Math.floor(block.height * scale) };

  return (
    <ErrorBoundary fallback={<Omission what="chart" />}>
      <Sideways room={room} contentContainerStyle={styles.centred}>
        <View accessible role="img" aria-label={t.reader.chart(block.label)} style={styles.plate}>
          <SvgXml xml={block.svg} {...size} color={LIGHT.text} fontFamily="sans-serif" />
        </View>
      </Sideways>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  plate: { padding: space.sm, borderRadius: radius.sm, backgroundColor: PLATE },
});
