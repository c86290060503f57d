import { RULES } from '../language/languages';
import type { Language } from '../model/language';
import { searchable } from '../text/searchable';

/** All that may need more than lower case. The capital I is a different letter in Turkish. */
const UNUSUAL = /[^ -HJ-~]/g;

/** Keys compare as titles stand in that language's index. `Intl.Collator` costs a native call a comparison. */
export function alphabeticalKey(title: string, lang: Language): string {
  return title
    .replace(UNUSUAL, (letter) => {
      const before = RULES[lang].lettersAfter[letter];
      return before ? `${before}~` : searchable(letter);
    })
    .toLowerCase();
}
