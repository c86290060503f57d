import { darken, getContrast, lighten, parseToRgba, rgba, toHex } from 'color2k';

const LEAST_CONTRAST = 4.5;
const STEP = 0.04;
/** Channels that lie no further apart than this make a grey. */
const GREY_SPREAD = 10;

/** Any CSS colour as "#rrggbb", as it looks on a white page. Null if it is none, or is clear. */
export function colourOf(css: string): string | null {
  try {
    const [red, green, blue, alpha] = parseToRgba(css);
    const onWhite = (channel: number): number => channel * alpha + 255 * (1 - alpha);
    return alpha > 0 ? toHex(rgba(onWhite(red), onWhite(green), onWhite(blue), 1)) : null;
  } catch {
    return null;
  }
}

/** From 0 for black to 1 for white, or null for a colour that is no grey. */
export function greyLevel(colour: string): number | null {
  const channels = parseToRgba(colour).slice(0, 3);
  const least = Math.min(...channels);
  return Math.max(...channels) - least <= GREY_SPREAD ? least / 255 : null;
}

export function isDark(ground: string): boolean {
  return getContrast(ground, 'white') > getContrast(ground, 'black');
}

/** The ink in its own hue, made only as much lighter or darker as it takes to read it. */
export function readableOn(ground: string, ink: string): string {
  const shift = isDark(ground) ? lighten : darken;

  let shifted = ink;
  for (let by = STEP; by <= 1 + STEP && getContrast(ground, shifted) < LEAST_CONTRAST; by += STEP) {
    shifted = toHex(shift(ink, by));
  }
  return shifted;
}
