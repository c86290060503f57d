import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT } from './cueWords';

const SHARE = '(%*|yüzde|yarısı(nı|ndan)|(üçte|dörtte|beşte) *)';

/** Figures and turns that a reader would not have guessed. */
export const surpriseCues: Cues = {
  worldShare: {
    weight: 5,
    matches: phrases(`(dünya|dünyada|dünyadaki|yeryüzündeki|evrendeki) … ${SHARE}`),
  },

  share: { weight: 2.2, matches: phrases(`${SHARE} … (oluştur|etkile|karşıla|kapla|üret)*`) },

  multitude: {
    weight: 3.5,
    matches: phrases(`
      (milyon|milyar)* … (sat(tı|mış*|ıl*|an|arak|ış*)|kopya*|ziyaretçi*|kullanıcı*|insan*|etkile*|hayatını|konuş*|turist*|ölüm*|doz|oyuncu*)
      (milyar*|[1-9][0-9]{2} milyon) … hasılat*|(on|yüz) binlerce|milyonlarca|milyarlarca|trilyon*
      (fazla|aşkın) (dile|ülkede)|(birçok|pek çok) dile çevril*
    `),
  },

  comparison: {
    weight: 4,
    matches: phrases(`${COUNT} kat(ı|ından)? (daha|kadar|fazla*|büyük*)|${COUNT} katıdır`),
  },

  /** What is rare in a creature or a thing. */
  trait: {
    weight: 3.3,
    matches: phrases(`
      (tüm|bütün) kıtalar*|nesli (tüken*|tehlike*)|(çok|son derece|oldukça) (zehirli|zeki|nadir)*|# … hıza (ulaş|çık)*
    `),
  },

  twist: {
    weight: 4.4,
    matches: phrases(`
      (sanılanın|bilinenin|inanışın) aksine|tesadüfen
      (rastlantı|şans|kaza) (eseri|sonucu) … (* ){0,3}(bulun|keşfedil)*|gizemini koru*|çıplak gözle|namağlup
      hiç (yenil*|kaybet*)
      (nadir|ender|birkaç|sayılı) *[dt][ae]n biri*|eşi benzeri|henüz * yaşında*|harika çocuk*
      (rağmen|karşın) … *m[ae]z $|(dek|kadar) (* ){1,6}olarak (sınıflandırıl|kabul edil|bilin|sanıl)*(ydı|yordu)
      (üç|dört|beş|altı|yedi) yaşında (* ){1,8}(beste|konser)*
    `),
  },

  age: {
    weight: 2.7,
    matches: phrases(`
      (#00|bin|milyon|milyar) (yıl (önce|öncesi*|boyunca|süren)|yıldır|yıllık)|binlerce yıl*|yüzyıllardır
      (antik|eski|tarih öncesi) (çağ|dönem)* (beri|bu yana)|bilinen en eski
    `),
  },

  past: {
    weight: 3.2,
    matches: phrases(`(tarihi|geçmişi|kökeni) … (mö|neolitik|tunç|antik) … (dayan|uzan|gid|git)*`),
  },

  nickname: {
    weight: 3.7,
    matches: phrases(`
      (lakabı|sıfatı)* (ile )?(kazan*|kullanıl*|veril*|anıl*|al(dı|mış*))
      (şehri|kenti|başkenti|kralı|kraliçesi|incisi|yeri) olarak (da )?(anıl|bilin)*
      (kendisine|ona) (* ){1,6}(denil(ir|miştir)|adını verdi)
      (nedeniyle|sebebiyle|dolayısıyla|*[dt][iuü]ğ[iuü] için) (, )?(* ){1,12}(olarak (da )?(anıl|bilin|adlandırıl)*|(ismini|adını) ver*)
    `),
  },

  origin: {
    weight: 2.4,
    matches: phrases(`
      ilk (kez|defa|olarak) (* ){0,14}(öneril|ortaya (at|kon)|ileri sürül|geliştiril|keşfedil)*
      (icat edil|evcilleştiril)(di|miştir)|(yüzyıl|çağ|dönem)* (* )?(kadar|dek) (uzan|dayan)(ır|maktadır)
    `),
  },
};
