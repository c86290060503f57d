import type { TextStyle } from 'react-native';
import type { Typeface } from '../../../platform/services';

interface Setting extends Pick<TextStyle, 'fontWeight'> {
  typeface?: Typeface;
  /** Of the reader's text size. */
  scale: number;
  /** The line's height, in ems. */
  leading: number;
  muted?: boolean;
}

export type Voice =
  | 'body'
  | 'source'
  | 'term'
  | 'section'
  | 'subsection'
  | 'minorSection'
  | 'data'
  | 'dataTitle'
  | 'label'
  | 'aside'
  | 'code';

/** How each kind of an article's text is set. All of them follow the reader's text size. */
export const VOICES: Record<Voice, Setting> = {
  body: { scale: 1, leading: 1.6, typeface: 'serif' },
  source: { scale: 0.88, leading: 1.5, typeface: 'serif' },
  term: { scale: 1, leading: 1.5, typeface: 'serif', fontWeight: '700' },
  section: { scale: 1.3, leading: 1.3, typeface: 'serif', fontWeight: '700' },
  subsection: { scale: 1.1, leading: 1.35, typeface: 'serif', fontWeight: '700' },
  minorSection: { scale: 0.92, leading: 1.4, fontWeight: '700' },
  data: { scale: 0.83, leading: 1.45 },
  dataTitle: { scale: 0.83, leading: 1.45, fontWeight: '600' },
  label: { scale: 0.83, leading: 1.45, fontWeight: '600', muted: true },
  aside: { scale: 0.8, leading: 1.45, muted: true },
  code: { scale: 0.8, leading: 1.5, typeface: 'monospace' },
};
