import type { BranchBlock } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { space, useTheme } from '../../../ui/theme';
import { Prose } from '../text/Prose';

const WIDEST_LEVEL = 18;
/** However deep a tree, its lines take no more than this share of the width. */
const MOST_ROOM = 0.45;
const THICKNESS = 1.5;
/** Small enough to share a line with its name. */
const PICTURE_WIDTH = 32;

const UPRIGHTS: Partial<Record<string, ViewStyle>> = {
  '│': { top: 0, bottom: 0 },
  '├': { top: 0, bottom: 0 },
  '└': { top: 0, bottom: '50%' },
  '┬': { top: '50%', bottom: 0 },
};

/** A row of a family tree. Its lines meet those of the rows above and below. */
export function Branch({ block, room }: { block: BranchBlock; room: number }): ReactElement {
  const { lines, levels, runs } = block;
  const ink = { backgroundColor: useTheme().muted };
  const level = Math.min(WIDEST_LEVEL, (room * MOST_ROOM) / levels);
  const width = lines.length * level;
  const start = lines.search(/[├└┬─]/);

  return (
    <View style={styles.row}>
      <View style={{ width }}>
        {[...lines].map(
          (line, index) =>
            UPRIGHTS[line] && (
              <View
                key={index}
                style={[styles.upright, UPRIGHTS[line], ink, { left: index * level }]}
              />
            ),
        )}
        {start >= 0 && <View style={[styles.level, ink, { left: start * level }]} />}
      </View>
      <View style={styles.name}>
        <Prose runs={runs} voice="data" room={PICTURE_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  upright: { position: 'absolute', width: THICKNESS },
  level: { position: 'absolute', top: '50%', right: 0, height: THICKNESS },
  name: { flex: 1, paddingVertical: space.xs },
});
