import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';

export interface Theme {
  dark: boolean;
  background: string;
  surface: string;
  line: string;
  text: string;
  muted: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  /** For rings, bars and icons; too pale for small text in the light theme. */
  goal: string;
  /** Behind a highlighted passage, and a selected one. */
  highlight: string;
  selection: string;
  right: string;
  rightSoft: string;
  wrong: string;
  wrongSoft: string;
}

export const LIGHT: Theme = {
  dark: false,
  background: '#FAF8F4',
  surface: '#FFFFFF',
  line: '#E7E3DA',
  text: '#16181D',
  muted: '#5B6070',
  accent: '#4338CA',
  accentSoft: '#E8E6FB',
  onAccent: '#FFFFFF',
  goal: '#D97706',
  highlight: '#FCEBBD',
  selection: '#DAD7FA',
  right: '#166534',
  rightSoft: '#DCFCE7',
  wrong: '#B91C1C',
  wrongSoft: '#FEE2E2',
};

export const DARK: Theme = {
  dark: true,
  background: '#12141A',
  surface: '#1C1F27',
  line: '#2A2E39',
  text: '#F4F5F7',
  muted: '#9AA1B2',
  accent: '#A5B4FC',
  accentSoft: '#272B45',
  onAccent: '#12141A',
  goal: '#FBBF24',
  highlight: '#42340E',
  selection: '#2E3366',
  right: '#4ADE80',
  rightSoft: '#14432A',
  wrong: '#FCA5A5',
  wrongSoft: '#4C1D1D',
};

/** For whatever lies over a darkened picture or a gradient, in either theme. */
export const OVER_PICTURE: Theme = {
  ...DARK,
  background: '#0B0C10',
  surface: 'rgba(0, 0, 0, 0.5)',
  line: 'rgba(255, 255, 255, 0.14)',
  text: '#FFFFFF',
  muted: '#D9DBE2',
  accent: '#FFFFFF',
  accentSoft: 'rgba(255, 255, 255, 0.16)',
  onAccent: '#16181D',
};

/** Lies under pictures, so that black lines on a transparent ground show in the dark. */
export const PLATE = '#F6F4EF';
export const SCRIM = 'rgba(0, 0, 0, 0.55)';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
/** A `button` is a pill while its label takes one line. */
export const radius = { sm: 10, md: 16, lg: 20, button: 26, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 58;
/** Content stops growing at this width on a tablet. */
export const column = { width: '100%', maxWidth: 680, marginHorizontal: 'auto' } as const;

export const type = {
  display: { fontSize: 31, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  rowTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallLabel: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** How far each style follows the system's text size. Large type needs less, and would break its words. */
export const MOST_FONT_SCALE: Record<keyof typeof type, number> = {
  display: 1.2,
  title: 1.5,
  rowTitle: 1.7,
  figure: 1.5,
  body: 2,
  label: 1.8,
  small: 2,
  smallLabel: 2,
  caption: 2,
};

/** The same, for whatever cannot scroll. */
export const PINNED_FONT_SCALE = 1.4;

export const ThemeContext = createContext(LIGHT);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
