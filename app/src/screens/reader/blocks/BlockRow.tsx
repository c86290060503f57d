import type { Block } from '@learning-feed/core/article/model';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../../ui/theme';
import { BlockContext, usePage } from '../pageContext';
import { Branch } from './Branch';
import { Chart } from './Chart';
import { Fact } from './Fact';
import { Gallery, SingleFigure } from './Figures';
import { Table } from './Table';
import { Heading, INDENT, TextLines } from './TextLines';

const BOX_INSET = space.lg + 1;
const QUOTATION_BAR = 3;
/** However deep a list, its text keeps this share of the width. */
const LEAST_ROOM = 0.65;
/** How the first row of a tree starts. */
const ROOT = /^[─┬]/;

function Content({ block, room }: { block: Block; room: number }): ReactElement | null {
  switch (block.kind) {
    case 'box':
      return null;
    case 'heading':
      return <Heading block={block} />;
    case 'figure':
      return <SingleFigure figure={block} room={room} />;
    case 'gallery':
      return <Gallery figures={block.figures} room={room} />;
    case 'chart':
      return <Chart block={block} room={room} />;
    case 'branch':
      return <Branch block={block} room={room} />;
    case 'table':
      return <Table block={block} room={room} />;
    case 'fact':
      return <Fact block={block} room={room} />;
    default:
      return <TextLines block={block} room={room} />;
  }
}

function gapAbove(block: Block): number {
  if (block.kind === 'table' && block.firstRow > 0) return 0;
  if (block.kind === 'branch' && !ROOT.test(block.lines)) return 0;
  if (block.place.box !== null) return block.kind === 'title' ? space.md : space.sm;
  if (block.kind === 'heading') return block.level === 2 ? space.xxl : space.xl + space.xs;
  if (block.kind === 'figure' || block.kind === 'gallery') return space.xl;
  return ['item', 'note', 'caption', 'equation'].includes(block.kind) ? space.sm : space.lg;
}

interface Props {
  block: Block;
  endsFold: boolean;
}

/** A block in its place. The list is flat, so each row draws its own stretch of a box or a quotation bar. */
export const BlockRow = memo(function BlockRow({ block, endsFold }: Props): ReactElement {
  const theme = useTheme();
  const { width } = usePage();
  const { box, quoted, depth, direction } = block.place;

  const hasMarker = 'marker' in block && block.marker !== null;
  const levels = block.kind === 'equation' ? 0 : Math.max(depth - Number(hasMarker), 0);
  const indent = Math.min(levels * INDENT, width * (1 - LEAST_ROOM)) + (quoted ? space.lg : 0);
  const room = width - indent - (box === null ? 0 : 2 * BOX_INSET);
  const gap = gapAbove(block);
  const side = direction === 'rtl' ? { paddingRight: indent } : { paddingLeft: indent };

  return (
    <View style={styles.row}>
      <View
        style={
          box !== null && [
            styles.box,
            endsFold && styles.endOfBox,
            { backgroundColor: theme.surface, borderColor: theme.line },
          ]
        }
      >
        <View style={[side, { paddingTop: gap }]}>
          {quoted && (
            <View
              style={[
                styles.bar,
                direction === 'rtl' ? { right: 0 } : { left: 0 },
                { top: gap, backgroundColor: theme.accent },
              ]}
            />
          )}
          <BlockContext value={block}>
            <Content block={block} room={room} />
          </BlockContext>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xl },
  box: { paddingHorizontal: space.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  endOfBox: {
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: QUOTATION_BAR,
    borderRadius: radius.pill,
    opacity: 0.4,
  },
});
