import type { SearchRules } from '../searchRules';

export const search: SearchRules = {
  lowerCase: (text) => text.toLowerCase(),
  // The English index drops accents by itself.
  readings: (letter) => [[letter, 0]],
};
