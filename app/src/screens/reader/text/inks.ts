import { isDark, readableOn } from '@learning-feed/core/article/colour';
import { DARK, LIGHT, type Theme } from '../../../ui/theme';

/** The colours of a text, all of which can be read on its ground. */
export interface Inks {
  ground: string;
  text: string;
  muted: string;
  accent: string;
}

const known = new Map<string, Inks>();

/** A ground that the page chose stays as it is in both themes, so that it matches its legend. */
export function inksOn(ground: string | null | undefined, theme: Theme): Inks {
  // Of the theme's own grounds, the line's colour is the hardest to read on.
  if (!ground)
    return { ground: theme.line, text: theme.text, muted: theme.muted, accent: theme.accent };

  let inks = known.get(ground);
  if (!inks) {
    const { text, muted, accent } = isDark(ground) ? DARK : LIGHT;
    const readable = (ink: string): string => readableOn(ground, ink);

    inks = { ground, text: readable(text), muted: readable(muted), accent: readable(accent) };
    known.set(ground, inks);
  }
  return inks;
}
