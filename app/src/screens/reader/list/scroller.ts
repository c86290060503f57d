import type { Block } from '@learning-feed/core/article/model';
import { clamp } from '@learning-feed/core/model/numbers';
import type { Position } from '@learning-feed/core/reading/line';
import type { Sight } from '@learning-feed/core/reading/visit';
import type { LegendListRef } from '@legendapp/list/react-native';
import type { View } from '../../../stores/visit/placeStore';
import type { Row } from './rows';

type Layout = ReturnType<LegendListRef['getState']>;

/** In points. A list this near to where it was sent has not been scrolled by the reader. */
const DRIFT = 24;
/** A line's place in its block is reckoned from its characters, and may be one line off. */
const REVEAL_MARGIN = 44;

export const TITLE: Position = { block: -1, share: 0 };

export interface Destination extends Position {
  /** How far down the screen the line should stand, from 0 to 1. */
  down?: number;
}

/** Translates between the list's pixels, which change with every layout, and the article's lines. */
export interface Scroller {
  attach(list: LegendListRef | null): void;
  /** The line at the top of the screen; null while that shows the title. */
  top(): Position | null;
  jumpTo(destination: Destination): void;
  /** Scrolls no further than it takes to show two lines in so much height, or else the first. */
  reveal(first: Position, last: Position, height: number): void;
  /** Keeps the top line in its place while the rows take new sizes. */
  hold(): void;
  /** The reader has taken over. */
  release(): void;
  /** Where there is a keyboard, its arrows scroll whatever has the focus. */
  focus(): void;
  onScroll(): void;
  onLayout(): void;
  /** The list has new rows, made of these blocks. */
  onRows(blocks: readonly Block[]): void;
  onRowResized(row: { index: number }): void;
}

/** The row at an offset, and the share of it that lies above. Only rows near the screen have sure places. */
function rowAt(layout: Layout, offset: number, near: number): { row: Row; share: number } {
  const { data, positionAtIndex, sizeAtIndex } = layout;

  let index = clamp(near, 0, data.length - 1);
  while (index > 0 && positionAtIndex(index) > offset) index -= 1;
  while (index + 1 < data.length && positionAtIndex(index + 1) <= offset + 1) index += 1;

  const share = (offset - positionAtIndex(index)) / sizeAtIndex(index) || 0;
  return { row: data[index], share: clamp(share, 0, 1) };
}

function progressAt(layout: Layout, offset: number, near: number): number | null {
  const {
    row: { span },
    share,
  } = rowAt(layout, offset, near);
  return span && span[0] + share * (span[1] - span[0]);
}

const indexOf = ({ data }: Layout, { block }: Position): number =>
  data.filter((row: Row) => row.index <= block).length - 1;

function pixelOf(layout: Layout, position: Position): number {
  const index = indexOf(layout, position);
  return layout.positionAtIndex(index) + (position.share * layout.sizeAtIndex(index) || 0);
}

/** How far the list is scrolled when a destination is in its place, or as near to it as can be. */
function offsetOf(layout: Layout, { down = 0, ...position }: Destination): number {
  const line = pixelOf(layout, position);
  return clamp(line - down * layout.scrollLength, 0, layout.contentLength - layout.scrollLength);
}

export function createScroller(see: (view: View) => void): Scroller {
  let list: LegendListRef | null = null;
  let blocks: readonly Block[] = [];
  let top: Position | null = null;
  let held: Destination | null = null;
  let movesUnderWay = 0;
  let jumped = false;
  let lastCause: Sight['cause'] = 'layout';

  function look(cause: Sight['cause']): void {
    if (!list || movesUnderWay > 0) return;
    lastCause = cause;

    const layout = list.getState();
    const { row, share } = rowAt(layout, layout.scroll, layout.start);
    top = row.index < 0 ? null : { block: row.index, share };

    const progress = progressAt(layout, layout.scroll + layout.scrollLength, layout.start);
    if (progress === null) return;

    const fitsOneScreen = progressAt(layout, layout.scrollLength, 0) === 1;
    const above = progressAt(layout, layout.scroll, layout.start) ?? 0;
    see({ blocks, top, sight: { progress, above, fitsOneScreen, cause: jumped ? 'jump' : cause } });
    jumped = false;
  }

  async function moveToHeld(): Promise<void> {
    if (!list || !held) return;

    const layout = list.getState();
    const index = indexOf(layout, held);
    // A row that was never on screen has no size yet. Measuring it brings us here again.
    const viewOffset =
      (held.down ?? 0) * layout.scrollLength - (held.share * layout.sizeAtIndex(index) || 0);

    movesUnderWay += 1;
    await list.scrollToIndex({ index, viewOffset, animated: false });
    movesUnderWay -= 1;
    look('layout');
  }

  return {
    top: () => top,
    focus: () => list?.getScrollableNode()?.focus?.(),
    onLayout: () => look('layout'),

    onScroll() {
      // The list also reports the scrolling that a jump asked of it.
      const isOwn =
        !held ||
        !list ||
        Math.abs(list.getState().scroll - offsetOf(list.getState(), held)) > DRIFT;
      look(isOwn ? 'scroll' : 'layout');
    },

    onRows(shown) {
      blocks = shown;
      look('layout');
    },

    attach(mounted) {
      list = mounted;
    },

    jumpTo(destination) {
      top = held = destination;
      jumped = true;
      void moveToHeld();
    },

    reveal(first, last, height) {
      if (!list) return;

      const layout = list.getState();
      const least = pixelOf(layout, last) + REVEAL_MARGIN - height;
      const most = pixelOf(layout, first) - REVEAL_MARGIN;
      const offset = Math.min(Math.max(layout.scroll, least), most);
      if (offset === layout.scroll) return;

      held = null;
      void list.scrollToOffset({ offset, animated: false });
    },

    hold() {
      held = top;
      void moveToHeld();
    },

    release() {
      held = null;
    },

    onRowResized({ index }) {
      const isHeld = list && held && index === indexOf(list.getState(), held);
      // The list tells of a size before it has moved the rows below. Measuring a row corrects
      // the last sight, which went by an estimate.
      void Promise.resolve().then(() => (isHeld ? moveToHeld() : look(lastCause)));
    },
  };
}
