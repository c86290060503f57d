import type { SourceRules } from '../sourceRules';
import { seeds } from './seeds';

export const sources: SourceRules = {
  seeds,

  filters: {
    ranked: 'textbytes:>12000',
    // This edition has too few reviewed articles to draw from.
    best: 'textbytes:>12000',
    unsafe: '',
    unsafeInBiology: '',
  },

  archives: () => [
    { titles: ['Vikipedi:Biliyor muydunuz?/Arşiv/2010-2019'], year: '2010–2019' },
    { titles: ['Vikipedi:Biliyor muydunuz?/Arşiv/Ekim 2010 öncesi'], year: '2010' },
  ],

  // Most are statements, which the archive puts in quotation marks. A few go on from the heading.
  didYouKnow(text) {
    const line = text.replace(/^(?:[•·*]\s*)?["“](.*)["”]$/, '$1').replace(/^(?:\.{3}|…)\s*/, '…');
    return /^.{20,}[.?!]["”]?$/.test(line) ? line : null;
  },

  pictured: 'resimde|fotoğrafta|görselde',
  jokeDay: /^1 Nisan\b/,
};
