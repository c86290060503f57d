import { phrases } from '../../../text/phrases';
import type { Cue } from '../../factRules';
import { FIRST, MOST } from './cueWords';

/** What makes a fact only of a sentence on the subject itself, or adds to another cue. */
export const mildCues: Record<string, Cue> = {
  consequence: {
    weight: 3.5,
    matches: phrases(`
      (yol aç|neden ol|sebep ol)(tı|du|m[ıu]ş*)|(nedenlerinden|sebeplerinden|sebep olan *) biri*
      (yaygınlaştır|birleştir|fethet)([dt]ı|mıştır)|son ver(di|miş*|en)|sona erdir(di|miş*|en)
      *m[ae]sını sağla(dı|mış*)|(kurucusu|kurucularından)(d[iu]r| ve| olan| biri*| $)
      (başlangıcı|sonu)(nı|nu)? (ol(du|muş*)|işaret)|adını veren
    `),
  },

  importance: {
    weight: 3,
    matches: phrases(`
      önemli (bir )?… (merkez*|yere|yer tut*|parçasıdır|kaynağı*)|(büyük|hayati|stratejik) (bir )?önem*
      (başlıca|önemli|temel|sayılı) … biri*|temelidir|temel taş*|her (ortamda|yerinde)
      (açısından|bakımından|için|boyunca) (çok |oldukça )?(önemli|gerekli)(dir|ydi)|kutsal (kabul|sayıl*)
      vazgeçilmez*|yaygın (olarak|şekilde|biçimde) kullanıl(ır|makta*)
    `),
  },

  surprise: {
    weight: 4,
    matches: phrases(`
      (#|iki|üç|dört|beş|on|yüz|bin) kat(ı|ından)? (daha|kadar|fazla*|büyük*)
      sanılanın aksine|tesadüfen|yanlışlıkla|çıplak gözle|namağlup|hiç (yenil*|kaybet*)
      (nadir|ender|birkaç) *[dt][ae]n biri*|eşi benzeri
    `),
  },

  share: {
    weight: 4.5,
    matches: phrases(
      `(dünya|dünyadaki|yeryüzündeki|evrendeki) … (%*|yüzde|yarısı*|(üçte|dörtte|beşte) *)`,
    ),
  },

  scale: {
    weight: 3.8,
    matches: phrases(`
      (milyon|milyar)* … (sat(tı|mış*|ıl*|an|arak|ış*)|kopya*|ziyaretçi*|kullanıcı*|insan*|konuş*|hasılat*|izlen*|turist*)
      milyonlarca|milyarlarca|(fazla|aşkın) (dile|ülkede)
    `),
  },

  age: {
    weight: 3.5,
    matches: phrases(`
      (#00|bin|milyon|milyar) (yıl (önce|öncesine|boyunca)|yıldır|yıllık)|binlerce yıl*|yüzyıllardır
      (antik|eski|tarih öncesi) (çağ|dönem)* (beri|bu yana)|bilinen en eski
    `),
  },

  origin: {
    weight: 2.9,
    matches: phrases(`
      ilk (kez|defa|olarak) (* ){1,12}(öneril|ortaya atıl|geliştiril)(di|miş*)
      (icat edil|evcilleştiril)(di|miştir)
      (yüzyıl|çağ|dönem)* (* )?(kadar|dek) (uzan|dayan)(ır|maktadır)
    `),
  },

  use: {
    weight: 2.9,
    matches: phrases(`
      (birçok|pek çok|geniş bir|çok sayıda) (uygulama alan|kullanım alan|alanda kullan)*
      standardı (olarak|haline)|(lakabı|sıfatı)* (kazan*|kullanıl*|veril*)
      (şehri|kenti|başkenti|kralı|kraliçesi) olarak (da )?anıl*
    `),
  },

  success: {
    weight: 2.9,
    matches: phrases(`
      (büyük|uluslararası|dünya çapında) (bir )?(ticari )?(başarı|yankı|ses|hasılat)* (elde|kazan*|yakala*|uyandır*|getir*|ulaş*)
      (#|iki|üç|dört|beş|altı|yedi) (kez|defa) … (şampiyon*|kazan*)|ön plana çık(ar|an|mış*|makta*)
    `),
  },

  // The rest are too faint to make a fact. They tell a definition with a story from a bare one.

  deed: {
    weight: 1.6,
    matches: phrases(`
      (*[ae]n|*[iuü]n|*ki) ${FIRST}|(ikinci|üçüncü) (en )?büyük|başkenti(dir| ve)|kurucu*|yaratıcısı*
      sonuçlanan|(yol|neden|sebep) (açan|olan)|başlatan|kuran|sona erdiren|kabul edilen|ödüllü|ödülü sahibi
    `),
  },

  stature: {
    weight: 0.5,
    matches: phrases(`
      önemli|ünlü|efsanevi|öncü|kutsal|etkili|rekor*|büyük bir
      (padişahı|imparatoru|kralı|cumhurbaşkanı|başbakanı|tanrısı|tanrıçası)*|kazanan|kazanmış|sağlayan|geliştiren
      ortadan kaldır*|hüküm sür*|yayılmış|bağımsızlı*
    `),
  },

  reach: {
    weight: 2.4,
    matches: phrases(`
      (dünya(nın|da|daki)|dünya'*|tarih(in|inin|teki|indeki)|zamanların|türkiye'(nin|deki)|avrupa'*|gelmiş geçmiş) … (en|ilk|tek)
      dünya (çapında|genelinde)|dünyaca
    `),
  },

  superlative: { weight: 1.5, matches: phrases(MOST) },
};
