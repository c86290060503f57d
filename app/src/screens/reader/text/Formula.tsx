import type { FormulaRun } from '@learning-feed/core/article/model';
import { clamp } from '@learning-feed/core/model/numbers';
import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FOUND_LOOKS, type FoundLook } from './foundLooks';
import { useDrawing } from './useDrawing';

/** MathJax's letters are smaller than the serif's of the same size. */
const ENLARGEMENT = 1.1;
/** In ems. A line leaves no room below its baseline for a view, so a deeper formula stands higher. */
const MOST_OVERHANG = 0.5;

interface Props {
  run: FormulaRun;
  font: { fontSize: number; color: string };
  room: number;
  leastScale: number;
  found: FoundLook | undefined;
}

/** A formula inside a text. Its plain form stands in until it is drawn. */
export function Formula({ run, font, room, leastScale, found }: Props): ReactElement {
  const drawing = useDrawing(run.mathml);
  const { fontScale } = useWindowDimensions();
  const look = found && FOUND_LOOKS[found];
  if (!drawing) return <Text style={[styles.plain, look]}>{run.text}</Text>;

  const fullEm = font.fontSize * fontScale * ENLARGEMENT;
  const em = clamp(room / drawing.width, fullEm * leastScale, fullEm);
  // An Svg cuts off fractions of a point.
  const width = Math.ceil(drawing.width * em);
  const height = Math.ceil(drawing.height * em);
  const overhang = Math.min(drawing.depth, MOST_OVERHANG) * em;

  return (
    <View accessible role="img" aria-label={run.text} style={{ width, height: height - overhang }}>
      <View style={[styles.drawing, { width, height, backgroundColor: look?.backgroundColor }]}>
        <SvgXml xml={drawing.svg} width={width} height={height} color={(look ?? font).color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { fontStyle: 'italic' },
  drawing: { position: 'absolute', top: 0, left: 0 },
});
