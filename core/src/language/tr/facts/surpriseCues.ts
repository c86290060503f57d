import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { COUNT } from './cueWords';

const SHARE = '(%*|yüzde|yarısı(nı|ndan)?|(üçte|dörtte|beşte) *)';

/** Figures and turns that a reader would not have guessed. */
export const surpriseCues: Cues = {
  worldShare: {
    weight: 4.1,
    matches: phrases(`(dünya|dünyada|dünyadaki|yeryüzündeki|evrendeki) … ${SHARE}`),
  },

  share: {
    weight: 2.3,
    matches: phrases(`*[iuü]n (yaklaşık |neredeyse )?(${SHARE}|çoğu|çoğunluğu|tamamı*)`),
  },

  multitude: {
    weight: 3.4,
    matches: phrases(`
      (milyon|milyar)* … (ziyaretçi*|kullanıcı*|insan*|kişi(yi|nin)|etkile*|hayatını|turist*|ölüm*)
      (on|yüz) binlerce|milyonlarca|milyarlarca|trilyon*|(fazla|aşkın) (dile|ülkede)|(birçok|pek çok) dile
    `),
  },

  sales: {
    weight: 2.8,
    matches: phrases(`
      (milyar*|[1-9][0-9]+ milyon*) … (sat(tı|mış*|ıl*|an|arak|ış*)|kopya*|hasılat*)
    `),
  },

  plenty: {
    weight: 2.6,
    matches: phrases(`(#'*|bin*|milyon*|yüz*) (fazla|aşkın)|binlerce|yüzlerce`),
  },

  comparison: {
    weight: 4,
    matches: phrases(`
      ${COUNT} kat(ı|ından)? (daha|kadar|fazla*|büyük*)|${COUNT} katıdır|(tüm|bütün) … *[dt][ae]n (* ){0,2}(daha|büyük*)
    `),
  },

  /** What is rare in a creature or a thing. */
  trait: {
    weight: 4,
    matches: phrases(`
      (tüm|bütün) kıtalar*|nesli (tüken*|tehlike*)|(çok|son derece|oldukça) (zehirli|zeki|nadir)*|# … hıza (ulaş|çık)*
    `),
  },

  twist: {
    weight: 4.3,
    matches: phrases(`
      (sanılanın|bilinenin|inanışın) aksine|tesadüfen|yanlışlıkla|(rastlantı|şans|kaza) eseri|şaka(yla)?
      gizemini koru*|çıplak gözle|namağlup|hiç(bir)? (* )?(yenil|kaybet)*
      (nadir|ender|birkaç|sayılı|çok az) *[dt][ae]n biri*|(henüz|yalnızca|sadece) * (yaşında|günlük|aylık)*
      (rağmen|karşın) … *m[ae]z $
    `),
  },

  /** All, none or only. */
  absolute: {
    weight: 2,
    matches: phrases(`
      tüm|bütün|hiç|hiçbir|asla|neredeyse|yalnızca|sadece|bile|dahi|adeta|aslında|yoktur|rağmen|değil|tek başına
    `),
  },

  age: {
    weight: 3.4,
    matches: phrases(`
      (#00(?<! 100)|bin) (yıl (önce|öncesi*|boyunca|süren)|yıl(dır|lık|ı aşkın|dan))|binlerce yıl*|yüzyıllar(dır|ca)
      (antik|eski|tarih öncesi) (çağ|dönem)* (beri|bu yana)|(kadar|dek) (uzan|dayan)(ır|maktadır)(?<=(yüzyıl|çağ|dönem|l[ae]r|mö).{0,25})
    `),
  },

  nickname: {
    weight: 3.5,
    matches: phrases(`
      (lakabı|sıfatı)* (ile )?(kazan*|veril*|anıl*|al(dı|mış*))
      (şehri|kenti|başkenti|kralı|kraliçesi|incisi) olarak (da )?(anıl|bilin|kabul)*
      (kendisine|ona) (* ){1,8}(denil*|adını verdi|adı veril*)
      (nedeniyle|sebebiyle|dolayı*|ötürü|*[dt][iuü]ğ[iuü] için) (, )?(* ){1,6}olarak (da )?(anıl|bilin)*
    `),
  },

  called: { weight: 2.3, matches: phrases(`anıl(ır|mıştır|maktadır|dı) $|esinlenilerek|türetil*`) },
};
