import { greyLevel } from '../colour';
import type { KeyRun } from '../model';
import { backgroundsOf, coloursIn, cssOf, lengthIn, type Css } from './css';
import type { Rule, Scope } from './scope';

const TEXTS: Record<KeyRun['shape'], string> = {
  square: '■',
  dot: '●',
  solid: '━',
  dashed: '╍',
  dotted: '┉',
  bar: '',
};

const PIXELS_AN_EM = 14;
/** In ems: the length of a bar of 100%, and the least width of a border that is a key itself. */
const FULL_BAR = 10;
const THICK_BORDER = 0.6;
/** The site's style sheet colours the bars that name no colour. */
const BAR_COLOUR = '#3366cc';
const BAND = /border-(?:bottom|left):\s*(?:[4-9]|\d\d)px solid ([^;]+)/i;

export function keyOf(shape: KeyRun['shape'], colours: readonly string[]): KeyRun {
  return { kind: 'key', text: TEXTS[shape], shape, colours: [...new Set(colours)] };
}

function emsOf(value = ''): number | null {
  const pixels = lengthIn('px', value);
  const percent = lengthIn('%', value);

  if (pixels !== null) return pixels / PIXELS_AN_EM;
  return percent === null ? lengthIn('em', value) : (percent / 100) * FULL_BAR;
}

function borderKey(css: Css): KeyRun | null {
  const top = css.get('border-top') ?? '';
  const line = (['dashed', 'dotted'] as const).find((kind) => top.includes(kind)) ?? 'solid';
  if (coloursIn(top).length > 0) return keyOf(line, coloursIn(top));

  const left = css.get('border-left') ?? '';
  const isThick = left.split(' ').some((token) => (emsOf(token) ?? 0) >= THICK_BORDER);
  return isThick && coloursIn(left).length > 0 ? keyOf('square', coloursIn(left)) : null;
}

function keyOfStyle(name: string, css: Css): KeyRun | null {
  const colours = backgroundsOf(css);
  if (name === 'span' || css.get('display') === 'inline-block') {
    return borderKey(css) ?? (colours.length > 0 ? keyOf('square', colours) : null);
  }

  const ems = emsOf(css.get('width'));
  const isBar = colours.length > 0 && ems !== null && ems > 0 && !css.has('position');
  return isBar ? { ...keyOf('bar', colours), ems } : null;
}

function addIfBlank(scope: Scope, key: KeyRun): void {
  const { flow, draft } = scope;
  const before = draft.shown;

  scope.onClose(() => {
    if (draft.shown !== before) return;
    flow.separateWords();
    flow.add(key, scope);
    flow.separate(' ');
  });
}

/** A coloured element with nothing in it is a legend's key or a chart's bar. Words keep the colour behind them. */
export function keyRule(name: string, css: Css): Rule | null {
  const key = keyOfStyle(name, css);
  if (!key) return null;

  return (scope) => {
    if (name === 'span' && key.shape === 'square') {
      scope.style = { ...scope.style, ground: key.colours[0] };
    }
    addIfBlank(scope, key);
  };
}

/** A band along a cell's edge, such as a party's colour under its candidate. */
export const edgeKey: Rule = (scope, { style = '' }) => {
  const colours = coloursIn(BAND.exec(style)?.[1]).filter((colour) => greyLevel(colour) === null);
  if (colours.length === 0) return;

  scope.onClose(() => {
    scope.flow.separateWords();
    scope.flow.add(keyOf('square', colours), scope);
  });
};

export const chartBar: Rule = (scope, attributes, name) => {
  const css = cssOf(attributes.style);
  if (backgroundsOf(css).length > 0) return;

  keyRule(name, new Map(css).set('background', BAR_COLOUR))?.(scope, attributes, name);
};
