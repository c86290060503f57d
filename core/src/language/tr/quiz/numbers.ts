import { onFirstUse } from '../../../model/onFirstUse';
import type { NumberRules } from '../../quizRules';
import { prose } from '../prose';

const COUNTS = `iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, on bir, on iki, on üç, on dört,
  on beş, on altı`.split(/,\s+/);
const RANKS = `ikinci, üçüncü, dördüncü, beşinci, altıncı, yedinci, sekizinci, dokuzuncu,
  onuncu, on birinci, on ikinci, on üçüncü`.split(/,\s+/);

const UNITS =
  `km cm mm kg m\\b metre kilometre santimetre hektar dönüm ton ışık bin\\b milyon milyar
  yıl(?!ın|ı\\b|lar) ay\\b hafta gün saat dakika yaşında kişi tür ülke ada üye bölüm sezon maç gol
  takım kitap roman şarkı albüm film yolcu asker gemi istasyon ayet kez defa madalya ödül şampiyon
  eyalet ilçe köy dil çocu oyuncu sporcu kat cilt adet tane farklı ayrı derece
  kol grup bölge halife element basamak kıta şehir kent müze kupa dönem oyun nüfus tel`.split(
    /\s+/,
  );

const BOUNDS =
  'az|fazla|çok|ila|ile|ve|veya|ilk|son|her|bin|milyon|[Oo]n|[Yy]irmi|[Oo]tuz|[Kk]ırk|[Ee]lli|[Yy]üz';

/** After a word that is no bound, or at the start. */
const UNBOUNDED = `(?<=^|\\p{L},? )(?<!(?:^| )(?:${BOUNDS}) )`;
const NO_BOUND_AFTER =
  '(?!\\S*(?: \\S+){0,3} (?:fazla|az\\b|aş[kamt]|geç[kemt]|üzeri|üstü|altı|arası|ila\\b))';
const COUNTED = `(?= (?:${UNITS.join('|')}))${NO_BOUND_AFTER}`;

const HAPPENED = [
  "['’][dt][ae](?:ki)?[ ,]",
  "(?:['’][dt][ae]n| yılından) (?:beri|itibaren|bu yana|\\d)",
  "(?<=n \\d+)(?:['’]y?[ae]| yılına) kadar",
  ' (?:yılında|yılındaki|senesinde|tarihinde|yapımı|tarihli|çıkışlı|yılları arasında)[ ,]',
  '(?<=1[0-7]\\d\\d) (?:dolaylarında|civarında)[ ,]',
].join('|');

export const numbers = onFirstUse((): NumberRules => ({
  year: new RegExp(
    `\\b(?=\\d)(?<=^| )(?<!\\d (?:veya|ya da|-) |(?:Billboard|Hot|Top|Xbox|Fortune) )(?:1\\d|20|[1-9])\\d\\d(?=${HAPPENED}|(?<=${prose.month} \\d+) \\p{Ll})`,
    'gu',
  ),
  decade:
    /\b(?<=^|[^\d] )(?<! (?:ve|ile) )(?:1\d|20)\d0(?=['’](?:l[ae]rd[ae]|l[ae]r[ıi]n|l[ıiuü]) (?!ve |ile ))/g,
  century:
    /\b(?=\d)(?<=^| )(?<!\d\.? (?:ve |ile |ila |veya |- )?)\d\d?\.(?= yüzyıl(?:da |ın (?:başında|başlarında|ortasında|ortalarında|sonunda|sonlarında) ))/g,
  rank: /\b(?=\d)(?<=[n,] |en \S+ )\d\d?\.(?= (?![Yy]üzyıl|yy|ve |ile |gün|Ordu|Kolordu|Tümen|Dünya)\p{L})/gu,
  amount: new RegExp(
    `\\b(?=\\d)(?:${UNBOUNDED}[1-9]\\d{0,2}(?:\\.\\d{3})*(?:,\\d\\d?)?${COUNTED}|(?<=\\p{L} %)[1-9]\\d(?= )${NO_BOUND_AFTER})`,
    'gu',
  ),
  counts: {
    words: COUNTS,
    pattern: new RegExp(
      `(?<= )(?=${COUNTS.join('|')})${UNBOUNDED}(?:${COUNTS.join('|')})${COUNTED}(?!.*:)`,
      'gu',
    ),
  },
  ranks: {
    words: RANKS,
    pattern: new RegExp(
      `(?<= )(?=${RANKS.join('|')})${UNBOUNDED}(?:${RANKS.join('|')})(?= (?!ve (?!son)|ile ))`,
      'gu',
    ),
  },

  ordinalOf: (number) => `${number}.`,
  marks: { group: '.', decimal: ',' },
  underHundred: /(?:%|yüzde )_|_ yaş/,
  restated:
    /_\S* (?:\S+ ){0,2}(?:veya|ya da|yani) (?:\S+ )?\d|\d\S* (?:\S+ ){0,2}(?:veya|ya da|yani) (?:\S+ )?_/,
  statistics:
    /itibar[ıi]yl[ae]|itibar[ıi] ile|sayımı|verilerine|tahminlerine|[Nn]üfusu .*\d{4}|\d{4}.* nüfusu/,
}));
