import type { GrammarRules } from '../../quizRules';
import { TURKISH_ENDINGS } from '../endings';
import { slotAt } from './suffixes';

/** A stem changes before a vowel: "kitap" to "kitabı", "şehir" to "şehri". */
function variantsOf(stem: string): string[] {
  const softened = stem.replace(/p$/, 'b').replace(/t$/, 'd').replace(/k$/, 'g');
  const hardened = stem.replace(/b$/, 'p').replace(/d$/, 't').replace(/g$/, 'k');
  return [stem, softened, hardened, stem.replace(/(?<=..)[iu](?=[lmnrz]$)/, '')];
}

export const lowerCase = (text: string): string =>
  text.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();

/** Not beside "ve" or a comma, where it would be one of a list. */
const nounEndingIn = (ending: string): RegExp =>
  new RegExp(`(?<= )(?<!(?:,| ve| veya) )[a-zçğıöşü]{4,}(?:${ending})(?= (?!ve |veya ))`, 'g');

const NOUN_ENDINGS = [
  'izm',
  'loji',
  'syon',
  'l[ae]r[ıi]n',
  'l[ae]r[ae]',
  'l[ae]rd[ae]',
  'l[ae]rd[ae]n',
  'l[ae]rl[ae]',
  'l[ae]r[ıi]n[ıi]',
  'l[ae]r[ıi]n[ıi]n',
  'l[ae]r[ıi]nd[ae]n',
];

export const grammar: GrammarRules = {
  functionWords: `
    ve veya ya da de ile bir bu o icin olan olarak gibi the of and
    in un nin nun a e i u ye yi yu ta te dan den tan ten nda nde daki deki dir dur tir tur
  `,
  endings: new RegExp(`^(?:l[iu][kg]?|c[aeiu]|s[ae]l|y(?=u))?${TURKISH_ENDINGS}$`),
  stemsOf: (word, cuts) => [word, ...cuts].flatMap(variantsOf),
  openingPronoun: /^(?:O(?=,)|Kendisi(?=[ ,]))/,
  conjunctions: 've|veya|ya da',
  nounForms: NOUN_ENDINGS.map(nounEndingIn),
  vagueWords: `
    alan amaç aralar bazı biçim bilgi bölge bölüm bun çalışma çeşit diğer dönem durum faaliyet form grup
    gün insan isim katkı kavram kısım kişi konu koşul neden ölçü örnek özellik sonuç süreç şekil
    tarih tür unsur ülke yapı yer yıl yön zaman
  `,
  example: /_[^.;]{0,80} (?:gibi|başta|dahil|vb)\b|(?:başta|özellikle|örneğin) [^.;]{0,40}_/i,
  lowerCase,
  slotAt,
};
