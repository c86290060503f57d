import { isInitials } from '../../text/words';
import type { ProseRules } from '../rules';

const PREDICATE = /\p{L}{3}(?:[dtln][ıiuü]r|[dt][ıiuü])$/u;
const ORDINAL = /(?:^|[^\p{L}\d.,]|\D[.,])(?:\d{1,3}|[IVXL]+)$/u;
const UNIT = /^[b-df-hj-np-tv-zçş]{1,3}$/;

/** A long number is a year that ends its sentence, unless it numbers one of these. */
const NUMBERED = /^(?:Sokak|Cadde|Tugay|Alay|Yıl)/;

/** A suffix that italics parted from its name: "Sefiller 'in". */
const PARTED_SUFFIX = / (['’][ndty]{0,2}[aeıiuü][nr]?[ .,])(?![^'’]{0,80}['’](?!\p{L}))/gu;

/** A verb that ends a sentence, before a capital and without its stop. */
const LOST_STOP =
  /(m[ıiuü]şt[ıiuü]r|m[ae]kt[ae]d[ıi]r|['’][dt][ıiuü]r) (?=[A-ZÇĞİÖŞÜ][a-zçğıöşü])/g;

/** A missing template shows as its name. It leaves a hole, so a later sentence goes with it. */
function withoutTemplates(text: string): string {
  if (!text.includes('Şablon:')) return text;

  return text
    .replace(/^Şablon:[^.,\n]*\n| ?\([^()]*Şablon:[^()]*\)/gm, '')
    .replace(
      /(?<=\p{Ll}{3}\.)\s(?:[^.\n]|(?<!\p{Ll}{3})\.)*Şablon:.*?(?:\p{Ll}{3}\.(?!\S)|$)/gmu,
      '',
    )
    .replace(/Şablon:[^\s,;.]+ ?/g, '')
    .replace(/ (?=[,;.])/g, '');
}

export const prose: ProseRules = {
  month: '(?:Ocak|Şubat|Mart|Nisan|Mayıs|Haziran|Temmuz|Ağustos|Eylül|Ekim|Kasım|Aralık)',

  hatnotes: [
    /[^\n.]{1,150} için[^\n.]{0,100} (?:bakınız|bakabilirsiniz|bakın(?=\.)|bkz\. )/,
    /[^\n.,;]{1,100} karıştırılmamalıdır/,
    /[^\n.]{1,100} buraya yönlendiril/,
    /Bu (?:madde|makale|sayfa),? [^\n.]{1,150} (?:hakkındadır|ilgilidir)/,
    /(?:Ana madde(?:ler)?|Ayrıca bakınız|Koordinatlar): /,
    /\d{1,3}°[\d′″.]*[NSKG] \d/,
  ],

  residue:
    /\[kaynak [^\]]{1,30}\]|\[not \d+\]|\( ?(?:dinle|yardım·bilgi) ?\)|\d\d? \S+ \d{4} tarihinde (?:Wayback Machine|\S+) sitesinde arşivlendi\.?/g,

  abbreviations: {
    beforeName: `
      Doç Yrd Yard Ord Op Opr Uzm Öğr Gör Arş Av Müh Ecz Dt Hz Sn
      Org Orgl Korg Tümg Tuğg Alb Yb Bnb Yzb Ütğm Tğm
      İng Alm Fra Ar Far Lat Yun Osm İsp İt bkz bk örn ör ö y yak yakl diğ
    `,
    beforeNumber: `
      doğ öl hük tah MÖ MS İÖ İS
    `,
    anywhere: `
      vb vd yy Yy San Tic Şti Mah Cad Sok Apt Üniv Fak Ens Bel Gn Kur Top
    `,
  },

  openers: `
    Bu Bunlar Bunun Buna Bunlardan Burada Ayrıca Ancak Fakat Aynı Daha Günümüzde Bugün Halen Hâlen
    Genellikle Özellikle Kendisi Onun Adını İsmini Kariyerine Şirket Şirketin Filmin Filmde Albüm
  `,

  ownsStop: ({ word, tail, after }) =>
    isInitials(word) ||
    UNIT.test(word) ||
    ORDINAL.test(tail) ||
    (/^\d+$/.test(word) && NUMBERED.test(after)),
  closesSentence: ({ word, isQuoted }) => !isQuoted && PREDICATE.test(word),
  opensSentence: () => undefined,
  mended: (text) => withoutTemplates(text).replace(PARTED_SUFFIX, '$1').replace(LOST_STOP, '$1. '),
  capitalised: (text) => text.charAt(0).replace('i', 'İ').toUpperCase() + text.slice(1),
};
