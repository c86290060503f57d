import { phrases } from '../../../text/phrases';
import type { Cues } from '../../factRules';
import { ENDS, EVERYWHERE, FIRST, FIRST_OF, MOST } from './cueWords';

/** Records and firsts. */
export const rankCues: Cues = {
  worldRecord: {
    weight: 3.8,
    matches: phrases(`
      ${EVERYWHERE} (* ){0,5}(${MOST}|${FIRST}|(ikinci|üçüncü|dördüncü) büyük)
      rekor* … (kır*|sahi*|elinde*|paylaş*)|rekortmen*|rekor(uydu|udur|a imza)|guinn?es*
    `),
  },

  record: {
    weight: 2.8,
    matches: phrases(`
      ${MOST} … (* ){0,2}${ENDS}|en *[dt][iuü]r $|(dünya|güneş)'* en yakın|(ikinci|üçüncü) büyük … ${ENDS}
      (dünyada|*'[dt][ae]|üretiminde) (ilk|birinci) (sırada*|,)
    `),
  },

  /** A superlative that can be measured, as against praise. */
  extreme: {
    weight: 3,
    matches: phrases(`
      en (eski|uzun|genç|yaşlı|zengin|derin|ölümcül|kanlı|pahalı|hızlı|ağır|sıcak|soğuk|kurak|zehirli|nadir|karlı)*
      en (çok|fazla) (sat|ziyaret|okun|izlen|konuşul|kazan|çevril|hasılat)*
    `),
  },

  first: {
    weight: 4.1,
    matches: phrases(`
      ${FIRST_OF} … (* )?${ENDS}|ilki(dir|ydi)
      ^ ${FIRST} … olarak (kabul|bilin*)|(bir )?ilk[ei] (imza|gerçekleştir*)|bir ilk(tir| ol*)
      ilk ve tek|(dünyada|tarihte) ilk (kez|defa)|ilklerden*|sonuncusu(dur|ydu)
      son(?<=([aeiuü]n|ğ[iuü]) son) (* )?(*[dt][iuü]r|*yd[iuü]) $
    `),
  },

  pioneer: {
    weight: 3.9,
    matches: phrases(`
      (ilk|son(?<=n son)) (* ){0,2}(lideri|padişahı?|kralı|insan|kişi|kadın|türk|hayvan|ülke|devlet|cumhurbaşkanı|başbakanı|başkanı|imparatoru|hükümdarı)([dy]*|l[ae]r[dt]*| ol*| $)
    `),
  },

  superlative: {
    weight: 2.4,
    matches: phrases(`${MOST}|${FIRST_OF}|(ikinci|üçüncü) büyük`),
  },
};
