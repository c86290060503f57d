import { escapeUTF8 } from 'entities/escape';
import type { LiteElement, LiteNode } from 'mathjax-full/js/adaptors/lite/Element.js';

/** Sizes are in ems of the text around the formula. */
export interface Drawing {
  /** Drawn in `currentColor`. It has a view box and no size of its own. */
  svg: string;
  width: number;
  height: number;
  /** How much of the height hangs below the baseline. */
  depth: number;
}

const UNITS_AN_EM = 1_000;
/** Slanted letters reach a little outside their boxes, and a native view would cut them there. */
const MARGIN = 40;

const DRAWN = /^(d|points|transform|[cr]?[xy][12]?|width|height|fill|stroke.*|font-.*)$/;

/** In a browser, MathJax's style sheet gives a table's lines these. */
const TABLE_LINE = { fill: 'none', 'stroke-width': 70 };

const viewBoxOf = (svg: LiteElement): number[] =>
  String(svg.attributes.viewBox).split(' ').map(Number);

const childrenOf = (element: LiteElement): string => element.children.map(markup).join('');

/**
 * The middle of a long bracket or arrow is a stretched glyph, cropped by an inner `svg`.
 * On a phone that would be a view of its own, placed by layout, so it becomes a clipped group.
 */
function cropped(svg: LiteElement): string {
  const [left = 0, top = 0, width = 0, height = 0] = viewBoxOf(svg);
  const shift = `${Number(svg.attributes.x ?? 0) - left},${Number(svg.attributes.y ?? 0) - top}`;

  // All formulas on a web page share their ids, so the same id must always mean the same shape.
  const id = ['crop', left, top, width, height].join('_');
  const shape = `<rect x="${left}" y="${top}" width="${width}" height="${height}"/>`;

  return (
    `<defs><clipPath id="${id}">${shape}</clipPath></defs>` +
    `<g transform="translate(${shift})"><g clip-path="url(#${id})">${childrenOf(svg)}</g></g>`
  );
}

function markup(node: LiteNode): string {
  if (!('children' in node)) return escapeUTF8(node.value);
  if (node.kind === 'svg') return cropped(node);
  if (node.kind === 'path' && !node.attributes.d) return '';

  const isTableLine = 'data-line' in node.attributes || 'data-frame' in node.attributes;
  const attributes = Object.entries({ ...(isTableLine && TABLE_LINE), ...node.attributes })
    .filter(([name]) => DRAWN.test(name))
    .map(([name, value]) => ` ${name}="${escapeUTF8(String(value))}"`)
    .join('');

  // Each element costs a native view, and about half of the groups do nothing.
  if (node.kind === 'g' && attributes === '') return childrenOf(node);
  return `<${node.kind}${attributes}>${childrenOf(node)}</${node.kind}>`;
}

/** Rewrites MathJax's SVG so that it needs no style sheet, and nothing that react-native-svg lacks. */
export function portableSvg(svg: LiteElement): Drawing | null {
  const [left = 0, top = 0, innerWidth, innerHeight] = viewBoxOf(svg);
  if (!innerWidth || !innerHeight || innerWidth < MARGIN) return null;

  const width = innerWidth + 2 * MARGIN;
  const height = innerHeight + 2 * MARGIN;
  const viewBox = [left - MARGIN, top - MARGIN, width, height].join(' ');

  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${childrenOf(svg)}</svg>`,
    width: width / UNITS_AN_EM,
    height: height / UNITS_AN_EM,
    depth: (top - MARGIN + height) / UNITS_AN_EM,
  };
}
