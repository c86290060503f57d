import type { FactBlock } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, useTheme } from '../../../ui/theme';
import { usePage } from '../pageContext';
import { Prose } from '../text/Prose';

const LABEL_SHARE = 0.38;
/** In ems. With less room, words would break, so the value goes under its label. */
const ROOM_FOR_TWO = 15;
/** So does a value of more characters than this, which would make a long, thin column. */
const LONGEST_ABREAST = 180;

export function Fact({ block, room }: { block: FactBlock; room: number }): ReactElement {
  const theme = useTheme();
  const em = usePage().fontSize * useWindowDimensions().fontScale;
  const abreast = room >= ROOM_FOR_TWO * em && block.length <= LONGEST_ABREAST;
  const labelWidth = abreast ? room * LABEL_SHARE : room;
  const valueWidth = abreast ? room - labelWidth - space.md : room;

  return (
    <View style={[styles.fact, abreast && styles.abreast, { borderColor: theme.line }]}>
      <Prose runs={block.label} voice="label" room={labelWidth} style={{ width: labelWidth }} />
      <Prose runs={block.value} voice="data" room={valueWidth} style={{ width: valueWidth }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { paddingTop: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
  abreast: { flexDirection: 'row', gap: space.md },
});
