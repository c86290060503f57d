import type { Frame, NameRules } from '../../quizRules';

const frames: Frame[] = [
  { kind: 'place', word: ' ilçesi', after: ' ilçesi' },
  { kind: 'place', word: ' ili', after: ' ili(?:n|[ ,])' },
  { kind: 'place', word: ' şehri', after: ' şehri' },
  { kind: 'place', word: ' kenti', after: ' kenti' },
  { kind: 'place', word: ' köyü', after: ' köyü' },
  { kind: 'place', word: ' semti', after: ' semti' },
  { kind: 'place', word: ' adası', after: ' adası' },
  { kind: 'place', word: ' eyaleti', after: ' eyaleti' },
  { kind: 'place', word: ' bölgesi', after: ' bölgesi' },
  { kind: 'name', word: 'idae ', after: '(?<=idae) familyası' },
  { kind: 'name', word: 'aceae ', after: '(?<=aceae) familyası' },
  { kind: 'name', word: ' cinsi', after: ' cinsi' },
  { kind: 'name', word: ' takımyıldızı', after: ' takımyıldızı' },
  { kind: 'name', word: ' hanedanı', after: ' hanedanı' },
  { kind: 'name', word: ' gazetesi', after: ' gazetesi' },
  { kind: 'name', word: ' dergisi', after: ' dergisi' },
  { kind: 'name', word: ' forma ', after: "['’][dt][ae] forma " },
  { kind: 'name', word: ' albüm', after: ' (?:adlı|isimli) (?:\\S+ ){0,2}albüm' },
  { kind: 'name', word: ' film', after: ' (?:adlı|isimli) film' },
  { kind: 'person', word: ' yönet', after: " tarafından yönetil|['’]n?[ıiuü]n yönettiği" },
];

export const names: NameRules = {
  frames,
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
