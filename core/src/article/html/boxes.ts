import { anchorsOf, flatten, lengthOf, plain, sideBySide } from '../flatten';
import type { Block, FactBlock, Place } from '../model';
import { plainText, textsOf } from '../text';
import type { RowLayout, SourceCell } from './containers';
import { captioned } from './figures';
import type { Emit } from './flow';
import { keyOf } from './keys';
import type { Rule } from './scope';
import { Tints } from './tints';

function box(titleOf: (blocks: Block[]) => string | null): Rule {
  return (scope) => {
    const { place, flow, draft } = scope;
    if (place.box !== null) return;

    const id = draft.nextId();
    scope.place = { ...place, box: id };
    scope.collect((blocks) => {
      if (blocks.length === 0) return;

      flow.emit({ kind: 'box', place, anchors: [], length: 0, id, title: titleOf(blocks) });
      blocks.forEach(flow.emit);
    });
  };
}

export const infobox = box(() => null);

export const sidebar = box((blocks) => {
  const titles = blocks.filter((block) => block.length > 0);
  const title = titles.find((block) => block.kind === 'title') ?? titles[0];
  return title ? plainText(textsOf(title).flat()).replaceAll('\n', ' ') : null;
});

/** Null unless the row is a label with its values, and short enough for one block. */
function factOf(cells: SourceCell[], place: Place): FactBlock | null {
  const blocks = cells.flatMap((cell) => cell.blocks);
  if (cells.length < 2 || blocks[0]?.kind === 'figure' || !flatten(blocks)) return null;

  const [label = [], ...values] = cells.map((cell) => flatten(cell.blocks) ?? []);
  const anchors = anchorsOf(blocks);
  const value = sideBySide(values);
  return { kind: 'fact', place, anchors, length: lengthOf(blocks), label, value };
}

/** A box has no cells to colour, so the colour stands before the cell's words, or for them. */
function withKey(cell: SourceCell, colour: string, place: Place): SourceCell {
  const [first, ...rest] = cell.blocks;
  const key = keyOf('square', [colour]);

  if (!first) {
    const block = { place, anchors: [], length: key.text.length, runs: [key], marker: null };
    return { ...cell, blocks: [{ kind: 'paragraph', ...block }] };
  }
  if (first.kind !== 'paragraph') return cell;

  const runs = [key, plain(' '), ...first.runs];
  return { ...cell, blocks: [{ ...first, runs, length: plainText(runs).length }, ...rest] };
}

/** An infobox is a table only in name: each row stands alone, as wide as the screen. */
export function factRows(place: Place, emit: Emit): RowLayout {
  const tints = new Tints();

  /** Behind a label, or words that fill their row, a colour is only the box's decoration. */
  function keyed(cell: SourceCell, _index: number, row: SourceCell[]): SourceCell {
    const isValue = !cell.header && (row.length > 1 || cell.blocks.length === 0);
    const tint = isValue ? tints.of(cell.attributes, {}, false) : null;
    return tint ? withKey(cell, tint, place) : cell;
  }

  return {
    addRow(cells) {
      const filled = cells.map(keyed).filter((cell) => cell.blocks.length > 0);
      const fact = factOf(filled, place);

      if (fact) emit(fact);
      else filled.flatMap((cell) => captioned(cell.blocks)).forEach(emit);
    },
  };
}
