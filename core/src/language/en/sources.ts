import type { SourceRules } from '../sourceRules';
import { seeds } from './seeds';

const MONTHS =
  'January February March April May June July August September October November December';

/** Earlier lines are often too long for a card. */
const ARCHIVED = { from: 2014, to: 2026 };

export const sources: SourceRules = {
  seeds,

  filters: {
    ranked: 'textbytes:>20000',
    best: 'incategory:Featured_articles|Good_articles',
    unsafe: '-inproject:"Pornography|Nudity"',
    // This project also covers orientation, so it is excluded no more widely.
    unsafeInBiology: '-inproject:"Sexology and sexuality"',
  },

  archives: () =>
    Array.from({ length: ARCHIVED.to - ARCHIVED.from + 1 }, (_, at) => ARCHIVED.from + at).flatMap(
      (year) =>
        MONTHS.split(' ').map((month) => ({
          year: String(year),
          titles: [
            `Wikipedia:Did you know archive/${year}/${month}`,
            `Wikipedia:Recent additions/${year}/${month}`,
          ],
        })),
    ),

  didYouKnow(text) {
    const [, question] = /^(?:\.{3}|…)\s*(that\b.{15,}\?["”]?)$/.exec(text) ?? [];
    return question ? `…${question}` : null;
  },

  pictured: 'pictured|depicted|shown|illustrated',
  jokeDay: /^1 April\b/,
};
