import { colourOf } from '../colour';
import { anchorsOf, flatten, lengthOf } from '../flatten';
import { BLOCK_LIMITS } from '../limits';
import type { Block, FigureBlock } from '../model';
import { keyOf } from './keys';
import { pictureOf } from './pictures';
import { PIN_COLOUR } from './pins';
import type { Rule } from './scope';

/** Flags, icons and rare letters are at most this large, in points, and stay in their line. */
const INLINE = { width: 100, height: 50 };
/** The dots of location maps and their legends, such as "Blue_pog.svg". */
const DOT = /\/([A-Za-z]+)_pog\.svg/;

export const image: Rule = (scope, attributes) => {
  const { flow, draft, place, within } = scope;
  const dot = DOT.exec(attributes.src ?? attributes['data-src'] ?? '')?.[1];
  if (dot || within?.kind === 'pin') {
    return flow.add(keyOf('dot', [colourOf(dot ?? '') ?? PIN_COLOUR]), scope);
  }

  const picture = pictureOf(attributes, draft.page.lang);
  if (!picture) return;

  if (picture.width <= INLINE.width && picture.height <= INLINE.height) {
    flow.add({ kind: 'picture', text: '', picture }, scope);
  } else {
    flow.endBlock();
    const anchors = draft.takeAnchors();
    flow.addBlock({ kind: 'figure', place, anchors, length: 0, picture, caption: [] });
    if (within?.kind === 'overlay') within.picture ??= picture;
  }
};

/** Only its still shows. Its content is an apology for browsers that cannot play it. */
export const video: Rule = (scope, attributes, name) => {
  image(scope, attributes, name);
  scope.collect(() => undefined);
};

function withCaption(blocks: Block[]): Block[] {
  const [first, ...rest] = blocks;
  if (first?.kind !== 'figure' || first.caption.length > 0) return blocks;

  const caption = rest.every((block) => 'runs' in block) ? flatten(rest) : null;
  if (!caption) return blocks;
  return [{ ...first, anchors: anchorsOf(blocks), length: lengthOf(blocks), caption }];
}

/** Each picture and the text after it become one block. Any other content stays as it is. */
export function captioned(blocks: Block[]): Block[] {
  const groups: Block[][] = [[]];
  for (const block of blocks) {
    if (block.kind === 'figure') groups.push([]);
    groups.at(-1)?.push(block);
  }
  return groups.flatMap(withCaption);
}

export const figure: Rule = (scope) => {
  const { emit } = scope.flow;
  scope.collect((blocks) => captioned(blocks).forEach(emit));
};

export const gallery: Rule = (scope) => {
  const { emit } = scope.flow;
  const waiting: FigureBlock[] = [];

  function endGroup(): void {
    const figures = waiting.splice(0);
    if (figures.length < 2) return figures.forEach(emit);

    const anchors = anchorsOf(figures);
    emit({ kind: 'gallery', place: scope.place, anchors, length: lengthOf(figures), figures });
  }

  function add(block: Block): void {
    if (block.kind !== 'figure' || waiting.length === BLOCK_LIMITS.galleryFigures) endGroup();

    if (block.kind === 'figure') waiting.push(block);
    else emit(block);
  }

  // A gallery is written as a list, but has neither bullets nor an indent.
  scope.list = { ...scope.list, layout: 'inline' };
  scope.kind = 'caption';
  scope.divert(add, endGroup);
};
