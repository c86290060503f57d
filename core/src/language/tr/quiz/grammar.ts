import type { GrammarRules, NameRules } from '../../quizRules';
import { TURKISH_ENDINGS } from '../endings';
import { slotAt } from './suffixes';

/** A stem changes before a vowel: "kitap" to "kitabı", "şehir" to "şehri". */
function variantsOf(stem: string): string[] {
  const softened = stem.replace(/p$/, 'b').replace(/t$/, 'd').replace(/k$/, 'g');
  const hardened = stem.replace(/b$/, 'p').replace(/d$/, 't').replace(/g$/, 'k');
  return [stem, softened, hardened, stem.replace(/(?<=..)[iu](?=[lmnrz]$)/, '')];
}

export const grammar: GrammarRules = {
  functionWords: `
    ve veya ya da de ile bir bu o icin olan olarak gibi the of and
    in un nin nun a e i u ye yi yu ta te dan den tan ten nda nde daki deki dir dur tir tur
  `,
  endings: new RegExp(`^(?:l[iu][kg]?|c[aeiu]|s[ae]l|y(?=u))?${TURKISH_ENDINGS}$`),
  stemsOf: (word, cuts) => [word, ...cuts].flatMap(variantsOf),
  openingPronoun: /^(?:O(?=,)|Kendisi(?=[ ,]))/,
  conjunctions: 've|veya|ya da|ile',
  slotAt,
};

export const names: NameRules = {
  joiners: 'of(?: the)?',
  heads: {
    place: `Nehri, Gölü, Adası, Adaları, Dağı, Dağları, Vadisi, Yarımadası, Körfezi, Boğazı, Bölgesi,
      Eyaleti, Sarayı, Kalesi, Katedrali, Müzesi, Stadyumu, Üniversitesi, Lisesi, Fakültesi`,
    name: `İmparatorluğu, Krallığı, Hanlığı, Beyliği, Hanedanı, Muharebesi, Kuşatması, Savaşı, Devrimi,
      İsyanı, Antlaşması, Partisi, Ödülü, Madalyası, Kupası, Ligi, Festivali, Records, Pictures`,
  },
  neverAsked: /Dünya Savaşı|Doğu Roma|İstiklal Savaşı|^En İyi/,
  honorifics: 'Sir, Lord, Dr, Prof, Gazi, Hacı, Kaptan',
  regnalName: /(?:X{0,2}(?:IX|IV|V?I{1,3}|V)|X{1,2})\. \p{Lu}\p{Ll}+$/u,
  rankedName: / (?:Paşa|Bey|Han|Efendi|Çelebi|Hatun|Sultan|Gazi)$/,
};
