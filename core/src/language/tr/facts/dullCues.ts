import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';

const LOW =
  '([6-9][.]|[1-9][0-9]+[.]|altıncı|yedinci|sekizinci|dokuzuncu|onuncu|(on|yirmi) *nc[iuü])';

/** What makes a sentence with a cue dull after all. */
export const dullCues: Cues = {
  lowRank: {
    weight: -3.9,
    matches: phrases(`
      ^ ((?!en |üçüncü |ikinci )* ){0,30}(en (* ){1,3}${LOW}(?! yüzyıl)|${LOW} (en|büyük|sıra*))
    `),
  },

  /** The best or first among the subject's own things. */
  ownBest: {
    weight: -3.5,
    matches: phrases(`
      (en * (ve )?|ilk )(* ){0,2}(rolü|kaydı|katkısı|skor|derece|deneyimi|sembolü|özellik|single|tekli|şarkıları)*
    `),
  },

  gazetteer: {
    weight: -4.1,
    matches: phrases(`
      (şehri|kenti|ilçesi|noktası|başkenti|yerleşimi|akarsuyu) (, )?(ise |olan )?… *'[dt][iuü]r
      (büyük|geniş|kalabalık) (ilçe|mahalle|köy|azınlık)*|komşu(dur|su*)|ülkenin başkenti ve
      ülkede(ki)? en (çok konuşulan|büyük etnik)|(insan|kişi) yaşar $|nüfus sayım*|20[0-9]+ … verilerine|en yakın akraba*
    `),
  },

  wording: {
    weight: -1.9,
    matches: phrases(`kelime*|sözcüğü*|terimi*|terim|anlamına|denir|denilir|adlandırılır`),
  },

  /** First or foremost in a set that means nothing to a reader. */
  smallSet: {
    weight: -2.8,
    matches: phrases(`
      (cinsinin|cinsindeki|familyasının|serisinin|serinin|sezonunun|sezonun|albümün|filmin|grubun|dizinin|oyunun|kariyerinin|maçın) … (ilk|tek|en)
      en * (fark|avantaj|özelli|neden|sebe|belirti|yol|karakter|kısm|yan etki)*
      ^ (* )?en (* ){1,3}(türleri|biçimleri|yerler|olanlar)|^ en (yaygın|çok) (olarak )?kullan*|en eski (adı|adları|ismi)
    `),
  },

  /** "En büyük … olan X" ranks something else, unless a comma marks X as the subject. */
  apposition: { weight: -1, matches: phrases(`en (* ){2,4}olan(?! (* ){1,3},)`) },

  routine: {
    weight: -2.8,
    matches: phrases(`
      (oğlu|kızı)(dur|dır|ydu|ydı)|çocuklarından*
      doğdu|doğmuştur|dünyaya gel(di|miş*)|mezun*|transfer*|sözleşme*|aday (gösteril(di|miş*)|ol*)|onuruna|anısına|oyların|oylama*|=
      (ilk|tek|büyük|küçük) (çocuğu|oğlu|kızı)*|(listesinde|listelerinde) ([2-9]|[1-9][0-9])*
      (adını|ismini) … al(ır|dı|mıştır) $
      (yayınlan|yayımlan|piyasaya sürül|duyur)(d[iuü]|m[iuü]şt[iuü]r) $
    `),
  },

  /** "…'dır" after a name says what something else is. */
  naming: {
    weight: -0.9,
    matches: phrases(`^ ((?!en (bilinen|tanınmış|ünlü) )* ){1,40}*'[dt][iuü]r $`),
  },

  /** A story's plot, or what someone holds. */
  retelling: {
    weight: -1.8,
    matches: phrases(`
      (anlatır|anlatmaktadır|söyler|savunur|keşfeder|canlandırıyor|konu (alır|edinir|almaktadır)|ifade (eder|etmektedir)) $
      kurgusal
    `),
  },

  /** First or foremost in a town or a province. */
  local: {
    weight: -1.2,
    matches: phrases(`(il(in|inin|çenin)?|bölge(deki|si'nin)|şehrin|kentin) … (en|ilk|tek)`),
  },

  /** Known for work or a manner that the sentence does not name. */
  vagueFame: { weight: -1.3, matches: phrases(`(çalışmaları|tarzı|rolü|rolleri)(yl[ae]| ile)`) },

  /** Seasons and charts are full of firsts and bests. */
  pastime: {
    weight: -1,
    matches: phrases(`
      sezon*|lig([dt]*|i*|e)?|takım(ı*)?|kulü[pb]*|turnuva*|şampiyona*|maç*|futbol*|albüm*|single*|tekli(si*)?|billboard|karakter*
    `),
  },

  jargon: {
    weight: -1.3,
    matches: phrases(`
      sürüm*|model(i|ler*)|seri(si*|nin)|cihaz*|yazılım*|işlemci*|protokol*|cins(i*)?|familya*|takson*|fonksiyon*|işlev*|tedavi*
    `),
  },

  generality: { weight: -0.8, matches: phrases(`genellikle|çeşitli|bazı|kullanıl(ır|an|makta*)`) },

  /** News of one day, or a figure that has gone stale. */
  dated: {
    weight: -0.9,
    matches: phrases(`
      (ocak|şubat|mart|nisan|mayıs|haziran|temmuz|ağustos|eylül|ekim|kasım|aralık) #*|20[0-9]+ … itibar*
    `),
  },
};
