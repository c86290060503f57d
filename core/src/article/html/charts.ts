import { BLOCK_LIMITS } from '../limits';
import { cssOf, withoutVariables } from './css';
import { decoded, nameSet, SKIP, type Attributes, type ElementReader } from './element';
import { addOmission } from './omissions';
import type { Scope } from './scope';

const SHAPES = nameSet('g defs clippath path line rect circle ellipse polygon polyline text tspan');
const UNSEEN = nameSet('style script title desc metadata');
/** Only what draws a shape: nothing that runs, links or loads. */
const KEPT =
  /^(id|d|points|transform|[cdr]?[xy][12]?|r|width|height|opacity|(fill|stroke)(-[a-z]+)?|font-(size|weight)|text-anchor|clip-path)$/;
const SAFE_VALUE = /^(url\(#[\w-]+\)|(?!.*url)[\w\s#%.,()+-]*)$/is;
/** A smaller drawing is an icon. */
const SMALLEST_SIDE = 50;

interface Drawing {
  markup: string;
  labels: string[];
  /** False once it has a part that cannot be drawn: half a chart would mislead. */
  whole: boolean;
}

function attributesOf(attributes: Attributes, id: number): string {
  const all = { ...attributes, ...Object.fromEntries(cssOf(attributes.style)) };
  // react-native-svg has no `dominant-baseline`.
  if (all['dominant-baseline'] === 'central') all.dy ??= '0.35em';

  return Object.entries(all)
    .map(([name, value]) => [name, withoutVariables(decoded(value))] as const)
    .filter(([name, value]) => KEPT.test(name) && SAFE_VALUE.test(value))
    .map(([name, value]) => {
      // All drawings on a web page share their ids.
      const own = name === 'id' ? `c${id}${value}` : value.replace('url(#', `url(#c${id}`);
      return ` ${name}="${own}"`;
    })
    .join('');
}

function shapeReader(
  drawing: Drawing,
  id: number,
  isText: boolean,
  close: () => void,
): ElementReader {
  return {
    close,

    text(text) {
      if (!isText) return;
      // react-native-svg decodes no entities, so a look-alike stands for the one sign that is markup.
      drawing.markup += text.replaceAll('<', '＜');
      drawing.labels.push((drawing.labels.pop() ?? '') + text);
    },

    open(written, attributes) {
      const name = written.toLowerCase();
      drawing.whole &&= SHAPES.has(name) || UNSEEN.has(name);
      drawing.whole &&= drawing.markup.length <= BLOCK_LIMITS.chartLength;
      if (!drawing.whole || UNSEEN.has(name)) return SKIP;

      const tag = name === 'clippath' ? 'clipPath' : name;
      if (name === 'text') drawing.labels.push('');
      drawing.markup += `<${tag}${attributesOf(attributes, id)}>`;

      return shapeReader(drawing, id, name === 'text' || name === 'tspan', () => {
        drawing.markup += `</${tag}>`;
      });
    },
  };
}

/** Rewrites an `svg` element with only its shapes and words. */
export function readChart(scope: Scope, attributes: Attributes): ElementReader {
  const { flow, draft, place } = scope;
  const box = attributes.viewbox ?? `0 0 ${attributes.width} ${attributes.height}`;
  const [left, top, width = 0, height = 0] = box
    .trim()
    .split(/[\s,]+/)
    .map((number) => Number.parseFloat(number) || 0);
  if (Math.min(width, height) < SMALLEST_SIDE) return SKIP;

  const drawing: Drawing = { markup: '', labels: [], whole: true };

  return shapeReader(drawing, draft.nextId(), false, () => {
    if (!drawing.whole || drawing.markup === '') return addOmission(scope, 'chart');

    flow.addBlock({
      kind: 'chart',
      place,
      anchors: [],
      length: 0,
      svg: `<svg viewBox="${left} ${top} ${width} ${height}">${drawing.markup}</svg>`,
      width,
      height,
      label: drawing.labels.join(' · ').slice(0, BLOCK_LIMITS.textLength),
    });
  });
}
