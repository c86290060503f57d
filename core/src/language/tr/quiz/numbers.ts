import type { NumberRules } from '../../quizRules';

const COUNTS = `iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on, on bir, on iki, on üç, on dört,
  on beş, on altı`.split(/,\s+/);
const RANKS = `ikinci, üçüncü, dördüncü, beşinci, altıncı, yedinci, sekizinci, dokuzuncu,
  onuncu, on birinci, on ikinci, on üçüncü`.split(/,\s+/);

const UNITS =
  `km cm mm kg m\\b metre kilometre santimetre hektar dönüm ton ışık bin\\b milyon milyar
  yıl(?!ın|ı\\b|lar) ay\\b hafta gün saat dakika yaşında kişi tür ülke ada üye bölüm sezon maç gol
  takım kitap roman şarkı albüm film yolcu asker gemi istasyon ayet kez defa madalya ödül şampiyon
  eyalet ilçe köy dil çocu oyuncu sporcu kat cilt adet tane farklı ayrı derece`.split(/\s+/);

const BOUNDS = 'az|fazla|çok|ila|ile|ve|veya|ilk|son|her|bin|milyon|on|yirmi|otuz|kırk|elli|yüz';

/** After a word that is no bound, or at the start. */
const UNBOUNDED = `(?<=^|\\p{L},? )(?<! (?:${BOUNDS}) )`;
const NO_BOUND_AFTER =
  '(?!\\S*(?: \\S+){0,3} (?:fazla|az\\b|aş[kamt]|geç[kemt]|üzeri|üstü|altı|arası|ila\\b))';
const COUNTED = `(?= (?:${UNITS.join('|')}))${NO_BOUND_AFTER}`;

export const numbers: NumberRules = {
  year: /\b(?=\d)(?<=^| )(?<!\d (?:ve|veya|ya da|ile|-) |(?:Billboard|Hot|Top|Xbox|Fortune) )(?:1\d|20|[1-9])\d\d(?=['’][dt][ae](?:ki)?[ ,]|(?<=\d['’][dt][ae]n \d+)['’]y?[ae] kadar| (?:yılında|yılındaki|senesinde|tarihinde|yapımı|tarihli|çıkışlı)[ ,])/g,
  century:
    /\b(?=\d)(?<=^| )(?<!\d\.? (?:ve |ile |ila |veya |- )?)\d\d?\.(?= yüzyıl(?:da |ın (?:başında|başlarında|ortasında|ortalarında|sonunda|sonlarında) ))/g,
  rank: /\b(?=\d)(?<=n |n en \S+ )\d\d?\.(?= (?![Yy]üzyıl|yy|ve |ile |gün|Ordu|Kolordu|Tümen|Dünya)\p{L})/gu,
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
  statistics:
    /itibar[ıi]yl[ae]|itibar[ıi] ile|sayımı|verilerine|tahminlerine|[Nn]üfusu .*\d{4}|\d{4}.* nüfusu/,
};
