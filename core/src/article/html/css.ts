import { colourOf } from '../colour';
import { decoded, nameSet, type Attributes } from './element';

/** The declarations of a `style` attribute, in lower case. */
export type Css = ReadonlyMap<string, string>;

const VARIABLE = /var\([^,()]*,\s*((?:[^()]|\([^()]*\))*)\)/g;
const TOKEN = /[#\w.-]+(\([^()]*\))?/g;
const KEYWORDS = nameSet(
  'none inherit initial unset currentcolor solid dashed dotted double thin medium thick',
  'to top right bottom left center',
);

/** The site's variables are not known here, so each gives way to its fallback. */
export const withoutVariables = (value: string): string => value.replace(VARIABLE, '$1').trim();

export function cssOf(style = ''): Css {
  const css = new Map<string, string>();

  for (const declaration of decoded(style).toLowerCase().split(';')) {
    const [name = '', value] = declaration.replace('!important', '').split(':');
    if (value) css.set(name.trim(), value.trim());
  }
  return css;
}

/** The colours in a value such as "3px solid red", or in a gradient. */
export function coloursIn(value = ''): string[] {
  const tokens = value.replace(/^.*gradient\(/, '').match(TOKEN) ?? [];
  return tokens.flatMap((token) => (KEYWORDS.has(token) ? [] : (colourOf(token) ?? [])));
}

export function backgroundsOf(css: Css): string[] {
  return ['background-color', 'background', 'background-image'].flatMap((name) =>
    coloursIn(css.get(name)),
  );
}

export function backgroundOf({ style, bgcolor }: Attributes): string | null {
  // Browsers forgive a `bgcolor` without its "#".
  const old = bgcolor?.replace(/^(?=[\da-f]{6}$)/i, '#');
  return backgroundsOf(cssOf(style))[0] ?? coloursIn(old)[0] ?? null;
}

/** The number in a value of the given unit, or else null. */
export function lengthIn(unit: 'px' | 'em' | '%', value = ''): number | null {
  const length = Number.parseFloat(value);
  return value.endsWith(unit) && Number.isFinite(length) ? length : null;
}
