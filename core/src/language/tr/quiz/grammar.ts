import { onFirstUse } from '../../../model/onFirstUse';
import type { GrammarRules } from '../../quizRules';
import { TURKISH_ENDINGS } from '../endings';
import { formsOf, slotAt } from './suffixes';

/** A stem changes before a vowel: "kitap" to "kitabı", "şehir" to "şehri". */
function variantsOf(stem: string): string[] {
  const softened = stem.replace(/p$/, 'b').replace(/t$/, 'd').replace(/k$/, 'g');
  const hardened = stem.replace(/b$/, 'p').replace(/d$/, 't').replace(/g$/, 'k');
  return [stem, softened, hardened, stem.replace(/(?<=..)[iu](?=[lmnrz]$)/, '')];
}

export const lowerCase = (text: string): string =>
  text.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();

const endings = onFirstUse(
  () => new RegExp(`^(?:l[iu][kg]?|c[aeiu]|s[ae]l|y(?=u))?${TURKISH_ENDINGS}$`),
);

export const grammar: GrammarRules = {
  functionWords: `
    ve veya ya da de ile bir bu o icin olan olarak gibi the of and
    in un nin nun a e i u ye yi yu ta te dan den tan ten nda nde daki deki dir dur tir tur
  `,
  get endings() {
    return endings();
  },
  stemsOf: (word, cuts) => [word, ...cuts].flatMap(variantsOf),
  openingPronoun: /^(?:O(?=,)|Kendisi(?=[ ,]))/,
  conjunctions: 've|veya|ya da',
  formsOf,
  hedged:
    /(?:bazı|bazen|birçok|çeşitli|diğer|kimi) [^.;,]{0,40}_|_[^.;,]{0,40}[ae]bil(?:ir|mekte)/i,
  example:
    /_[^.;]{0,80} (?:gibi|başta|dahil|vb)\b|(?:başta|özellikle|örneğin) [^.;]{0,40}_|_\S*(?: ile| için)? d[ae] /i,
  lowerCase,
  slotAt,
};
