import { greyLevel } from '../colour';
import type { TextStyle } from '../model';
import { coloursIn, cssOf, lengthIn, type Css } from './css';
import { keyRule } from './keys';
import { overlay, pin } from './pins';
import { styled } from './prose';
import type { Rule } from './scope';
import { overline, part, script, stack } from './scripts';

/** Most styles only arrange things, and need not be read at all. */
export const MEANINGFUL_STYLE =
  /color|background|border-(top|left)|text-decoration|vertical-align|font-(weight|style)|display|position|top\s*:/i;

/** A grey outside these levels is the ordinary ink of a light or a dark ground. */
const DIMMED = { from: 0.25, to: 0.85 };

function inkOf(value: string): string | undefined {
  const [colour] = coloursIn(value);
  const grey = colour === undefined ? null : greyLevel(colour);
  return grey !== null && (grey < DIMMED.from || grey > DIMMED.to) ? undefined : colour;
}

export const font: Rule = (scope, { color }) => {
  if (color) scope.style = { ...scope.style, colour: inkOf(color) };
};

const linesOf = (css: Css): string =>
  css.get('text-decoration') ?? css.get('text-decoration-line') ?? '';

function styleOf(css: Css): TextStyle {
  const colour = css.get('color');
  const weight = css.get('font-weight') ?? '';

  return {
    ...(colour && colour !== 'inherit' && { colour: inkOf(colour) }),
    ...(/^(bold|[6-9]00)/.test(weight) && { bold: true }),
    ...(weight === 'normal' && { bold: false }),
    ...(css.has('font-style') && { italic: css.get('font-style') === 'italic' }),
    ...(linesOf(css).includes('underline') && { underline: true }),
    ...(linesOf(css).includes('line-through') && { strike: true }),
  };
}

function spanRule(css: Css): Rule | null {
  const align = css.get('vertical-align');
  const shift = lengthIn('em', align);
  const size = css.get('font-size') ?? '';
  const isSmall = size.includes('small') || (lengthIn('%', size) ?? 100) < 100;
  const lift = -(lengthIn('em', css.get('top')) ?? 0) || (align?.endsWith('top') ? 1 : 0);

  if (align === 'super' || align === 'sub') return script(align === 'sub' ? 'sub' : 'sup');
  if (css.get('display') === 'block') return part;
  if (shift && css.get('display') === 'inline-block') {
    return stack(isSmall ? (shift > 0 ? 'sup' : 'sub') : undefined);
  }
  // Small figures that are moved off the line by hand would otherwise join the number before.
  const isMoved =
    isSmall && lift !== 0 && !css.has('display') && css.get('position') !== 'absolute';
  return isMoved ? script(lift > 0 ? 'sup' : 'sub') : null;
}

function divisionRule(css: Css): Rule | null {
  const x = lengthIn('%', css.get('left'));
  const y = lengthIn('%', css.get('top'));

  if (x !== null && y !== null) return pin(x / 100, y / 100);
  return css.get('position') === 'relative' ? overlay : null;
}

/** What an element's `style` says about its meaning. */
export function rulesOfStyle(name: string, style: string): Rule[] {
  const css = cssOf(style);
  const textStyle = styleOf(css);
  const hasBorderAbove = name === 'span' && css.get('border-top')?.includes('solid');
  const isBarred = linesOf(css).includes('overline') || (hasBorderAbove && !css.has('display'));

  return [
    Object.keys(textStyle).length > 0 ? styled(textStyle) : null,
    isBarred ? overline : null,
    name === 'span' ? spanRule(css) : null,
    name === 'div' ? divisionRule(css) : null,
    name === 'span' || name === 'div' ? keyRule(name, css) : null,
  ].filter((rule) => rule !== null);
}
